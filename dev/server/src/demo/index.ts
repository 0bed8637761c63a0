import type { Stack } from '../stack'
import { ageAlerts } from './alerts'
import { addCats } from './cats'
import { addClinics } from './clinics'
import { addCompetitions } from './competitions'
import { addEvents } from './events'
import { addListings } from './listings'
import { addMessages } from './messages'
import { addPeople } from './people'
import { addPosts } from './posts'
import { addSightings } from './sightings'
import { openTown } from './town'

/** In order: a scene may use what an earlier one made. */
const scenes = [
  addPosts,
  addPeople,
  addCats,
  addListings,
  addSightings,
  addMessages,
  addClinics,
  addCompetitions,
  addEvents,
]

/** Fills an empty database. One that has any member, demo or real, is left alone. */
export async function addDemoTown(stack: Stack, photosDir?: string): Promise<void> {
  const { rowCount } = await stack.parts.db.pool.query('SELECT FROM members LIMIT 1')
  if (rowCount) return

  const town = await openTown(stack, photosDir)
  for (const addScene of scenes) await addScene(town)
  await ageAlerts(town)
  stack.inbox.mails.length = 0
}
