/** `speech` is what the guest says, a line an item. `mood` is a key of the Character's faces. */
export const SCENES = [
  {
    value: 'greet',
    label: 'Greet',
    opening: {
      title: 'A guest walks in',
      text: 'You are halfway through steaming a jug. What do you say?',
      speech: ['Um, hello?', 'Do I order here?'],
      mood: 'unsure',
    },
    replies: [
      {
        label: 'Nothing, until the milk is done',
        title: 'Unseen',
        text: 'Ten silent seconds feel like a minute. A glance would have cost you nothing.',
        speech: ['Maybe I’ll try', 'next door.'],
        mood: 'upset',
      },
      {
        label: '“Morning! I’ll be right with you.”',
        title: 'Seen',
        text: 'People wait happily once they know that you have noticed them, and the milk does not suffer.',
        speech: ['No rush,', 'take your time!'],
        mood: 'happy',
      },
      {
        label: '“Yes? What do you want?”',
        title: 'Rushed',
        text: 'You noticed them, but now they feel like an interruption. Welcome first, then take the order.',
        speech: ['Oh. Sorry, I', 'haven’t decided.'],
        mood: 'unsure',
      },
    ],
  },
  {
    value: 'recommend',
    label: 'Recommend',
    opening: {
      title: 'Lost in the menu',
      text: 'The guest has read the board twice. How do you help?',
      speech: ['So many choices.', 'What’s good?'],
      mood: 'unsure',
    },
    replies: [
      {
        label: '“What do you usually enjoy?”',
        title: 'Ask first',
        text: 'One question turns the whole menu into one or two choices that you can describe in plain words.',
        speech: ['Something smooth', 'and chocolatey!'],
        mood: 'happy',
      },
      {
        label: '“The anaerobic Gesha, obviously.”',
        title: 'Jargon',
        text: 'Those words mean nothing to most guests, and your favorite may not be theirs.',
        speech: ['The… what?', 'Just a tea, then.'],
        mood: 'upset',
      },
      {
        label: '“Everything is good.”',
        title: 'No help',
        text: 'Friendly, but the guest is exactly where they started, with a line forming behind them.',
        speech: ['Right. Give me', 'another minute.'],
        mood: 'unsure',
      },
    ],
  },
  {
    value: 'complaint',
    label: 'Fix',
    hasCup: true,
    opening: {
      title: 'A drink comes back',
      text: 'You know that the milk was at 60 °C. What do you say?',
      speech: ['This latte isn’t', 'hot enough.'],
      mood: 'upset',
    },
    replies: [
      {
        label: '“That’s the correct temperature.”',
        title: 'Right, but no help',
        text: 'You won the argument and lost the guest. Nobody can be talked into enjoying a drink.',
        speech: ['Well, I won’t', 'be back.'],
        mood: 'upset',
      },
      {
        label: '“I can steam that one again.”',
        title: 'Half a fix',
        text: 'A drink that a guest has touched never goes back under the wand, and reheated milk tastes cooked.',
        speech: ['Hmm. Now it', 'tastes burnt.'],
        mood: 'unsure',
      },
      {
        label: '“Sorry! I’ll make a hotter one now.”',
        title: 'Put right',
        text: 'Listen, apologize, fix and thank. One remake costs far less than a regular.',
        speech: ['That’s perfect.', 'See you tomorrow!'],
        mood: 'happy',
      },
    ],
  },
];
