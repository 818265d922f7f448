// Generated from the server by `npm run generate:api`. Do not edit.

export const RECORD_RULES = {
  "den": {
    "countLimit": {
      "maxCount": 500,
      "per": null
    },
    "fieldGroups": [],
    "lastWriteFields": [
      "kindergartenYear",
      "crossedOverOn"
    ],
    "longTextLimits": {},
    "setFields": []
  },
  "calendarSource": {
    "countLimit": {
      "maxCount": 200,
      "per": null
    },
    "fieldGroups": [],
    "lastWriteFields": [
      "lastImportedAt"
    ],
    "longTextLimits": {},
    "setFields": [
      "denIds",
      "excludedEventIds"
    ]
  },
  "event": {
    "countLimit": {
      "maxCount": 50000,
      "per": null
    },
    "fieldGroups": [
      [
        "start",
        "end",
        "isAllDay"
      ]
    ],
    "lastWriteFields": [
      "canceledAt",
      "isCanceledByImport",
      "seriesId",
      "seriesFrequency",
      "sourceId",
      "sourceUid",
      "recurrenceId",
      "lastImportedValues"
    ],
    "longTextLimits": {
      "familyDetails": 10000,
      "notes": 10000
    },
    "setFields": [
      "denIds"
    ]
  },
  "noMeetingDate": {
    "countLimit": {
      "maxCount": 2000,
      "per": null
    },
    "fieldGroups": [
      [
        "startDate",
        "endDate"
      ]
    ],
    "lastWriteFields": [],
    "longTextLimits": {},
    "setFields": []
  },
  "signupSheet": {
    "countLimit": {
      "maxCount": 100,
      "per": "eventId"
    },
    "fieldGroups": [
      [
        "startOffsetMinutes",
        "minutes"
      ]
    ],
    "lastWriteFields": [],
    "longTextLimits": {},
    "setFields": []
  },
  "checklist": {
    "countLimit": {
      "maxCount": 5000,
      "per": null
    },
    "fieldGroups": [],
    "lastWriteFields": [],
    "longTextLimits": {},
    "setFields": []
  },
  "checklistColumn": {
    "countLimit": {
      "maxCount": 6,
      "per": "checklistId"
    },
    "fieldGroups": [],
    "lastWriteFields": [
      "order"
    ],
    "longTextLimits": {},
    "setFields": [
      "checkedHouseholdIds"
    ]
  },
  "campout": {
    "countLimit": {
      "maxCount": 1,
      "per": "eventId"
    },
    "fieldGroups": [
      [
        "depart",
        "return"
      ]
    ],
    "lastWriteFields": [
      "baseDestination",
      "baseDepart",
      "baseReturn"
    ],
    "longTextLimits": {},
    "setFields": [
      "drivers",
      "readinessChecks"
    ]
  },
  "gearItem": {
    "countLimit": {
      "maxCount": 500,
      "per": "campoutEventId"
    },
    "fieldGroups": [],
    "lastWriteFields": [
      "order"
    ],
    "longTextLimits": {},
    "setFields": []
  },
  "scout": {
    "countLimit": {
      "maxCount": 500,
      "per": null
    },
    "fieldGroups": [],
    "lastWriteFields": [
      "archivedOn"
    ],
    "longTextLimits": {},
    "setFields": []
  },
  "adventureProgress": {
    "countLimit": {
      "maxCount": 300,
      "per": "scoutId"
    },
    "fieldGroups": [],
    "lastWriteFields": [
      "creditedOn"
    ],
    "longTextLimits": {},
    "setFields": [
      "finishedRequirements"
    ]
  },
  "denAdventure": {
    "countLimit": {
      "maxCount": 300,
      "per": "denId"
    },
    "fieldGroups": [],
    "lastWriteFields": [],
    "longTextLimits": {},
    "setFields": []
  },
  "meeting": {
    "countLimit": {
      "maxCount": 20000,
      "per": null
    },
    "fieldGroups": [
      [
        "eventId",
        "date",
        "startTime",
        "startOffsetMinutes"
      ]
    ],
    "lastWriteFields": [
      "publishedAt",
      "completedAt"
    ],
    "longTextLimits": {
      "notes": 10000
    },
    "setFields": [
      "readinessChecks",
      "expectedScoutIds",
      "absentScoutIds",
      "finishedRequirements"
    ]
  },
  "block": {
    "countLimit": {
      "maxCount": 100,
      "per": "meetingId"
    },
    "fieldGroups": [],
    "lastWriteFields": [
      "order",
      "libraryItemId"
    ],
    "longTextLimits": {
      "notes": 10000
    },
    "setFields": [
      "requirements"
    ]
  },
  "meetingRun": {
    "countLimit": {
      "maxCount": 1,
      "per": "meetingId"
    },
    "fieldGroups": [
      [
        "runnerUserId",
        "runnerDeviceId",
        "clockOffsetMs",
        "plannedStartAt",
        "startedAt",
        "updatedAt",
        "endedAt",
        "isPaused",
        "currentBlockId",
        "blocks"
      ]
    ],
    "lastWriteFields": [],
    "longTextLimits": {},
    "setFields": []
  },
  "awardItem": {
    "countLimit": {
      "maxCount": 500,
      "per": "meetingId"
    },
    "fieldGroups": [],
    "lastWriteFields": [
      "carriedFromDate"
    ],
    "longTextLimits": {},
    "setFields": []
  },
  "template": {
    "countLimit": {
      "maxCount": 1000,
      "per": null
    },
    "fieldGroups": [],
    "lastWriteFields": [],
    "longTextLimits": {},
    "setFields": []
  },
  "libraryItem": {
    "countLimit": {
      "maxCount": 1000,
      "per": null
    },
    "fieldGroups": [],
    "lastWriteFields": [
      "blockType",
      "createdAt"
    ],
    "longTextLimits": {
      "body": 20000
    },
    "setFields": [
      "tags"
    ]
  }
} as const

