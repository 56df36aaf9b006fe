// Asks for confirmation before a [data-request] form is submitted.

const dialog = document.querySelector(".confirmation")
const title = dialog.querySelector("h2")
const confirmButton = dialog.querySelector("[data-confirm]")

let decisionButton = null
let isConfirmed = false

function showConfirmation({ form, value, textContent: verb }) {
  const option = form.querySelector("[name=option]:checked")?.labels[0].textContent.trim()
  const optionPrefix = option && value === "approved" ? `${option} for ` : ""
  title.textContent = `${verb} ${optionPrefix}“${form.dataset.request}”?`
  confirmButton.textContent = `Yes, ${verb.toLowerCase()}`
  dialog.showModal()
}

document.addEventListener("submit", (event) => {
  if (isConfirmed || !event.target.matches("[data-request]")) return
  decisionButton = event.submitter
  showConfirmation(decisionButton)
  // Last, so that a browser without <dialog> still submits the form.
  event.preventDefault()
})

confirmButton.addEventListener("click", () => {
  dialog.close()
  isConfirmed = true
  decisionButton.click()
  isConfirmed = false
})
