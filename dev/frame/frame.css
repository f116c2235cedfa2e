/* The wide window's page: a phone, and its controls beside it. */
.stage {
  position: relative;
  isolation: isolate;
  box-sizing: border-box;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(32px, 6vw, 80px);
  min-height: 100%;
  padding: 16px;
  background: linear-gradient(color-mix(in srgb, var(--canvas), black 45%), var(--canvas));
}
.ridges {
  position: absolute;
  inset: auto 0 0;
  z-index: -1;
  width: 100%;
  height: 46%;
  fill: var(--chosen);
  fill-opacity: 0.16;
}

.phone {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 390px;
  height: clamp(568px, 100vh - 52px, 844px);
  overflow: hidden;
  border: 10px solid black;
  border-radius: 44px;
  background: var(--canvas);
  box-shadow:
    0 0 0 2px var(--line),
    0 32px 80px var(--scrim);
}
.phone iframe {
  flex: 1;
  border: 0;
}
.status-bar {
  display: flex;
  align-items: center;
  gap: 4px;
  height: 36px;
  padding: 0 24px;
  background: radial-gradient(circle, black 7px, transparent 8px);
  font: 13px PublicSans-SemiBold;
}
.status-bar time {
  flex: 1;
}

.panel {
  display: grid;
  gap: 20px;
  width: 320px;
}
.panel h1 {
  margin: 0;
  font: 42px/50px NationalPark-Bold;
}
.panel h1 + p {
  margin: 4px 0 0;
  color: var(--softInk);
  line-height: 22px;
}