export const REFERENCES = [
  {
    "from": "den",
    "field": "mergedIntoId",
    "to": "den",
    "onDelete": "clear",
    "sharesId": false
  },
  {
    "from": "calendarSource",
    "field": "denIds",
    "to": "den",
    "onDelete": "remove",
    "sharesId": false
  },
  {
    "from": "event",
    "field": "denIds",
    "to": "den",
    "onDelete": "remove",
    "sharesId": false
  },
  {
    "from": "event",
    "field": "sourceId",
    "to": "calendarSource",
    "onDelete": "clear",
    "sharesId": false
  },
  {
    "from": "signupSheet",
    "field": "eventId",
    "to": "event",
    "onDelete": "cascade",
    "sharesId": false
  },
  {
    "from": "checklist",
    "field": "eventId",
    "to": "event",
    "onDelete": "cascade",
    "sharesId": false
  },
  {
    "from": "checklistColumn",
    "field": "checklistId",
    "to": "checklist",
    "onDelete": "cascade",
    "sharesId": false
  },
  {
    "from": "campout",
    "field": "eventId",
    "to": "event",
    "onDelete": "cascade",
    "sharesId": true
  },
  {
    "from": "gearItem",
    "field": "campoutEventId",
    "to": "campout",
    "onDelete": "cascade",
    "sharesId": false
  },
  {
    "from": "scout",
    "field": "denId",
    "to": "den",
    "onDelete": "clear",
    "sharesId": false
  },
  {
    "from": "adventureProgress",
    "field": "scoutId",
    "to": "scout",
    "onDelete": "cascade",
    "sharesId": false
  },
  {
    "from": "denAdventure",
    "field": "denId",
    "to": "den",
    "onDelete": "cascade",
    "sharesId": false
  },
  {
    "from": "meeting",
    "field": "eventId",
    "to": "event",
    "onDelete": "clear",
    "sharesId": false
  },
  {
    "from": "meeting",
    "field": "expectedScoutIds",
    "to": "scout",
    "onDelete": "remove",
    "sharesId": false
  },
  {
    "from": "meeting",
    "field": "absentScoutIds",
    "to": "scout",
    "onDelete": "remove",
    "sharesId": false
  },
  {
    "from": "block",
    "field": "meetingId",
    "to": "meeting",
    "onDelete": "cascade",
    "sharesId": false
  },
  {
    "from": "meetingRun",
    "field": "meetingId",
    "to": "meeting",
    "onDelete": "cascade",
    "sharesId": true
  },
  {
    "from": "awardItem",
    "field": "meetingId",
    "to": "meeting",
    "onDelete": "cascade",
    "sharesId": false
  },
  {
    "from": "awardItem",
    "field": "scoutId",
    "to": "scout",
    "onDelete": "cascade",
    "sharesId": false
  },
  {
    "from": "libraryItem",
    "field": "meetingId",
    "to": "meeting",
    "onDelete": "clear",
    "sharesId": false
  }
] as const
