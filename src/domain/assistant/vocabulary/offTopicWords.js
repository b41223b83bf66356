const HEALTH_WORDS = `
  ache acne adderall addict addicted addiction addictive adenosine adhd adrenal adrenaline alertness
  alzheimer anemia antacid antibiotic antidepressant antioxidant anxiety anxious appetite arrhythmia
  arthritis aspirin asthma athlete athletic awake bedtime bladder bloat bloating blood bodybuilding
  bone bowel brain breastfeed breastfeeding bulletproof caloric calorie cancer cannabis carb
  carcinogen carcinogenic cardiac cardiovascular cholesterol cognitive colon constipation cortisol
  cramp deficiency dehydrate dehydration dementia dental dentist depression detox detoxify diabetes
  diabetic diarrhea diet dietary digest digestion digestive disorder diuretic dizziness dizzy doctor
  dopamine drowsy drug eczema enamel enema estrogen eyelid flatulence gallbladder gastric gastritis
  gerd glaucoma gout gut gym hair hangover headache healthier healthiest healthy heartburn
  hemorrhoid hormone hydrate hyperactivity hypertension hypoglycemia ibs ibuprofen immune
  indigestion infant inflammation insomnia insulin intake intestine intoxication itch kcal keto
  ketogenic ketosis kidney laxative lethal liver longevity lung marijuana medication melatonin
  mental metabolism metabolize migraine mood mortality muscle nap nausea nauseated nauseous nerve
  nervous neurological nicotine nootropic nutrition nutritional obesity osteoporosis overdose
  painkiller paleo palpitation pancreas parkinson pee physiological pill placebo poison poisonous
  poop prescription prostate psychoactive psychological rash reflux seizure serotonin sober stamina
  stimulant stomach stunt supplement surgery tachycardia teenager teeth testosterone theanine
  therapy thyroid tinnitus tired tiredness toddler tolerance tooth toxic toxicity twitch ulcer
  unhealthy urinate urination urine vertigo virus vitamin vomit wakefulness withdrawal workout
  wrinkle
`;

const BRAND_NAMES = `
  aeg amazon ariete ascaso baratza barsetto beko bezzera bonavita bosch braun breville brim bunn
  caffeo caffitaly capresso casabrews cecotec chefman cimbali citiz costco cropster cuisinart decker
  dedica delonghi dinamica dolce dualit dunkin ebay ecm electrolux eletta essenza eureka expobar
  faema folger folgers franke frappuccino gaggia gevi grundig gusto hamilton hobbs ikea illy
  impressa inissia jura kenwood keurig kitchenaid krups lattego lattissima lavazza lelit longhi
  magimix magnifica marzocco maxwell mazzer mcdonald miele moccamaster mr mueller nescafe nespresso
  nestle ninja nivona nutribullet oxo panasonic pavoni peets philips phillips pixie proctor profitec
  rancilio rowenta saeco salter senseo severin siemens silvia simonelli smeg solis starbucks sunbeam
  tassimo tchibo technivorm tefal verismo vertuo vertuoline walmart wilfa xelsis zojirushi
`;

const REPAIR_WORDS = `
  amp battery beep blink breaker button cable circuit cord disassemble drawer firmware fuse lcd
  motherboard reassemble reprogram reset socket solenoid touchscreen volt voltage warranty watt
  wiring
`;

const SHOPPING_WORDS = `
  antique app bargain book bookstore catalog coupon dataset discount documentary dollar euro expo
  festival franchise gift magazine merchandise movie museum online podcast recyclable recycle refund
  refurbished secondhand seller software souvenir subscription vendor vintage website
`;

const COOKING_WORDS = `
  aioli artichoke asparagus avocado bacon bagel baguette barbecue basil batter bbq beef beer beet
  biscuit bouillon brine brioche brisket broccoli broil broth brownie burger butter buttermilk
  cabbage candy cantaloupe carrot casserole cauliflower celery cheddar cheese cheesecake chef
  chestnut chicken chickpea chili chutney cilantro clam cobbler cocktail cookie cornbread cornstarch
  couscous crab crepe cucumber cupcake curry custard dessert dough duck dumpling eggnog eggplant
  falafel fillet flan focaccia fondant fudge ganache garlic gelatin gnocchi goose granola gravy
  grill guacamole gumbo ham hollandaise hummus jelly jerky kale kefir ketchup kimchi knead knife
  kombucha lamb lard lasagna leek lentil lettuce liqueur liquor loaf lobster macaron margarine
  marinade marinate marmalade marshmallow marzipan matcha mayonnaise meat meatball meringue mince
  miso mousse mozzarella muffin mushroom mustard noodle oatmeal octopus omelet omelette oolong
  oyster paella pancake paprika parmesan parsley pasta pesto pickle pie pizza poach polenta pork
  poultry pretzel pudding pumpkin quiche quinoa ramen ravioli ricotta risotto rum saffron salad
  salmon salsa sauce sauerkraut sausage saute scallop scone seafood sear shrimp sorbet souffle soup
  sourdough sous spaghetti spinach squid steak strudel sushi taco tahini tempura tenderloin tiramisu
  tofu tomato tortilla truffle tuna turkey turmeric veal vegetable venison vinaigrette vodka waffle
  whiskey wok yogurt yolk zucchini
`;

