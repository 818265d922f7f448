import PublishedPlan from '../../screens/family/PublishedPlan'

export const familyGroup = { screens: { PublishedPlan } }
