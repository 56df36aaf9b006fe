// The button starts hidden because it does nothing without JavaScript.

const printButton = document.querySelector("[data-print]")
printButton.hidden = false
printButton.addEventListener("click", () => window.print())
