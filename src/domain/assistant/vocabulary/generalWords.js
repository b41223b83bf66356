const VERBS = `
  abandon absorb accelerate accept access accommodate accompany accomplish accord account accumulate
  accustom acquire act adapt add address adhere administer admit adopt advertise advise advocate
  afford agree aid aim allege alleviate allocate allow alter amend amplify analyze annoy answer
  anticipate apologize appeal appear apply appreciate approach approve argue arise arrange arrive
  ascend ask assemble assert assess assign assist associate assume assure ate attach attack attain
  attempt attend attract attribute avoid await baffle bang beat became become began begin begun
  behave believe belong bend beware blast blown bother bought bounce bring broaden broke broken
  brought build built bump bypass calculate call came cancel capture care carry catch categorize
  caught cause cease challenge change characterize check choose chose chosen claim clarify classify
  coincide collect combat combine come commence comment commit communicate compensate complain
  complement complete complicate comply compose comprehend comprise compromise conceal conceive
  concern conclude conduct configure confirm conflict conform confuse connect conserve consist
  constitute constrain construct consult consume contain contaminate contemplate continue contradict
  contribute control convert convey convince coordinate cope copy correlate correspond count counter
  counteract cover craft create cure customize damage dare deal debate decay decide declare decline
  decrease dedicate deduce deem defeat degrade delay deliver demand demonstrate denote deny depend
  deprive derive describe deserve design designate desire destroy detach detect deteriorate detract
  develop deviate devise diagnose dictate differentiate diminish disagree disappear disappoint
  discard discern discharge discourage discover discuss disguise dislike dismiss dispose disregard
  disrupt distort disturb ditch divide dodge doubt drank drawn drew drown drunk dump duplicate earn
  eaten educate elaborate eliminate embarrass emerge emit emphasize employ emulate enable encounter
  encourage end endure enforce engage enhance enjoy enlarge ensure entail enter envisage equal
  equate escape establish estimate evaluate evolve exaggerate examine exceed excite exclude execute
  exercise exhibit exist expand expect experience experiment explode explore expose express extend
  face facilitate fail fall fascinate fear feature feel fell felt fiddle fight figure find fit fix
  flood fluctuate focus follow forbid force forget forgot forgotten form found frown frustrate
  fulfill function gain gather gave generate get go gone gotten govern grab grant grasp guarantee
  guess hack halt halve handle hang harm hasten hate heap hear heard held hesitate hid hidden hide
  highlight hinder hit hope hurt identify ignore illustrate imagine imitate impair impart implement
  imply impose impress improve improvise include incorporate increase indicate induce infer inform
  inhibit initiate inject insert insist inspect inspire integrate intend intensify interact interest
  interfere interpret interrupt intervene introduce invest investigate involve irritate isolate join
  justify keep kept kick knew known lack lead learn learnt leave led left lend lessen lift limit
  list listen live locate look lose lost love lower maintain make malfunction manage manipulate
  manufacture mark mask master match mature maximize meet mention mess met mimic minimize mislead
  miss mistake mistaken misunderstand mitigate mix modify monitor move name negate neglect
  neutralize notice obscure observe obsess obstruct occupy offer offset omit operate oppose opt
  optimize originate overcome overdo overlook override paid pass pay perceive perform permit persist
  pick place plan play poke possess postpone precede predict prefer preheat prepare prescribe
  present preserve presume pretend prevail prevent proceed produce progress prohibit prolong promise
  promote pronounce propose protect prove proven provide provoke punch pursue puzzle qualify
  quantify quit raise ran reach react read realize rearrange recalibrate recall receive reckon
  recognize reconcile recover recreate rectify redo reduce refer refine reflect refresh refuse
  regard regulate reject relate release rely remain remedy remember remind remove render repeat
  replace replicate report represent reproduce request rescue research resemble resolve resort
  respect respond restore restrict result resume retain retry return reveal revert review revise
  revive rid risen risk rose rub ruin run sacrifice salvage sank sat satisfy save saw say scare
  search secure see seek seen select send sense sent set settle share shock shook shoot shorten show
  shown signify simplify simulate sit skip sold solve sound speak specify spend spent spin stand
  start state stay stood stop strengthen strive struggle stuck study stumble substitute succeed
  suffer suffice suggest suit summarize sunk supply support suppose surprise surround survive
  suspect sustain swap switch tackle tailor take taken talk tame taught teach temper tempt tend test
  think thought threw throw thrown told took toss touch transfer transform translate treat trigger
  trust try tune turn tweak underestimate undergo understood undertake undo unlock upgrade urge use
  utilize validate value vary verify view wait warn warrant watch weaken went wish withstand wonder
  wore work worn worry worsen write written wrote
`;

