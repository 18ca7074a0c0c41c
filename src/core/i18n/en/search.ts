export const search = {
  pickerLabels: { from: 'From which station?', to: 'To which station?' },
  saved: 'Saved stations',
  intro: {
    title: 'Find a station',
    body: 'Search the Underground, Elizabeth line, DLR and Overground by name.',
  },
  noResults: {
    title: 'No stations found',
    body: 'Check the spelling, or try the first few letters of the name.',
  },
} as const;
