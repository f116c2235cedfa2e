/* The system's sheets, and the page card of the web view. */
.scrim {
  position: absolute;
  inset: 0;
  background: var(--scrim);
}
.sheet {
  position: absolute;
  inset: auto 0 0;
  box-sizing: border-box;
  display: grid;
  grid-auto-rows: max-content;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  max-height: 96%;
  padding: 24px 16px max(16px, env(safe-area-inset-bottom));
  overflow-y: auto;
  border-radius: 24px 24px 0 0;
  background: var(--raised);
}
@media (prefers-reduced-motion: no-preference) {
  .sheet {
    animation: rise 180ms ease-out;
  }
}
@keyframes rise {
  from {
    translate: 0 100%;
  }
}
.sheet-actions {
  display: flex;
  gap: 8px;
  white-space: nowrap;
}
.sheet-actions > * {
  flex: 1;
}

.spotlight {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 24px 16px;
  text-align: center;
}
.spotlight .button {
  margin-top: 12px;
}
.emblem {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: var(--chosen);
  color: var(--leaf);
}
.passage {
  margin: 0;
  padding: 12px 16px;
  line-height: 22px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.sheet-map {
  display: flex;
  height: min(200px, 30vh);
}
.page-card {
  display: grid;
  flex: 1 1 0;
  grid-auto-rows: max-content;
  align-content: safe center;
  padding: 16px;
  overflow-y: auto;
}
