import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { FailureBanner } from '../../components/FailureBanner';
import { useLocale } from '../../components/RuntimeContext';
import { formatBytes } from '../../domain/formatNumber';
import { Button } from '../../ui/Button';
import { MessageView } from '../../ui/MessageView';
import { ScreenFooter } from '../../ui/Screen';
import type { ExportFile } from '../../workflows/export/createExportFile';

interface ExportDoneViewProps {
  file: ExportFile;
  /** Why the share sheet did not open. */
  error: Error | null;
  onShare: (file: ExportFile) => void;
  onChangeFiles: () => void;
  onDone: () => void;
}

/** Says "ready" rather than "shared": the system does not tell whether the user sent the file. */
export function ExportDoneView({
  file,
  error,
  onShare,
  onChangeFiles,
  onDone,
}: ExportDoneViewProps): ReactElement {
  const locale = useLocale();
  return (
    <>
      <MessageView
        icon={Check}
        tone="success"
        title="Export ready"
        message={`${file.name}\n${formatBytes(file.sizeBytes, locale)}`}
      >
        <Button label="Share again" icon={Share} variant="secondary" onPress={() => onShare(file)} />
        <Button label="Export other files" variant="link" onPress={onChangeFiles} />
      </MessageView>
      <ScreenFooter>
        <FailureBanner error={error} />
        <Button label="Done" onPress={onDone} />
      </ScreenFooter>
    </>
  );
}
