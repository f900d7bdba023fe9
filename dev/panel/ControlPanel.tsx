import { useSyncExternalStore, type ReactElement } from 'react';

import { CAMERA_SETTING_CHOICES } from '../../test/fakes/cameraSettings';
import { LOCALES } from '../../test/fakes/deviceServices';
import type { Controls, ControlStore } from '../controls';

type Section = {
  [Group in keyof Controls]: {
    group: Group;
    title: string;
    labels: Partial<Record<keyof Controls[Group], string>>;
  };
}[keyof Controls];

const SECTIONS: Section[] = [
  {
    group: 'camera',
    title: 'Camera',
    labels: {
      permission: 'Permission',
      promptAnswer: 'Answer to prompt',
      lensSet: 'Lenses',
      frameSize: 'Frame size',
      lightLevel: 'Light level',
      fault: 'Fault',
    },
  },
  {
    group: 'phone',
    title: 'Phone',
    labels: {
      isLocked: 'Locked',
      isShaking: 'Shaking',
      areNotificationsDenied: 'Notifications denied',
      isSharingUnavailable: 'Sharing unavailable',
      languageTag: 'Region at launch',
    },
  },
  {
    group: 'faults',
    title: 'Storage and processing',
    labels: {
      isStorageFull: 'Storage full',
      isDatabaseFailing: 'Database error',
      isProcessingFailing: 'Processing error',
      isProcessingPaused: 'Processing paused',
    },
  },
  {
    group: 'cloud',
    title: 'Cloud drive',
    labels: {
      isOffline: 'Offline',
      isSignedOut: 'Signed out',
      isOtherAccount: 'Other account',
      isQuotaExceeded: 'Quota exceeded',
    },
  },
];

const CHOICES: Record<string, readonly string[]> = {
  ...CAMERA_SETTING_CHOICES,
  languageTag: Object.keys(LOCALES),
};

/** Turns `oneLensWithoutRaw` into "one lens without raw". */
function formatChoice(choice: string): string {
  return choice.replace(/(?<=[a-z])[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

interface ControlProps {
  name: string;
  value: string | boolean;
  onChange: (value: string | boolean) => void;
}

function Control({ name, value, onChange }: ControlProps): ReactElement {
  if (typeof value === 'boolean') {
    return <input type="checkbox" role="switch" checked={value} onChange={() => onChange(!value)} />;
  }
  return (
    <select value={value} onChange={({ target }) => onChange(target.value)}>
      {CHOICES[name]?.map((choice) => (
        <option key={choice} value={choice}>
          {formatChoice(choice)}
        </option>
      ))}
    </select>
  );
}

export function ControlPanel({ store }: { store: ControlStore }): ReactElement[] {
  const controls = useSyncExternalStore(store.subscribe, store.getControls);
  return SECTIONS.map(({ group, title, labels }) => (
    <section key={group}>
      <h2>{title}</h2>
      {Object.entries(labels).map(([name, label]) => (
        <label key={name}>
          {label}
          <Control
            name={name}
            value={Reflect.get(controls[group], name)}
            onChange={(value) => store.setControls({ [group]: { [name]: value } })}
          />
        </label>
      ))}
    </section>
  ));
}
