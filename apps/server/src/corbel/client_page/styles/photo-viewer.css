html:has(.viewer[open]) {
  overflow: hidden;
}
.viewer {
  --foreground: #fff;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: #000;
  color: #fff;
}
.viewer[open] {
  display: flex;
  flex-direction: column;
}
.viewer-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 8px 12px 8px 20px;
  font-size: 0.875rem;
}
.viewer-track {
  display: flex;
  flex: 1;
  min-height: 0;
  margin-bottom: 24px;
  overflow: auto hidden;
  outline-offset: -2px;
  overscroll-behavior: contain;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}
.viewer-track img {
  flex: none;
  width: 100%;
  height: 100%;
  background: center / contain no-repeat;
  color: transparent;
  object-fit: contain;
  scroll-snap-align: center;
  scroll-snap-stop: always;
}
.viewer-button {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border: 0;
  border-radius: 50%;
  background: rgb(40 40 40 / 80%);
  color: #fff;
  cursor: pointer;
}
.viewer-button[aria-disabled="true"] {
  opacity: 0.3;
  cursor: default;
}
.viewer-previous,
.viewer-next {
  position: absolute;
  bottom: 20px;
}
.viewer-previous {
  left: 12px;
}
.viewer-next {
  right: 12px;
}
@media (min-width: 900px) {
  .viewer-previous,
  .viewer-next {
    bottom: calc(50% - 44px);
  }
}
