// Opens the [data-photo] links of a [data-gallery] in a dialog. CSS scroll snapping does the swiping.

const dialog = document.querySelector(".viewer")
const track = dialog.querySelector(".viewer-track")
const caption = dialog.querySelector(".viewer-caption")
const previousButton = dialog.querySelector(".viewer-previous")
const nextButton = dialog.querySelector(".viewer-next")

let galleryTitle = ""

function getCurrentIndex() {
  return Math.round(track.scrollLeft / track.clientWidth)
}

function showPhoto(index) {
  track.scrollLeft = index * track.clientWidth
  updateControls()
}

function updateControls() {
  const index = getCurrentIndex()
  const images = [...track.children]
  caption.textContent = `${galleryTitle} · ${index + 1} of ${images.length}`
  previousButton.ariaDisabled = String(index === 0)
  nextButton.ariaDisabled = String(index === images.length - 1)
  for (const image of images.slice(Math.max(index - 1, 0), index + 2)) {
    image.src ||= image.dataset.source
  }
}

function createSlide(link, index) {
  const image = new Image()
  image.alt = `Photo ${index + 1}`
  image.dataset.source = link.dataset.photo
  // The loaded thumbnail fills the slide until the full-size photo arrives.
  const thumbnailUrl = link.querySelector("img")?.currentSrc
  if (thumbnailUrl) image.style.backgroundImage = `url("${thumbnailUrl}")`
  // A cropped thumbnail can be wider than its photo.
  image.addEventListener("load", () => image.style.removeProperty("background-image"))
  return image
}

document.addEventListener("click", (event) => {
  const link = event.target.closest("[data-photo]")
  if (!link || event.metaKey || event.ctrlKey || event.shiftKey) return
  event.preventDefault()
  const gallery = link.closest("[data-gallery]")
  const links = [...gallery.querySelectorAll("[data-photo]")]
  galleryTitle = gallery.dataset.gallery
  track.replaceChildren(...links.map(createSlide))
  dialog.showModal()
  showPhoto(links.indexOf(link))
})

dialog.addEventListener("keydown", (event) => {
  const indexByKey = {
    ArrowLeft: getCurrentIndex() - 1,
    ArrowRight: getCurrentIndex() + 1,
    Home: 0,
    End: track.children.length - 1,
  }
  if (event.key in indexByKey) {
    event.preventDefault()
    showPhoto(indexByKey[event.key])
  }
})

track.addEventListener("scroll", updateControls, { passive: true })
previousButton.addEventListener("click", () => showPhoto(getCurrentIndex() - 1))
nextButton.addEventListener("click", () => showPhoto(getCurrentIndex() + 1))
