import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../ui/Banner';
import { spacing } from '../../ui/tokens';
import { FailureBanner } from '../FailureBanner';
import type { RegionEditor } from './useRegionEditor';

/** A failed measurement with Retry, or the last deletion with Restore. */
export function EditorNotices({ editor }: { editor: RegionEditor }): ReactElement | null {
  const { saveError, lastDeleted, draft } = editor;
  if (saveError) {
    return (
      <View style={styles.notice}>
        <FailureBanner error={saveError} onRetry={editor.retrySave} />
      </View>
    );
  }
  if (!lastDeleted || draft.shape) return null;
  return (
    <View style={styles.notice}>
      <Banner
        tone="neutral"
        icon={Trash}
        message={`“${lastDeleted.region.name}” deleted`}
        action={{ label: 'Restore', onPress: editor.undoRemoval }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacing.sm },
});
