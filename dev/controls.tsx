/** Controls for what surrounds the app in a browser: the frame and the system's sheets. */
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { type ReactElement, useId } from 'react';
import type { IconName } from '../src/types/icon';
import { changeDevice, useDevice } from './device/state';

export interface Choice<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon: IconName;
}

interface ChoiceListProps<Value> {
  legend: string;
  choices: Choice<Value>[];
  chosen: Value | undefined;
  onChoose: (value: Value) => void;
}

export function Glyph({ name, size = 22 }: { name: IconName; size?: number }): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color="currentColor" />;
}

export function ChoiceList<Value>(props: ChoiceListProps<Value>): ReactElement {
  const group = useId();
  return (
    <fieldset className="options">
      <legend>{props.legend}</legend>
      <div className="card">
        {props.choices.map(({ value, label, hint, icon }) => (
          <label className="option" key={label}>
            <Glyph name={icon} />
            <span className="option-text">
              {label}
              {hint && <span className="hint">{hint}</span>}
            </span>
            <input
              type="radio"
              name={group}
              checked={value === props.chosen}
              onChange={() => props.onChoose(value)}
            />
          </label>
        ))}
      </div>
    </fieldset>
  );
}

export function OfflineSwitch(): ReactElement {
  const { offline = false } = useDevice();
  return (
    <fieldset className="options">
      <legend>Connection</legend>
      <label className="card option">
        <Glyph name="airplane" />
        <span className="option-text">
          Airplane mode
          <span className="hint">Takes the phone offline</span>
        </span>
        <input
          type="checkbox"
          role="switch"
          checked={offline}
          onChange={() => changeDevice({ offline: !offline })}
        />
      </label>
    </fieldset>
  );
}
