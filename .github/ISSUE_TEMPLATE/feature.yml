name: An idea
description: Something would help you, your partner or your group to keep training.
labels: [enhancement]
body:
  - type: textarea
    id: need
    attributes:
      label: What gets in your way?
      description: Describe the last time that it came up, and what you did instead.
    validations:
      required: true
  - type: dropdown
    id: who
    attributes:
      label: Whom would it help?
      multiple: true
      options: [Someone training alone, Partners, A group, Whoever runs the server]
  - type: textarea
    id: proposal
    attributes:
      label: What would you like to happen?
      description: If it changes what counts toward a streak or a leaderboard, give one week as an example.
