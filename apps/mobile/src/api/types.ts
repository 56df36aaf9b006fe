import type { components } from "./schema"

export type Schemas = components["schemas"]
export type OwnerType = Schemas["OwnerType"]
export type VariantWidth = Schemas["VariantWidth"]
export type ChangePage = Schemas["ChangePage"]
export type Change = ChangePage["changes"][number]

/** Every record type of the change feed, by name. */
export type Records = { [Entry in Change as Entry["type"]]: NonNullable<Entry["record"]> }
export type RecordType = keyof Records
