export const APPROVAL_MESSAGES: Record<string, string> = {
  already_decided:
    "The client decided before your withdrawal arrived, and a decision is final. You can discard this change.",
  invalid_options: "Each option needs a name of its own.",
  revision_project_mismatch: "The linked drawing belongs to another project.",
}
