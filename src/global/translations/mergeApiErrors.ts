type FeatureName =
  | 'chat'
  | 'checklists'
  | 'dens'
  | 'households'
  | 'members'
  | 'notifications'
  | 'responses'
  | 'signups'

type ErrorFiles = Record<FeatureName, { apiErrors: object }> & { errors: object }

/** Adds each feature's `apiErrors` to `errors`, which then has the wording of every error code. */
export function mergeApiErrors<Files extends ErrorFiles>(files: Files) {
  function getApiErrors<Name extends FeatureName>(name: Name): Files[Name]['apiErrors'] {
    return files[name].apiErrors
  }
  const errors = {
    ...files.errors,
    ...getApiErrors('chat'),
    ...getApiErrors('checklists'),
    ...getApiErrors('dens'),
    ...getApiErrors('households'),
    ...getApiErrors('members'),
    ...getApiErrors('notifications'),
    ...getApiErrors('responses'),
    ...getApiErrors('signups'),
  }
  return { ...files, errors }
}
