import { Router } from 'express'
import type { Parts } from '../parts'
import type { Settings } from '../settings'

function appleAssociation({ appleTeamId, appId }: Settings) {
  return { webcredentials: { apps: appleTeamId ? [`${appleTeamId}.${appId}`] : [] } }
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

/** The files from which iOS and Android learn that the app may use this site's passkeys. */
export const createAssociationRoutes = ({ settings }: Parts): Router =>
  Router()
    .get('/.well-known/apple-app-site-association', (_request, response) =>
      response.json(appleAssociation(settings))
    )
    .get('/.well-known/assetlinks.json', (_request, response) =>
      response.json(androidAssociation(settings))
    )
