export const FEE_MESSAGES: Record<string, string> = {
  date_before_payment: "The received date can't be before the latest payment.",
  negative_total:
    "This would take the milestone's amount received below zero. Correct that amount first.",
  total_too_large: "This takes the project's total over the limit of 12 digits. Check the amounts.",
}
