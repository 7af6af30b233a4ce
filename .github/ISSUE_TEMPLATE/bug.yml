name: Something is wrong
description: The app or the server did something that it should not.
labels: [bug]
body:
  - type: markdown
    attributes:
      value: Others can read this. Leave out invite links, group codes, tokens, coordinates and other people's photos.
  - type: textarea
    id: steps
    attributes:
      label: What did you do, and what happened?
      description: List the steps, and copy any message that appeared.
    validations:
      required: true
  - type: textarea
    id: expected
    attributes:
      label: What should have happened?
    validations:
      required: true
  - type: dropdown
    id: part
    attributes:
      label: Where?
      multiple: true
      options: [iOS app, Android app, Web app, Server]
    validations:
      required: true
  - type: input
    id: version
    attributes:
      label: Release and device
      description: For the server, give the Node version and the database.
      placeholder: 0.2.0, Pixel 8, Android 15
  - type: textarea
    id: time
    attributes:
      label: Dates and time zone
      description: For a wrong streak, day or rank, give the routine, the local times, the account's zone and whether the phone was offline.
