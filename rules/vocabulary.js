export const GENDERS = ['woman', 'man', 'non_binary'];

export const INTENTIONS = ['casual', 'chat', 'long_term'];

export const INTEREST_GROUPS = {
  active: [
    'hiking',
    'running',
    'cycling',
    'swimming',
    'gym',
    'yoga',
    'climbing',
    'team_sports',
    'skiing',
    'surfing',
    'tennis',
    'martial_arts',
  ],
  food: ['cooking', 'baking', 'dining_out', 'coffee', 'tea', 'wine', 'craft_beer', 'street_food'],
  arts: [
    'art',
    'museums',
    'theatre',
    'photography',
    'writing',
    'reading',
    'crafts',
    'fashion',
    'design',
    'poetry',
  ],
  going_out: [
    'concerts',
    'festivals',
    'clubbing',
    'dancing',
    'karaoke',
    'comedy',
    'shopping',
    'watching_sports',
    'quiz_nights',
  ],
  staying_in: [
    'music',
    'playing_music',
    'movies',
    'tv',
    'anime',
    'podcasts',
    'video_games',
    'board_games',
    'gardening',
    'diy',
  ],
  world: [
    'travel',
    'camping',
    'languages',
    'history',
    'science',
    'technology',
    'animals',
    'volunteering',
    'meditation',
    'politics',
    'cars',
  ],
};

export const LIFESTYLE_GROUPS = {
  smoking: ['non_smoker', 'smoker'],
  drinking: ['sober', 'social_drinker', 'regular_drinker'],
  activity: ['very_active', 'lightly_active', 'laid_back'],
  rhythm: ['early_bird', 'night_owl'],
  diet: ['vegan', 'vegetarian', 'omnivore'],
  parenthood: ['has_children'],
  family_plans: ['wants_children', 'does_not_want_children'],
  pets: ['has_pets', 'pet_free'],
  social: ['homebody', 'outgoing'],
};

export const INTERESTS = Object.values(INTEREST_GROUPS).flat();

export const LIFESTYLE_TAGS = Object.values(LIFESTYLE_GROUPS).flat();

export const REPORT_REASONS = [
  'underage',
  'fake_identity',
  'harassment',
  'explicit_content',
  'scam',
  'other',
];

export const MODERATION_DECISIONS = {
  reports: ['warn', 'suspend', 'ban', 'dismiss'],
  verifications: ['approve', 'reject', 'ban'],
  photos: ['approve', 'reject', 'ban'],
};
