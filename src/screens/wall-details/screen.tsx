import type { ReactElement } from 'react'
import { useFormState } from 'react-hook-form'

import { ActionBar } from '@/components/action-bar'
import { ActionButton } from '@/components/action-button'
import { DeletedItemView } from '@/components/deleted-item-view'
import type { ScreenProps } from '@/components/navigation/routes'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { UnsavedChangesGuard } from '@/components/navigation/unsaved-changes-guard'
import { useSaveAndClose } from '@/components/navigation/use-save-and-close'
import { AttributeFields } from '@/components/wall-attributes/attribute-fields'
import { useAttributesForm } from '@/components/wall-attributes/use-attributes-form'
import {
  useDatabaseQuery,
  useDataStore
} from '@/data/client/data-store-context'
import { updateWallAttributes } from '@/data/client/mutations/walls'
import { findWall } from '@/data/client/queries/walls'
import { unitsSetting } from '@/data/client/settings/app-settings'
import { useSetting } from '@/data/client/settings/settings-context'
import type { Wall } from '@/data/shared/wall'
import { t } from '@/lib/i18n'
import { createAttributesForm } from '@/lib/wall-form/attributes-form'

function WallDetailsForm({ wall }: { wall: Wall }): ReactElement {
  const store = useDataStore()
  const [units] = useSetting(unitsSetting)
  const form = useAttributesForm(wall, createAttributesForm(wall, units))
  const { isDirty } = useFormState({ control: form.control })
  const { isSaved, saveAndClose } = useSaveAndClose(t('wallManagement.saved'))

  const submitForm = form.handleSubmit(attributes =>
    saveAndClose(() =>
      store.runMutation(updateWallAttributes, wall.id, attributes)
    )
  )

  return (
    <>
      <AttributeFields form={form} photo={wall} />
      <ActionBar>
        <ActionButton label={t('common.save')} onPress={submitForm} />
      </ActionBar>
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isSaved} />
    </>
  )
}

export function WallDetailsScreen({
  route
}: ScreenProps<'WallDetails'>): ReactElement {
  const wall = useDatabaseQuery(findWall, route.params.wallId)
  return (
    <>
      <ScreenHeader
        title={t('wallManagement.details.title')}
        helpTopic="supportedWalls"
      />
      {wall ? <WallDetailsForm wall={wall} /> : <DeletedItemView />}
    </>
  )
}
