import { BottomSheet, type BottomSheetRef } from 'heroui-native'
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useLayoutEffect,
  useRef,
  useState
} from 'react'
import { ScrollView } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { t } from '@/lib/i18n'

import { IconButton } from './icon-button'

const SHRINK_STYLE = { flexShrink: 1 }

const InsideSheetContext = createContext(false)

/** A sheet has the surface colour, so fields and lists in it use their secondary variant. */
export function useIsInsideSheet(): boolean {
  return use(InsideSheetContext)
}

interface FormSheetProps {
  isOpen: boolean
  title: string
  onClose: () => void
  /** Called after the closing animation, when another sheet can open. */
  onDidClose?: () => void
  /** With false, a swipe or the back button only calls `onClose`, which can ask first. */
  isDismissible?: boolean
  /** Stays visible while the content scrolls. */
  footer?: ReactElement
  /** Mounted each time the sheet opens, so a form inside starts from its defaults. */
  children: ReactNode
}

function PresentedSheet({
  isOpen,
  title,
  onClose,
  onDidClose,
  isDismissible = true,
  footer,
  children
}: FormSheetProps): ReactElement {
  const sheetRef = useRef<BottomSheetRef>(null)
  const scrollRef = useRef<ScrollView>(null)
  const isDismissingRef = useRef(false)

  // The cleanup also runs on unmount, after which iOS would keep the sheet on screen.
  useLayoutEffect(() => {
    if (!isOpen) return
    const sheet = sheetRef.current
    return () => {
      // Android dismisses an unmounted sheet itself, and then rejects.
      if (!isDismissingRef.current) sheet?.dismiss().catch(() => {})
    }
  }, [isOpen])

  const header = (
    <BottomSheet.Header isSticky className="flex-row items-center gap-2 pr-2">
      <BottomSheet.Title className="flex-1 text-xl font-semibold">
        {title}
      </BottomSheet.Title>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </BottomSheet.Header>
  )
  // BottomSheet.Content cannot shrink, so a scroll view inside it would overflow a short screen.
  return (
    <BottomSheet
      ref={sheetRef}
      scrollableRef={scrollRef}
      header={header}
      footer={
        footer && (
          <BottomSheet.Footer isSticky className="pt-2">
            {footer}
          </BottomSheet.Footer>
        )
      }
      accessibilityOptions={{ paneTitle: title }}
      dismissible={isDismissible}
      initialDetentIndex={0}
      style={SHRINK_STYLE}
      // Without this handler, Android's back button closes the screen under the sheet.
      onDismissAttempt={() => onClose()}
      onWillDismiss={() => {
        isDismissingRef.current = true
      }}
      onDidDismiss={onDidClose}
    >
      <GestureHandlerRootView style={SHRINK_STYLE}>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-5 px-5 pt-2 pb-5"
        >
          <InsideSheetContext value>{children}</InsideSheetContext>
        </ScrollView>
      </GestureHandlerRootView>
    </BottomSheet>
  )
}

/** A native sheet as tall as its content, which scrolls when the screen is too short. */
export function FormSheet(props: FormSheetProps): ReactElement | null {
  // The sheet stays mounted during its closing animation.
  const [isMounted, setIsMounted] = useState(false)
  if (props.isOpen && !isMounted) setIsMounted(true)

  function unmountSheet(): void {
    setIsMounted(false)
    if (props.isOpen) props.onClose()
    props.onDidClose?.()
  }

  return isMounted ? (
    <PresentedSheet {...props} onDidClose={unmountSheet} />
  ) : null
}
