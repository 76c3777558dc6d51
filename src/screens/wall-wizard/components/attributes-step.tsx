import { type ReactElement, useEffect, useState } from 'react'

import { ActionBar } from '@/components/action-bar'
import { ActionButton } from '@/components/action-button'
import { StepButtons } from '@/components/step-buttons'
import { useGuardedWrite } from '@/components/use-guarded-write'
import { AttributeFields } from '@/components/wall-attributes/attribute-fields'
import { useAttributesForm } from '@/components/wall-attributes/use-attributes-form'
import { useDataStore } from '@/data/client/data-store-context'
import { completeAttributesStep } from '@/data/client/mutations/wall-drafts'
import { unitsSetting } from '@/data/client/settings/app-settings'
import { useSettingsStore } from '@/data/client/settings/settings-context'
import type { SettingsStore } from '@/data/client/settings/settings-store'
import { getDraftAttributesSetting } from '@/data/client/settings/wizard-settings'
import type { Wall } from '@/data/shared/wall'
import { getWallAspectRatio } from '@/lib/geometry/photo-alignment'
import { t } from '@/lib/i18n'
import {
  type AttributesForm,
  createAttributesForm,
  resumeAttributesForm
} from '@/lib/wall-form/attributes-form'

/** A new wall has no default size or angle, because a wrong one would distort every grade unnoticed. */
const EMPTY_MEASUREMENTS = {
  height: '',
  width: '',
  angle: '',
  isWidthEstimated: true
}

function loadForm(draft: Wall, settings: SettingsStore): AttributesForm {
  const units = settings.getValue(unitsSetting)
  const storedForm = settings.getValue(getDraftAttributesSetting(draft.id))
  if (storedForm)
    return resumeAttributesForm(storedForm, units, getWallAspectRatio(draft))

  const form = createAttributesForm(draft, units)
  return draft.name === '' ? { ...form, ...EMPTY_MEASUREMENTS } : form
}

interface AttributesStepProps {
  draft: Wall
  onBack: () => void
}

export function AttributesStep({
  draft,
  onBack
}: AttributesStepProps): ReactElement {
  const store = useDataStore()
  const settings = useSettingsStore()
  const runGuardedWrite = useGuardedWrite()
  const [initialForm] = useState(() => loadForm(draft, settings))
  const form = useAttributesForm(draft, initialForm)
  const { subscribe, handleSubmit } = form

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          settings.setValue(getDraftAttributesSetting(draft.id), { ...values })
      }),
    [subscribe, settings, draft.id]
  )

  const submitForm = handleSubmit(attributes => {
    runGuardedWrite(() =>
      store.runMutation(completeAttributesStep, draft.id, attributes)
    )
  })

  return (
    <>
      <AttributeFields form={form} photo={draft} />
      <ActionBar>
        <StepButtons onBack={onBack}>
          <ActionButton
            className="flex-1"
            label={t('wizard.next')}
            onPress={submitForm}
          />
        </StepButtons>
      </ActionBar>
    </>
  )
}
