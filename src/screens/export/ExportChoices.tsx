import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Image from 'lucide-react-native/icons/image';
import Sun from 'lucide-react-native/icons/sun';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';

import { describeMissingOriginals, type ExportChoice } from '../../domain/export/exportChoices';
import type { ExportKind } from '../../domain/records/exportJob';
import type { Session } from '../../domain/records/session';
import { Banner } from '../../ui/Banner';
import type { IconComponent } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { Section } from '../../ui/Section';
import { ToggleRow } from '../../ui/ToggleRow';

const ICONS: Record<ExportKind, IconComponent> = {
  falseColorPng: Image,
  calibratedHdr: BadgeCheck,
  uncalibratedHdr: Sun,
  csv: Table,
  sessionZip: FileArchive,
};

interface ExportChoicesProps {
  sessions: Session[];
  choices: ExportChoice[];
  /** The checked choices. */
  kinds: ExportKind[];
  isDisabled: boolean;
  onChange: (kinds: ExportKind[]) => void;
}

export function ExportChoices({
  sessions,
  choices,
  kinds,
  isDisabled,
  onChange,
}: ExportChoicesProps): ReactElement {
  const originalsNotice = kinds.includes('sessionZip') ? describeMissingOriginals(sessions) : null;
  return (
    <Section title="Files" footnote="Several files are shared as one ZIP archive.">
      <ListGroup>
        {choices.map(({ kind, label, description, isAvailable }) => (
          <ToggleRow
            key={kind}
            role="checkbox"
            icon={ICONS[kind]}
            label={label}
            description={description}
            isChecked={kinds.includes(kind)}
            isDisabled={isDisabled || !isAvailable}
            onChange={(isChecked) =>
              onChange(isChecked ? [...kinds, kind] : kinds.filter((otherKind) => otherKind !== kind))
            }
          />
        ))}
      </ListGroup>
      {originalsNotice !== null && <Banner message={originalsNotice} />}
    </Section>
  );
}
