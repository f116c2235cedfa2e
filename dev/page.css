/* The fonts that a phone build registers, and the controls that the frame and the sheets share.
   main.tsx sets the color variables from the app's theme. */
@font-face {
  font-family: NationalPark-Bold;
  src: url('../src/assets/fonts/NationalPark-Bold.ttf');
}
@font-face {
  font-family: PublicSans-Regular;
  src: url('../src/assets/fonts/PublicSans-Regular.ttf');
}
@font-face {
  font-family: PublicSans-SemiBold;
  font-weight: 400 700;
  src: url('../src/assets/fonts/PublicSans-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root,
.screen {
  height: 100%;
}
body {
  margin: 0;
  background: var(--canvas);
  color: var(--ink);
  font-family: PublicSans-Regular, sans-serif;
  font-size: 15px;
  -webkit-font-smoothing: antialiased;
}
:focus-visible {
  outline-color: var(--action);
}

.screen {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}
/* A phone's scroll bars take no room. */
body * {
  scrollbar-width: none;
}

.title {
  margin: 0;
  font: 30px/36px NationalPark-Bold;
}
.heading {
  margin: 0;
  font: 21px/26px NationalPark-Bold;
  overflow-wrap: anywhere;
}
.hint {
  display: block;
  margin: 0;
  color: var(--softInk);
  font: 13px/18px PublicSans-Regular;
  overflow-wrap: anywhere;
}
.card {
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 14px;
  background: var(--card);
}

.button {
  box-sizing: border-box;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--strongLine);
  border-radius: 12px;
  background: none;
  color: var(--ink);
  font: 15px/20px PublicSans-SemiBold;
  text-decoration: none;
  cursor: pointer;
}
.button.primary {
  border-color: var(--action);
  background: var(--action);
  color: var(--onAction);
  outline-offset: 2px;
}
.button:active,
.option:active {
  opacity: 0.75;
}

.options {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.options legend {
  padding: 0 0 8px;
  color: var(--softInk);
  font: 12px/16px PublicSans-SemiBold;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.option {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 32px;
  padding: 8px 16px;
  color: var(--leaf);
  cursor: pointer;
}
.option + .option {
  border-top: 1px solid var(--line);
}
.option-text {
  flex: 1;
  color: var(--ink);
  font: 15px/20px PublicSans-SemiBold;
}
.option input {
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0;
  border: 2px solid var(--strongLine);
  border-radius: 999px;
  outline-offset: 2px;
  appearance: none;
  cursor: inherit;
}
.option [type='radio']:checked {
  border: 7px solid var(--action);
}
.option [role='switch'] {
  width: 48px;
  height: 28px;
  background: radial-gradient(circle, currentColor 9px, transparent 10px) left / 24px no-repeat;
  color: var(--softInk);
}
.option [role='switch']:checked {
  border-color: var(--action);
  background-color: var(--action);
  background-position: right;
  color: var(--onAction);
}
