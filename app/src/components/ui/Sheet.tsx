import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, View, type Text as NativeText } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fontSizeAt, textWidth, ThemeScope, useSizing, useTheme } from '@/theme';
import { Button, IconButton, type ButtonProps } from './Button';
import { cn } from './cn';
import { PressReport, type Labelled } from './Control';
import { Column } from './Frame';
import { moveFocusTo, SCROLLER_PROPS } from './platform';
import { Heading, Text } from './Text';

interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Takes the whole screen, with the children filling it, and does not close on a drag. */
  full?: boolean;
  children: ReactNode;
}

/** The library's own background announces itself, in English, as a slider. */
function Ground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  const corners = { borderTopLeftRadius: 24, borderTopRightRadius: 24 };
  const edge = { borderWidth: 2, borderBottomWidth: 0, borderColor: colors.divider };
  return (
    <View
      style={[style, corners, edge, { backgroundColor: colors.background, pointerEvents: 'none' }]}
    />
  );
}

const WHOLE_HEIGHT = ['100%'];
const FILL = { flex: 1 };
/** Enough of the screen behind stays in view to show that this is a layer over it. */
const PEEK = 16;

/** Inside a Modal, which is what holds focus and answers Escape and Android's Back. */
export function Sheet({ open, title, onClose, full, children }: SheetProps) {
  const { t } = useTranslation();
  const { reduceMotion, isCramped, scale, width } = useSizing();
  const isBelowClose = isCramped && textWidth(title, fontSizeAt('title', scale)) > width * 0.65;
  const insets = useSafeAreaInsets();
  const titleRef = useRef<NativeText>(null);
  if (!open) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <PressReport value={null}>
        <ThemeScope className="flex-1">
          <View
            className="absolute inset-0 bg-scrim"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <KeyboardAvoidingView behavior="padding" style={FILL} pointerEvents="box-none">
            <GestureHandlerRootView
              style={FILL}
              pointerEvents="box-none"
              onAccessibilityEscape={onClose}
            >
              <BottomSheet
                // Turning the phone can leave a sheet that fits its content stuck half off the screen.
                key={full ? 0 : width}
                accessible={false}
                accessibilityRole="none"
                accessibilityLabel={null}
                backgroundComponent={Ground}
                handleComponent={null}
                topInset={insets.top + (full ? 0 : PEEK)}
                snapPoints={full ? WHOLE_HEIGHT : undefined}
                enableDynamicSizing={!full}
                enablePanDownToClose={!full}
                // In a browser the drag would take the place of scrolling and selecting.
                enableContentPanningGesture={!full && Platform.OS !== 'web'}
                overrideReduceMotion={reduceMotion ? ReduceMotion.Always : ReduceMotion.Never}
                onChange={(index) =>
                  index === 0 && titleRef.current && moveFocusTo(titleRef.current)
                }
                onClose={onClose}
              >
                <BottomSheetScrollView
                  {...SCROLLER_PROPS}
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={{ flexGrow: full ? 1 : 0, paddingBottom: insets.bottom }}
                >
                  <Column className="grow gap-3 py-4">
                    <View
                      className={cn(
                        'gap-3',
                        isBelowClose ? 'flex-col-reverse' : 'flex-row items-center',
                      )}
                    >
                      <Heading ref={titleRef} className={isBelowClose ? undefined : 'flex-1'}>
                        {title}
                      </Heading>
                      <IconButton
                        icon={X}
                        label={t('common.close')}
                        hint={t('common.closeHint')}
                        onPress={onClose}
                        className={isBelowClose ? 'self-end' : 'self-start'}
                      />
                    </View>
                    {children}
                  </Column>
                </BottomSheetScrollView>
              </BottomSheet>
            </GestureHandlerRootView>
          </KeyboardAvoidingView>
        </ThemeScope>
      </PressReport>
    </Modal>
  );
}

interface ConfirmDialogProps extends Pick<SheetProps, 'open' | 'title' | 'onClose'> {
  body?: string;
  /** Closing the dialog afterwards is up to its `onPress`. */
  confirm: ButtonProps;
  cancel?: Labelled;
}

/** A question with two answers. `Alert.alert` follows neither the theme nor the text size. */
export function ConfirmDialog({ body, confirm, cancel, ...sheet }: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      {!!body && <Text>{body}</Text>}
      <Button {...confirm} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        hint={t('common.cancelHint')}
        {...cancel}
        onPress={sheet.onClose}
      />
    </Sheet>
  );
}
