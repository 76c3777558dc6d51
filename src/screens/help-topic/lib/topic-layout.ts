import type { ComponentType } from 'react'

import { PhotoTips } from '@/components/illustrations/photo-tips'
import { SupportedWalls } from '@/components/illustrations/supported-walls'
import { RatingLegend } from '@/components/rating-legend'
import { RulesLegend } from '@/components/rules-legend'
import { SafetyNotes } from '@/components/safety-notes'
import type { HelpTopic } from '@/data/shared/help-topic'

import { GenerationZones } from '../components/generation-zones'
import { GradeTable } from '../components/grade-table'
import { TapCycle } from '../components/tap-cycle'

export const ILLUSTRATIONS: Partial<Record<HelpTopic, ComponentType>> = {
  photographing: PhotoTips,
  supportedWalls: SupportedWalls,
  ratingHolds: RatingLegend,
  problemRules: RulesLegend,
  generating: GenerationZones,
  grades: GradeTable,
  editing: TapCycle,
  safety: SafetyNotes
}

export const RELATED_TOPICS: Record<HelpTopic, HelpTopic[]> = {
  photographing: ['supportedWalls', 'ratingHolds'],
  supportedWalls: ['photographing', 'sharing'],
  ratingHolds: ['grades'],
  problemRules: ['generating', 'logging', 'safety'],
  generating: ['grades', 'editing', 'safety'],
  grades: ['ratingHolds'],
  editing: ['problemRules', 'grades'],
  sorting: ['logging'],
  logging: ['backup'],
  sharing: ['privacy'],
  pro: ['generationRules', 'statistics', 'ratingHolds'],
  generationRules: ['generating', 'problemRules'],
  statistics: ['logging'],
  backup: ['sharing', 'privacy'],
  safety: ['problemRules'],
  privacy: ['sharing', 'backup']
}
