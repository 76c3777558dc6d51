import { cn } from 'heroui-native'
import type { ReactElement } from 'react'
import { Pressable, Text, View } from 'react-native'

import { ActionButton } from '@/components/action-button'
import { Icon } from '@/components/icon'
import type { IconName } from '@/components/icon-symbols'
import { TaskProgress } from '@/components/task-progress'
import { MAX_CONTROL_FONT_SCALE } from '@/components/text-scale'
import { t } from '@/lib/i18n'

import type { SaveStatus } from '../lib/editor-document'
import type { GeneratorActions } from '../lib/use-generator-actions'
import type { SaveActions } from '../lib/use-save-actions'

interface ToolButtonProps {
  icon: IconName
  label: string
  isDisabled?: boolean
  onPress: () => void
}

function ToolButton({
  icon,
  label,
  isDisabled = false,
  onPress
}: ToolButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className={cn(
        'min-h-12 min-w-11 shrink grow items-center justify-center gap-0.5 rounded-xl active:bg-fill-hover',
        isDisabled && 'opacity-50'
      )}
      onPress={() => onPress()}
    >
      <Icon name={icon} />
      <Text
        adjustsFontSizeToFit
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="text-[11px] font-medium text-foreground"
      >
        {label}
      </Text>
    </Pressable>
  )
}

interface SaveButtonProps {
  saveStatus: SaveStatus
  onPress: () => void
}

/** The dot is filled for a new problem, and hollow for an edited one. */
function SaveButton({ saveStatus, onPress }: SaveButtonProps): ReactElement {
  const isSaved = saveStatus === 'saved'
  return (
    <ActionButton
      variant={isSaved ? 'tertiary' : 'primary'}
      label={t(isSaved ? 'editor.statuses.saved' : 'common.save')}
      accessibilityLabel={t(`editor.saveLabels.${saveStatus}`)}
      className="ml-1 min-w-18 grow-2 gap-1.5 px-2"
      onPress={onPress}
    >
      {!isSaved && (
        <View
          testID={`${saveStatus}-dot`}
          className={cn(
            'size-2.5 rounded-full border-2 border-accent-foreground',
            saveStatus === 'new' && 'bg-accent-foreground'
          )}
        />
      )}
    </ActionButton>
  )
}

interface ToolbarProps {
  saveStatus: SaveStatus
  saveActions: SaveActions
  generatorActions: GeneratorActions
  onLogAscent: () => void
}

export function Toolbar({
  saveStatus,
  saveActions: { saveChanges, saveCopy },
  generatorActions: {
    progress,
    regenerateProblem,
    cancelGeneration,
    canShiftGrade,
    shiftGrade
  },
  onLogAscent
}: ToolbarProps): ReactElement {
  if (progress !== null) {
    return (
      <TaskProgress
        label={t('generate.running')}
        progress={progress}
        onCancel={cancelGeneration}
      />
    )
  }
  return (
    <View className="flex-row items-center gap-0.5">
      <ToolButton
        icon="arrowDown"
        label={t('editor.easier')}
        isDisabled={!canShiftGrade}
        onPress={() => shiftGrade('easier')}
      />
      <ToolButton
        icon="arrowUp"
        label={t('editor.harder')}
        isDisabled={!canShiftGrade}
        onPress={() => shiftGrade('harder')}
      />
      {saveCopy ? (
        <ActionButton
          variant="secondary"
          className="shrink grow px-2"
          label={t('editor.saveAsCopy')}
          onPress={saveCopy}
        />
      ) : (
        <>
          {regenerateProblem && (
            <ToolButton
              icon="regenerate"
              label={t('editor.regenerate')}
              onPress={regenerateProblem}
            />
          )}
          <ToolButton
            icon="logbook"
            label={t('ascents.log')}
            onPress={onLogAscent}
          />
        </>
      )}
      <SaveButton saveStatus={saveStatus} onPress={saveChanges} />
    </View>
  )
}
