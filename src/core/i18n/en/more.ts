import { formatCount } from '../formatting';

export const more = {
  travel: 'Getting around',
  app: 'Liftline',
  subtitles: {
    liftOutages: 'Every lift that’s out, and what it means',
    toilets: 'Accessible toilets and baby change',
    interchanges: 'Walks between stations with no extra fare',
    help: 'What to do if you’re stranded',
    settings: 'Start tab, step-free mode and boards',
    about: 'Privacy and where the data comes from',
  },
  settings: {
    title: 'Settings',
    startTab: 'Start tab',
    preferences: 'Preferences',
    stepFree: {
      title: 'Step-free by default',
      subtitle: 'Plan starts with step-free mode on',
    },
    plainFont: {
      title: 'Plain font on boards',
      subtitle: 'Replaces the dot-matrix lettering',
    },
    boardPreview: 'Boards look like this',
    savedItems: 'Saved items',
    clear: 'Clear saved items',
    savedCount: (count: number) =>
      count === 0
        ? 'Nothing is saved'
        : `${formatCount(count, 'item')} saved on this phone`,
    confirmClear: {
      title: 'Clear saved items?',
      message:
        'This removes every saved station and line from your Dashboard. You can’t undo it.',
      confirmLabel: 'Clear',
    },
    cleared: 'Saved items cleared',
  },
  help: {
    title: 'Help',
    subtitle: 'Works without a signal',
    stranded: 'If you’re stranded',
    steps: {
      staff: {
        title: 'Tell staff or use a Help Point',
        subtitle:
          'They can find you another way. In an emergency, press the emergency button or call 999.',
      },
      stayOn: {
        title: 'Still on the train? Stay on it',
        subtitle: 'Carry on to the next station with a working step-free exit.',
      },
      taxi: {
        title: 'Ask about a taxi',
        subtitle:
          'If a lift is out at a Tube, Elizabeth line or Overground station and there’s no reasonable alternative, TfL’s policy is to arrange a taxi for you.',
      },
    },
    call: 'Call 0343 222 1234',
    callSubtitle: 'TfL can help you replan. Calling needs a phone signal.',
    anotherWay: 'Find another way',
    deviceSubtitle: 'Avoids the lifts last known to be out',
  },
  about: {
    title: 'About',
    tagline: 'Live trains and lifts across London',
    independence: {
      title: 'Independent',
      subtitle:
        'Liftline is independent and is not affiliated with or endorsed by Transport for London.',
    },
    privacy: {
      title: 'Private',
      subtitle:
        'Liftline has no account, and collects and shares no data about you. Saved items and your location stay on this phone. It asks TfL for live data by station, and Google draws the map.',
    },
    dataTitle: 'Open data',
    attributions: {
      tfl: 'Powered by TfL Open Data',
      ordnanceSurvey:
        'Contains OS data © Crown copyright and database rights 2016',
      geomni: 'Geomni UK Map data © and database rights [2019]',
      openGovernment:
        'Contains public sector information licensed under the Open Government Licence v3.0',
    },
    version: (version: string) => `Version ${version}`,
    datasetDate: (date: string) => `Station data from ${date}`,
  },
  linkFailed: 'This phone couldn’t open that link.',
} as const;
