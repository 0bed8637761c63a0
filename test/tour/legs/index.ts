import { guest } from './guest'
import { member } from './member'
import { moderator, suspended } from './moderation'
import { newcomer } from './newcomer'
import { visitor } from './visitor'

export const legs = [guest, member, newcomer, moderator, suspended, visitor]
