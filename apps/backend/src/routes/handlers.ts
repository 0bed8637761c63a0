import type { EndpointName, Endpoints, Input, Output } from '@whiskerhood/shared'
import type { Request } from 'express'
import type { Viewer } from '../services/accounts/sessions'

interface Call<Name extends EndpointName> {
  viewer: Endpoints[Name]['access'] extends 'guest' ? Viewer | null : Viewer
  input: Input<Name>
  /** Where an uploaded file lies until the handler returns. */
  file: Endpoints[Name] extends { fileField: string } ? string : undefined
  request: Request
}

/** A function for each endpoint of a group. Access and input are checked before it is called. */
export type Handlers<Group> = {
  [Name in keyof Group & EndpointName]: (call: Call<Name>) => Promise<Output<Name>>
}