const MODIFIERS = `
  abnormal absent absolute abstract absurd abundant accidental accurate active acute additional
  adequate adjacent advanced adverse advisable aesthetic affordable afraid afterward afterwards
  aggressive ago ahead albeit alike alone alongside alright alternate alternative altogether amateur
  amazing ambient ambiguous ample ancient annual anyhow anywhere apart apparent applicable apt
  arbitrary artificial artisan artisanal aside attractive authentic available average aware awesome
  awful awkward back backward bad basic beautiful beforehand behind below beneath beneficial beside
  besides beyond biased big biggest bit bizarre bland blank brief brightest brilliant broad busy
  calm capable careful careless casual central chaotic cheap cheapest chief classic classical clear
  clever close comfortable commercial comparable compatible competent complex comprehensive concise
  concrete confident conscious consecutive considerable consistent constant contemporary continuous
  contrary controversial convenient conventional costly counterproductive couple crazy creamiest
  creative critical crucial crude cumbersome curious current custom customary cute daily dangerous
  decent decisive definite definitive deliberate delicious dense dependent desirable despite
  detailed detrimental difficult dire direct dirty discernible disgusting distinct distinctive
  diverse doable domestic dominant dozen dramatic drastic dubious due dumb dynamic eager early
  economical edible efficient eight elegant elsewhere empirical empty endless enjoyable enormous
  enough entire equivalent erratic erroneous essential eventual everybody everyday everyone
  everything everywhere evident exact excellent except exceptional excess excessive exclusive exotic
  expensive experimental expert explicit extensive external extra extraordinary extreme faint fair
  fake false familiar famous fancy fantastic far fashionable fastest favorable favorite feasible
  fellow few final finished first five flawless flexible fluffy fool foolish foolproof forever
  formal former forth fortunate forward four fourth fragile frequent friendly full fun fundamental
  funny further furthermore fussy generic gentle genuine giant glad good gorgeous gourmet gradual
  grand greater greatest gross guilty half halfway handmade handy happy hardest harmful harmless
  harsher heavy helpful hence high historical homemade honest hopeless horizontal horrible huge
  humble hundred identical idle illogical imaginary immediate immense imperfect implicit impossible
  impractical improper inaccurate inadequate inappropriate incompatible incomplete inconsistent
  inconvenient incorrect incredible indeed independent indirect individual industrial ineffective
  inefficient inevitable inexpensive inferior informal inherent initial inner innovative insane
  inside insignificant insufficient intact intense intentional interchangeable interesting
  intermediate intermittent internal intrinsic intuitive invalid invisible irregular irrelevant
  irrespective keen key large largest last late lately later latest latter lazy least legit
  legitimate lengthy less lesser likely limited linear literal little logical long lot lots lousy
  lovely low lucky mad magic mainstream major mandatory manual marginal massive maximum maybe
  meaningful meaningless meanwhile measurable mediocre mere messy methodical midway mild mini
  minimal minimum minor miscellaneous moderate modern modest moreover multiple mysterious naive
  narrow nasty native near nearby neat negative negligible neutral never nevertheless new newbie
  next nice nicer nine nobody noisy nominal none nonetheless noob notable nothing novel novice
  nowadays nowhere numerous objective obvious occasional odd official old oneself ongoing opposite
  optional ordinary original otherwise ourselves outdated outer outside outstanding overall
  overpriced overrated partial passive past peculiar perceptible perhaps permanent persistent
  personal physical plain plausible pleasant plenty plus pointless polite poor poorer popular
  portable positive potential powerful practical precise predictable preferable premature premium
  pretty prevalent previous pricey primary prime principal prior probable problematic productive
  professional profound prominent prone proper pure quarter quick quiet radical random rapid rare
  rational ready realistic recent redundant regardless regular relative relevant reliable remarkable
  remote repeatable resistant respective responsible reusable ridiculous rigid rigorous risky robust
  rough routine safer safest satisfactory scarce scientific second secondary secret secure seldom
  sensible sensitive separate serious seven several severe shallow sheer short shortest significant
  silent silly similar simple simultaneous six skilled slight slippery sloppy small smart smoother
  smoothest snobby sole solid somehow somewhat somewhere soon sophisticated spare special
  spontaneous stable standard stark steady straight straightforward strange strict stupid subjective
  subsequent substantial subtle successful sudden sufficient super superb superfluous superior
  surplus susceptible systematic tasteless tasty technical tedious temporary ten terrible themselves
  theoretical thereby therefore third thorough thousand three throughout thus tight till tiny today
  together tomorrow top total tough traditional transparent tremendous trendy tricky triple trivial
  twelve twenty twice two ugly ultimate ultra unable unacceptable unavoidable unbalanced uncertain
  unclear uncomfortable uncommon underneath undesirable undrinkable unexpected unfamiliar unfinished
  unique universal unknown unless unlike unlikely unnatural unnecessary unpleasant unpredictable
  unreliable unsatisfactory unstable unsuccessful unsuitable unsure untouched unused unusual
  unwanted upper upside usable useless vague valid valuable variable vast versatile vertical viable
  vigorous violent visible visual vital weird whatever whatsoever whereas wherever whichever whilst
  wide widespread widest wild wise without wonderful worse worst worthless worthwhile yes yesterday
  yourself
`;

