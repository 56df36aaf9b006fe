export interface Billing {
  getPlan(): Promise<string | null>
}
