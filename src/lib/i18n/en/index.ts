import { account } from './account'
import { ascents } from './ascents'
import { backup } from './backup'
import { common } from './common'
import { disclaimer } from './disclaimer'
import { editor } from './editor'
import { errors } from './errors'
import { generate } from './generate'
import { help } from './help'
import { holdEditor } from './hold-editor'
import { logbook } from './logbook'
import { pro } from './pro'
import { problemDetail } from './problem-detail'
import { problemList } from './problem-list'
import { rules } from './rules'
import { settings } from './settings'
import { sharing } from './sharing'
import { statistics } from './statistics'
import { tags } from './tags'
import { wallManagement } from './wall-management'
import { walls } from './walls'
import { wizard } from './wizard'

export const en = {
  account,
  ascents,
  backup,
  common,
  disclaimer,
  editor,
  errors,
  generate,
  help,
  holdEditor,
  logbook,
  pro,
  problemDetail,
  problemList,
  rules,
  settings,
  sharing,
  statistics,
  tags,
  wallManagement,
  walls,
  wizard
} as const