const ABSTRACT_NOUNS = `
  abbreviation ability absence accident accuracy acronym action activity addition aficionado
  afternoon agent alternative amount analysis angle anomaly apparatus appearance application area
  argument arrangement article aspect assumption attachment attention attitude background basis
  behavior belief beverage bonus bottom boundary breakdown breakfast budget bunch capability
  capacity case category caution caveat chance character characteristic chart choice circumstance
  clarification class clue combination commons complexity component composition concept conclusion
  condition configuration confusion connection connoisseur consensus consequence consideration
  consistency constraint consumer consumption content context continent continuum convention
  correlation course creation criteria criterion culprit culture cupful cycle danger data day
  decision definition degree deposit description detail device diagram difficulty dilemma dimension
  dinner direction discrepancy distance distinction division diy downside drawback drinker duration
  edge efficiency effort element emergency emphasis enthusiast environment equipment error essence
  etiquette evening event evidence example exception existence expansion expectation explanation
  exposure extent fact fahrenheit failure fashion feedback field flaw folk format formula
  formulation fraction framework frequency friend front fuss gadget gap gear gimmick glossary goal
  guy habit hassle heuristic hierarchy hint history hobby hobbyist home hour house household hype
  hypothesis image implication improvement incident indication indicator info information ingredient
  input insight instance instruction instrument intensity intention interval introduction issue item
  jargon job justification kit kitchen knowledge language layman length lesson letter level life
  likelihood limitation line literature logic logo look luck lunch magnitude manner material measure
  mechanism member mention method methodology metric middle midst milliliter mind minute
  misconception mode moment month morning motivation myth name nature necessity need night noise
  norm notation notion nuance number object observation occasion occurrence office opinion
  opportunity option outcome output overview parameter part party pattern percent percentage
  perception perfection performance period person perspective phenomenon philosophy phrase physics
  piece pitfall point portion possibility pound practice precaution preference preparation
  prerequisite presence principle priority pro problem procedure product profession proof property
  proportion protocol quality quantity range ranking rationale reaction reality recognition
  reduction reference region relation relationship relevance reliability remainder requirement
  resolution resource rest restaurant revision ritual rule scenario scheme science scope scratch
  section segment selection sensation sequence series setting setup shop side sign significance
  similarity simplicity situation skill slang snob solution source space specialist specification
  spectrum spot statement statistic status step story strategy structure stuff style subject
  substance success suggestion summary summer symbol symptom synonym system tactic target task
  teaspoon technique technology tendency term terminology theme theory threshold thumb timing tip
  title tool topic tradeoff trait treatment trend trial trick trouble truth tutorial type
  understanding unit upside usage user utility variance variant variation version vessel way week
  weekend winter wisdom word workaround world year
`;

/** Ordinary English that fits a question on any subject. Entries are compared by stem. */
export const GENERAL_WORDS = [VERBS, MODIFIERS, ABSTRACT_NOUNS].join(' ');
