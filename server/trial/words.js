const list = (names) => names.split(/\s+/);

export const NAMES = {
  woman: list(`Amara Inês Yuna Clara Priya Noor Freya Lucía Hana Zoe Maya Elif Greta Imani Chloé
    Mei Sofia Leila Astrid Nadia Camila Aiko Tess Ayesha Marta Niamh Thandi Vera Alma Linh Ruth
    Paloma Ida Farah Keira Anouk`),
  man: list(`Tomás Kenji Idris Luca Arjun Mateo Jonas Omar Theo Minjun Kwame Rafael Emil Yusuf Hugo
    Wei Niko Andrei Caleb Diego Finn Tariq Oskar Sipho Marco Ravi Anton Bruno Eli Joaquín Soren
    Malik Pavel Haruto Owen Nuno`),
  non_binary: list(`Ari Robin Sasha Kai Noa Remy Quinn Jules Sol Rowan Emery Yuki Micah Sage Toni
    Eden Lior Ash Nico Wren Indy Kiran Dara Marlo Ren Shay Ellis Jun Blair Ocean Tal Sunny Arden
    Luan Frankie Cam`),
};

export const OPENINGS = [
  'New in town and still getting lost on purpose.',
  'I make a very good breakfast and very bad puns.',
  'Happiest on a train with a window seat.',
  'My plants have names and most of them are alive.',
  'Early to the cinema, late to everything else.',
  'I read the last page first. Sorry.',
  'Learning a third language, slowly and loudly.',
  'Weekdays in spreadsheets, weekends in muddy boots.',
  'I will cross the city for good dumplings.',
  'The friend who brings a jumper for you too.',
  'Collector of maps, mugs and long stories.',
  'Quiet at first, then you will miss the quiet.',
];

export const CLOSINGS = [
  'Tell me the best thing you ate this month.',
  'Looking for someone to share the dessert with.',
  'Coffee first, then we see.',
  'Send me a song and I will send one back.',
  'Kindness goes a long way with me.',
  'Show me your favourite street.',
  'Always up for a walk with no plan.',
  'Ask me about the time I missed the ferry.',
  'Bonus points if you can fold a fitted sheet.',
];
