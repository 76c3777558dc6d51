import { WIZARD_STEPS, type WizardStep } from '@/data/shared/wall'
import { t } from '@/lib/i18n'

export function formatWizardProgress(step: WizardStep): string {
  const number = WIZARD_STEPS.indexOf(step) + 1
  return t('wizard.progress', { number, count: WIZARD_STEPS.length })
}
