import { Router } from 'express'
import type { Parts } from '../parts'
import type { Settings } from '../settings'

/** The links that open the app. The first match wins, so posters and forms stay in the browser. */
const components = [
  { '/': '/listings/*/*', exclude: true },
  { '/': '/listings/*' },
  { '/': '/open/*' },
]

function appleAssociation({ appleTeamId, appId }: Settings) {
  const apps = appleTeamId ? [`${appleTeamId}.${appId}`] : []
  return { applinks: { details: [{ appIDs: apps, components }] }, webcredentials: { apps } }
}

function androidAssociation({ androidFingerprints, appId }: Settings) {
  if (androidFingerprints.length === 0) return []
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: appId,
        sha256_cert_fingerprints: androidFingerprints,
      },
    },
  ]
}

/** The files from which iOS and Android learn that the app may use this site's passkeys and links. */
export const createAssociationRoutes = ({ settings }: Parts): Router =>
  Router()
    .get('/.well-known/apple-app-site-association', (_request, response) =>
      response.json(appleAssociation(settings))
    )
    .get('/.well-known/assetlinks.json', (_request, response) =>
      response.json(androidAssociation(settings))
    )
