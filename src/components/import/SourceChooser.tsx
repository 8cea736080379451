import Camera from 'lucide-react-native/icons/camera';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import type { ImportProblem } from '../../lib/import/ImportError';
import { RADII, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Icon, type IconComponent } from '../common/Icon';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { Touchable } from '../common/Touchable';
import { PROBLEM_TEXTS } from './problemTexts';

interface SourceCardProps {
  icon: IconComponent;
  title: string;
  description: string;
  onPress: () => void;
}

function SourceCard({ icon, title, description, onPress }: SourceCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.badge}>
        <Icon icon={icon} color="accentText" size={26} />
      </View>
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Touchable>
  );
}

interface SourceChooserProps {
  problem?: ImportProblem;
  onPickFromLibrary: () => void;
  onPickFromFiles: () => void;
  onStartCamera: () => void;
}

export function SourceChooser({
  problem,
  onPickFromLibrary,
  onPickFromFiles,
  onStartCamera,
}: SourceChooserProps): ReactElement {
  const styles = useStyles();
  return (
    <ScreenScrollView>
      {problem ? (
        <Banner tone="warning" {...PROBLEM_TEXTS[problem]} />
      ) : (
        <AppText color="textSecondary">
          Start with a plan of the cave. It becomes the map that you trace and follow.
        </AppText>
      )}
      <View style={styles.cards}>
        <SourceCard
          icon={Images}
          title="Photo library"
          description="A photo, scan or screenshot"
          onPress={onPickFromLibrary}
        />
        <SourceCard
          icon={FileText}
          title="Files"
          description="PDF, JPEG, PNG, HEIC or WebP"
          onPress={onPickFromFiles}
        />
        <SourceCard
          icon={Camera}
          title="Camera"
          description="Photograph a paper survey"
          onPress={onStartCamera}
        />
      </View>
      <View style={styles.tip}>
        <Icon icon={Lightbulb} color="textSecondary" size={18} />
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          Use the plan view, not an elevation, and keep its scale bar and north arrow in the
          picture. You need both in the next step.
        </AppText>
      </View>
    </ScreenScrollView>
  );
}

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  cards: { gap: 12 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  badge: { padding: 15, borderRadius: RADII.pill, backgroundColor: colors.accentSoft },
  text: { flex: 1, gap: 2 },
  tip: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
}));
