import { buildApprovalFormSchema } from "./approval-form-schema"

function parseForm(photoIds, values) {
  const defaults = { type: "material", title: "Counter", description: "", revisionId: null }
  return buildApprovalFormSchema(photoIds).safeParse({ ...defaults, hasOptions: true, ...values })
}

test.each([
  [["a"], { a: "Oak" }, "Add at least two photos for the client to choose from."],
  [["a", "b"], { a: "Oak", b: " " }, "Name this option."],
  [["a", "b"], { a: "Oak", b: "oak " }, "Another option has this name."],
])("photos %j with labels %j are refused", (photoIds, optionLabels, expectedMessage) => {
  const { error } = parseForm(photoIds, { optionLabels })

  expect(error.issues.map(({ message }) => message)).toEqual([expectedMessage])
})

test("the label of a removed photo is dropped", () => {
  const { data } = parseForm(["a", "c"], { optionLabels: { a: "Oak", b: "", c: "Teak" } })

  expect(data.optionLabels).toEqual({ a: "Oak", c: "Teak" })
})

test.each([{ type: "drawing" }, { hasOptions: false }])("labels are dropped with %j", (values) => {
  const { data } = parseForm(["a"], { optionLabels: { a: "Oak" }, ...values })

  expect(data.optionLabels).toEqual({})
})
