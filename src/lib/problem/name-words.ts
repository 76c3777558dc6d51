function splitWords(text: string): string[] {
  return text.trim().split(/\s+/)
}

export const NAME_ADJECTIVES = splitWords(`
  Airy Amber Ancient Arctic Atomic Bashful Blazing Bold Bouncy Brave Breezy
  Bright Brisk Bubbly Caffeinated Calm Chalky Cheerful Clever Clockwork Cloudy
  Copper Cosmic Cosy Crafty Crimson Crimpy Crispy Crunchy Curious Dancing
  Dapper Daring Dazzling Dizzy Drifting Dusty Dynamic Eager Elastic Electric
  Elegant Emerald Epic Fancy Fearless Feral Fizzy Floating Fluffy Flying
  Frosty Frozen Funky Fuzzy Galactic Gentle Giddy Glacial Gleaming Golden
  Granite Groovy Grumpy Hasty Hidden Hollow Humble Hungry Invisible Jazzy
  Jolly Jumping Lofty Lucky Lunar Magnetic Majestic Mellow Midnight Mighty
  Misty Mossy Neon Nimble Noble Orbital Peppy Plucky Polite Quantum Quiet
  Quirky Radiant Restless Roaming Rowdy Rusty Salty Secret Silent Silver
  Sleepy Sneaky Solar Spicy Stormy Stubborn Sunny Tiny Turbo Twisted Velvet
  Volcanic Wandering Wild Wobbly Zesty
`)

export const NAME_NOUNS = splitWords(`
  Acorn Albatross Alpaca Anchor Avalanche Avocado Badger Bagel Balloon Banjo
  Beacon Biscuit Bison Blizzard Boomerang Burrito Cactus Canyon Capybara
  Carousel Catapult Chameleon Chipmunk Comet Compass Coyote Cricket Croissant
  Crumpet Cyclone Dolphin Domino Dragon Dumpling Dyno Echo Eclipse Espresso
  Falcon Ferret Firefly Flamingo Fossil Gargoyle Gecko Geyser Gibbon Glacier
  Goblin Gondola Hammock Hedgehog Heron Ibex Iceberg Iguana Jellyfish Jigsaw
  Kangaroo Kazoo Kettle Koala Ladder Lantern Lemur Lighthouse Llama Lobster
  Mammoth Mango Mantis Marmot Meerkat Meteor Mirage Moose Muffin Narwhal
  Nebula Noodle Octopus Odyssey Origami Otter Pancake Panda Paradox Pebble
  Pendulum Penguin Pinball Platypus Popcorn Pretzel Puffin Pumpkin Puzzle
  Raccoon Riddle Robot Rocket Safari Shuffle Sloth Spaceship Squirrel
  Staircase Tango Teapot Thunder Tornado Tortoise Toucan Trapeze Voyage Waffle
  Walrus Wizard Wombat Yeti
`)