const TRAVEL_WORDS = `
  abroad airbnb aircraft airfare airline airplane airport amsterdam athens atm austin australia
  backpacking baggage bangkok barcelona beach beijing berlin booking boston budapest bus camper
  canada car chicago citizen citizenship consulate copenhagen cruise delhi departure dubai dublin
  edinburgh embassy esta excursion fare ferry flight germany highway hiking hong hostel hotel
  immigration inbound ireland istanbul itinerary layover lisbon locker london luggage madrid
  manhattan melbourne metro montreal moscow mumbai munich nyc paris passenger passport plane
  portland prague railway rental residence rome ryanair schengen seattle seoul shanghai sightseeing
  sim singapore spain stockholm stopover subway suitcase sydney taxi terminal timetable tokyo toll
  toronto tour tourism tourist tram transit uk usa vacation vaccination vancouver venice visa visit
  york zurich
`;

const COMPUTING_WORDS = `
  admin algorithm android apache api arduino azure backup bandwidth bash bluetooth browser cache
  centos cisco computer config cpu cron daemon database debian debug dhcp directory dns docker
  domain email encryption ethernet filesystem firewall ftp gateway git hostname http https iis ip
  iphone keyboard kubernetes laptop ldap linux login mailbox mysql network nginx outlook partition
  password php postgres powershell proxy python raid reboot router script smtp sql ssh ssl subnet
  sudo sync tcp terraform ubuntu unix upload url username virtual vlan vm vmware vpn web wifi
`;

const HOUSEHOLD_WORDS = `
  ant carpet cat compost cosmetic deodorize dog dye exfoliate garden gardening insecticide laundry
  lawn mosquito pet shirt slug sofa toilet
`;

/** Words that name a subject outside a barista course. Entries are compared by stem. */
export const OFF_TOPIC_WORDS = [
  HEALTH_WORDS,
  BRAND_NAMES,
  REPAIR_WORDS,
  SHOPPING_WORDS,
  COOKING_WORDS,
  TRAVEL_WORDS,
  COMPUTING_WORDS,
  HOUSEHOLD_WORDS,
].join(' ');

/** Phrases that do the same, although the lessons use each of their words. */
export const OFF_TOPIC_PHRASES = [
  'bad for you',
  'before bed',
  'best brand',
  'caffeine affect',
  'caffeine cause',
  'can coffee cause',
  'can i buy',
  'can i purchase',
  'coffee break',
  'coffee consumption',
  'does coffee cause',
  'drink coffee',
  'effect of caffeine',
  'error code',
  'error message',
  'feel sick',
  'for the heart',
  'gain weight',
  'good for you',
  'health benefit',
  'health effect',
  'health risk',
  'heart rate',
  'history of coffee',
  'human body',
  'ice cream',
  'long term effect',
  'long term risk',
  'lose weight',
  'my body',
  'my health',
  'place to buy',
  'red light',
  'replacement part',
  'risk of caffeine',
  'shopping for',
  'should i buy',
  'side effect',
  'spare part',
  'travel mug',
  'warning light',
  'washing machine',
  'weight gain',
  'what brand',
  'where can i',
  'where do i buy',
  'where to buy',
  'where to find',
  'where to get',
  'where to order',
  'which brand',
];

/** Words that the lessons use too, and that are off topic only in a question with no coffee subject. */
export const EVERYDAY_WORDS = `
  account africa agency alcohol almond america apple apricot bake banana bear berry blackberry
  blender blueberry bread bridge california camp candy caramel card cash cashew cereal chocolate
  cinnamon citrus city client cocoa coconut code cola connection cook cookbook corn country cracker
  cream currency customs dish disk drive east egg entry europe european factory family fee fish
  flour fruit fry gas goat grain grapefruit hazelnut herb honey ice island italy jam japan juice
  kernel lake lemon lime link load log map memory milan mint mobile money monitor north nut oat
  ocean oil olive onion orange oven pan pastry pea peach peanut peel pepper phone pool porridge port
  potato powder processor public rail rain raisin recipe rice room route salami salt school sea
  server service sesame session shellfish site soda south spice sprout starch station stove
  strawberry street sugar swiss syrup table tax tea toast town train travel tunnel vanilla vinegar
  weather west wheat window wine yeast
`;
