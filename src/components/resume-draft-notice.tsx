import { useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { useDatabaseQuery } from '@/data/client/data-store-context'
import { listProblemDrafts } from '@/data/client/queries/problem-drafts'
import { t } from '@/lib/i18n'

import { ActionButton } from './action-button'
import { useStackNavigation } from './navigation/routes'
import { Notice } from './notice'

/** Offers the wall's latest unsaved edits, which remain when the app is killed in the editor. */
export function ResumeDraftNotice({
  wallId
}: {
  wallId: string
}): ReactElement | null {
  const navigation = useStackNavigation()
  const isFocused = useIsFocused()
  const draft = useDatabaseQuery(listProblemDrafts, wallId).at(0)
  // While this screen is covered, the draft may belong to the open editor.
  if (!draft || !isFocused) return null

  const { name } = draft.values
  return (
    <Notice
      severity="info"
      icon="edit"
      title={t('editor.draft.title')}
      hint={name}
    >
      <ActionButton
        variant="secondary"
        className="-my-1.5 -mr-2"
        label={t('editor.draft.resume')}
        accessibilityLabel={t('editor.draft.resumeLabel', { name })}
        onPress={() =>
          navigation.navigate('ProblemEditor', { wallId, draftId: draft.id })
        }
      />
    </Notice>
  )
}
