id: english-comprehension
subjectId: english
title:
  en: Reading comprehension
  hi: अंग्रेज़ी अपठित बोध
topics:
  - id: english-passages
    title:
      en: Passages and poems
      hi: गद्यांश एवं कविताएँ
groups:
  - id: english-comprehension-set-01
    passage:
      en: |-
        Sunita lived six kilometres from her school. Every day she walked there and back, and she was often late for the first lesson. One morning she noticed an old bicycle lying behind her uncle’s shed. Its tyres were flat and its chain was rusty. Her uncle said that she could have it if she repaired it herself.

        Sunita went to the village mechanic and offered to sweep his shop on Sundays. In return, he taught her to fix the tyres and oil the chain. After three weeks the bicycle was ready. Now she reaches school before the bell rings. She also keeps a small tool kit in her bag and gladly repairs her friends’ bicycles for free.
  - id: english-comprehension-set-02
    passage:
      en: |-
        The earthworm is often called the farmer’s friend. It lives in damp soil and feeds on dead leaves. As it moves, it makes tiny tunnels. These tunnels let air and water reach the roots of plants. Its waste, known as castings, makes the soil rich.

        An earthworm has no lungs. It breathes through its skin, which must stay moist. That is why it remains under the ground on hot, sunny days and usually comes out at night. Many farmers now keep earthworms in shaded pits filled with dung and vegetable peels. In a few months the worms turn this waste into good manure. The farmers save money because they need to buy less fertiliser from the market.
  - id: english-comprehension-set-03
    passage:
      en: |-
        Hari Singh was the postman of five hill villages for thirty years. There was no road, so he climbed the steep paths on foot with a bag on his shoulder. Many of the older villagers could not read. He read their letters aloud to them and wrote their replies. He never told anyone what the letters said.

        One winter, heavy snow blocked the path for two days. Hari Singh knew that a widow in the highest village was waiting for her pension. He borrowed a spade, cleared the way and reached her house by evening. When he retired, people from all five villages came down to the post office. They gave him a woollen shawl that they had woven themselves.
  - id: english-comprehension-set-04
    passage:
      en: |-
        Last year the playground of Nehru Nagar was covered with plastic bags and broken bottles. Children had stopped playing there. Their parents complained to one another, but nobody did anything. Then a ten-year-old boy named Tenzin began picking up the litter every evening. For a week he worked alone.

        On the eighth day two of his classmates joined him. Soon the grown-ups felt ashamed and came to help too. A shopkeeper gave four large dustbins, and a retired nurse planted neem trees along the wall. Within a month the ground was clean. Today the families take turns to look after it, and every evening it is full of children playing football and kho-kho.
  - id: english-comprehension-set-05
    passage:
      en: |-
        The Lamp at the Corner

        When evening folds the day away
        And shops pull down their doors,
        I wake above the narrow lane
        And light its stony floors.

        I watch the weary workers pass,
        I guide the cyclist home;
        The moths come dancing round my head,
        The sleepy street dogs roam.

        A girl who has no lamp indoors
        Sits near me with her book;
        I hold my light as still as stone
        And give her room to look.

        No one has ever thanked me yet,
        But that I do not mind;
        For when the sun comes up, I sleep,
        Content that I was kind.
        And when the dusk returns again,
        My light is there to find.
  - id: english-comprehension-set-06
    passage:
      en: |-
        When the rains failed for a second year, the farmers of Kesarpur discovered that the costly seed they bought each season could not survive a dry spell. Only one field stayed green. It belonged to Dhani Bai, who had gone on sowing a short, coarse variety of millet handed down by her mother. Her neighbours had long mocked her for its modest yield.

        Dhani Bai did not sell her seed, although she could have named any price. Instead she lent it, on the condition that each borrower return twice the quantity after the harvest. The returned grain was stored in clay pots lined with neem leaves to keep insects away. Other women brought out forgotten varieties of their own, and the collection grew to forty kinds. The farmers still plant market seed on part of their land, since it yields more in a good year. But no one in Kesarpur now depends on it alone.
  - id: english-comprehension-set-07
    passage:
      en: |-
        Many students believe that they can follow a lecture while replying to messages. What feels like doing two things at once, however, is really a rapid switching between them. Each switch carries a small cost, because the mind needs a moment to recall where it had stopped. Over an hour these moments add up, and the work takes longer and contains more errors.

        Not all combinations are harmful. We can walk and talk together because walking has become automatic and demands little thought. The trouble arises when both tasks compete for attention, as reading and texting do. Curiously, people who switch most often tend to be the most confident of their skill at it. The remedy is simple, though not easy: put the phone in another room, work on one thing for half an hour, and then take a short break. Willpower is less reliable than distance.
  - id: english-comprehension-set-08
    passage:
      en: |-
        The night train had barely left the station when the old man opposite me opened his tiffin box and pushed it across. I declined stiffly. I had been warned about strangers on trains, and I spent the next hour with one arm through the strap of my bag, which held my certificates. I was travelling to my first interview.

        I must have dozed, for the next thing I knew, someone was shaking my shoulder. It was four in the morning. ‘Your station,’ the old man said. ‘It stops for only two minutes.’ He had heard me tell the ticket examiner where I was going and, seeing that I had set no alarm, had sat up all night. I tumbled on to the platform with my bag. By the time I had found the words to thank him, the train was moving. I got the job, but what I remember of that day is the tiffin box I refused.
  - id: english-comprehension-set-09
    passage:
      en: |-
        On a summer night, the centre of a large city can be several degrees warmer than the countryside around it. Scientists call this the urban heat island. Roads and concrete buildings absorb sunshine during the day and release the heat slowly after dark. Air conditioners add to the problem, since they cool rooms by pumping heat into the street.

        The burden is not shared equally. Wealthy localities usually have parks and shady avenues, while crowded settlements have tin roofs and few trees. Their residents, many of whom work outdoors, get no relief even at night. Fortunately, some remedies are cheap. A coat of white paint makes a roof reflect sunlight and lowers the temperature indoors at once. Trees do even more, for they both give shade and cool the air by releasing moisture, but they take years to mature. A sensible city will therefore paint its roofs today and plant its streets for tomorrow.
  - id: english-comprehension-set-10
    passage:
      en: |-
        The Potter

        My father never learned to write;
        He signed things with his thumb.
        Yet clay would speak beneath his hands
        That in my hands lay dumb.

        The wheel went round, a humming bee,
        The wet walls rose and grew;
        One palm pressed firmly from without,
        One held the inside true.

        And when a pitcher slumped or split,
        He did not curse or frown,
        But kneaded it to clay again
        And set it gently down.

        I left for town, I earned degrees,
        I thought his learning small,
        Till I had children of my own
        And watched them lean and fall.

        Now, firm without and soft within,
        I try to shape their days,
        And find his thumbprint, faint but sure,
        On all my words and ways.
  - id: english-comprehension-set-11
    passage:
      en: |-
        It is often assumed that poor households do not save. Studies that track their daily transactions suggest the reverse: precisely because their earnings are irregular, they manage money with unusual intensity. A vegetable seller may, in the same month, lend to a cousin, borrow from a grocer and pay into a neighbourhood savings club. Some even pay a collector a fee to hold their deposits, in effect accepting a negative rate of interest.

        To a banker this looks irrational. But the seller is buying something that the bank does not offer: a person who comes to her stall each evening, accepts a trifling sum and puts it beyond the reach of relatives and of her own impulses. A branch that is three kilometres away and open only during her working hours costs her half a day’s earnings at each visit, whatever interest it pays.

        This helps to explain why accounts opened in mass campaigns often lie dormant. Officials tend to blame ignorance and prescribe classes in financial literacy. They might do better to study the collector. Inclusion is achieved not when an account exists, but when using it is easier than doing without it.
  - id: english-comprehension-set-12
    passage:
      en: |-
        Few conservation measures are as popular as planting trees, and few are applied so indiscriminately. Open grasslands, which look empty to the untrained eye, are frequently listed as degraded land and handed over for plantations. Yet many of them are ancient ecosystems, home to birds that nest on the ground and to antelopes that depend on spotting predators from afar. For such creatures a new forest is as fatal as a new factory.

        Nor is the gain to the climate assured. Grasses store much of their carbon underground, in roots and soil, where it survives fire and drought. Digging pits for saplings releases some of that store, while the saplings themselves often perish for want of water. Herders, meanwhile, lose pastures that have sustained them for centuries.

        The error persists partly because of the way success is measured. Saplings can be counted and photographed; a grassland left alone produces no figure for an annual report. None of this is an argument against restoring forests where forests once stood. It is an argument for asking what a landscape was before deciding what it ought to become.
  - id: english-comprehension-set-13
    passage:
      en: |-
        Mrs D’Souza had taught the piano for forty years and had never been known to call a performance good. ‘That was not unmusical,’ she would say, perhaps twice a year, and the fortunate pupil would walk home on air. We feared her, imitated her and practised for her as we would have done for nobody else.

        When I was fifteen I left her for a younger teacher who found everything I played marvellous. For a month I was in heaven. Then one afternoon, having not practised at all, I blundered through a sonata and waited for the blow. ‘Marvellous,’ he said, glancing at his watch. I felt as a man might who discovers that the banknotes he has been hoarding are counterfeit.

        I went back the following week, with a speech of apology prepared. Mrs D’Souza did not ask where I had been. She opened the music at the very page at which we had stopped, and I saw that the slip of paper bearing my name was still in it. ‘From the top,’ she said. ‘And this time, kindly count.’
  - id: english-comprehension-set-14
    passage:
      en: |-
        When cash machines were introduced, it seemed obvious that bank tellers would vanish. In some countries their numbers instead held up for decades. The machines reduced the staff needed at each branch, which made branches cheaper to run, and banks responded by opening more of them. The tellers who remained spent less time counting notes and more time advising customers.

        The episode is often cited to show that fears about automation are groundless. That is too comfortable a reading. It shows that machines usually replace tasks rather than whole occupations, and that employment can hold up if lower costs bring enough new demand. But demand does not expand without limit. Tractors made food cheaper, yet people could eat only so much more, and farm employment in industrial countries collapsed. Even the tellers’ reprieve proved temporary once customers began banking on their phones.

        Moreover, totals conceal individuals. A new job in a distant city is little consolation to a clerk of fifty who has lost an old one. The useful question is therefore not whether work will exist, but who will bear the cost of moving from one kind to another.
  - id: english-comprehension-set-15
    passage:
      en: |-
        Every generation complains that the language is decaying, and every generation locates the golden age at about the time of its own schooling. If the complaints had all been justified, we should by now be communicating in grunts. In truth, many usages that purists defend today were denounced as vulgar by their predecessors.

        Borrowed words attract particular hostility, as though a language were a fortress to be guarded. It is more like a port, which prospers by what passes through it. English took ‘shampoo’ and ‘bungalow’ from India, and Indian languages took ‘station’ and ‘ticket’ in return; none was impoverished by the trade. Languages die not when they borrow but when parents stop speaking them to their children.

        It does not follow that schools should abandon the standard form. A shared standard lets strangers understand a contract in the same way, and a child who is denied it will be at a disadvantage in every interview. But it should be taught as we teach formal dress: as something suited to certain occasions, and not as proof that what is worn at home is shameful.
  - id: english-comprehension-set-16
    passage:
      en: |-
        Those who prevent disasters labour under a peculiar handicap: their success destroys the evidence that they were needed. If an embankment holds, the town sees only an uneventful monsoon and a large bill. If a vaccination drive works, the disease recedes from memory, and the slight risks of the vaccine come to loom larger than the illness it banished. The official who rescues people from a flood is decorated; the one whose foresight made rescue unnecessary is asked to justify her budget.

        It is tempting to blame politicians for this, but they are responding accurately to the rest of us. Voters can observe relief, whereas prevention can be appreciated only by comparing the world as it is with a world that never came to be. Spending accordingly follows a cycle, surging after each calamity and ebbing as the calm it has purchased lengthens.

        One should not conclude that every precaution is vindicated by the absence of catastrophe. The man who claps his hands to keep tigers out of the city can also point to an unblemished record. Indeed, the very invisibility that starves sound measures of funds can shelter useless ones from scrutiny. What distinguishes the two is evidence of another kind: a known mechanism, and comparison with similar places that did without the measure. Institutions that gather such evidence, and publish estimates of losses averted, do more than keep accounts. They give the disaster that did not happen a voice in the competition for public money.
  - id: english-comprehension-set-17
    passage:
      en: |-
        The competitive examination was a genuine moral advance. It replaced the question ‘Whose son are you?’ with the question ‘What do you know?’, and those who sneer at it have seldom had to live under the patronage it displaced. Yet its very fairness breeds an illusion. Because the same paper is set for all, we suppose that the result measures nothing but the candidate, forgetting the quiet room, the spare years and the coaching fees that some brought to the hall and others did not.

        There is a subtler difficulty too. When a million contend for a thousand posts, the last candidate selected and the first rejected are separated by a margin smaller than the test’s own error. On another morning they might have changed places. The line must be drawn somewhere, and no injustice is done in drawing it; the injustice lies in the story told afterwards, in which one is deemed able and the other wanting. An aristocrat could at least suspect that he had been lucky. The successful examinee is tempted to believe that he owes nothing to anyone, while the unsuccessful one is denied even the comfort of blaming the system.

        The remedy is not to abolish examinations, for interviews and recommendations are far more hospitable to privilege. It is to widen access to preparation, to multiply the routes to a decent life so that less hangs on a single morning, and to cultivate in the winners a sense of how narrowly they won.
  - id: english-comprehension-set-18
    passage:
      en: |-
        We speak of memory as a storehouse, and so regard forgetting as a kind of theft. The metaphor misleads twice over. In the first place, recollection is less a retrieval than a reconstruction: each time we recall an event we assemble it anew from fragments, filling the gaps with what is plausible and with what we have since been told. The result may be vivid and yet wrong, and since the seams are invisible to the person remembering, sincerity is no guarantee of truth. A witness who has rehearsed her account for months may grow more certain even as she grows less accurate.

        In the second place, a memory that kept everything would be of little use. To recognise a friend, one must disregard the particular light, angle and expression of every previous meeting; to form any general idea is to let differences fall away. Forgetting is thus not the enemy of thought but one of its instruments.

        Both peculiarities make sense once we ask what memory is for. An animal gains nothing from a faithful chronicle of its past as such; it gains from anticipating what will happen next. For that purpose, a system that extracts patterns and revises them in the light of later information is superior to one that merely preserves. The trouble arises only when institutions, notably the courts, demand of this forecasting device the services of an archive, and then treat its ordinary workings as evidence of dishonesty or its confidence as proof.
  - id: english-comprehension-set-19
    passage:
      en: |-
        An efficient system is one from which everything idle has been removed. For a generation, managers pursued this ideal by cutting inventories, relying on the single cheapest supplier and running every machine close to capacity. The savings were real, and appeared in each quarter’s accounts. What did not appear was that the spare stock and the second supplier had been a form of insurance, and that the firms had, in effect, cancelled the policy and booked the premium as profit.

        Why should intelligent people make such a mistake? Often it is not, from their own standpoint, a mistake at all. A severe disruption may come once in fifteen years; a chief executive may serve for five. The prudent firm, meanwhile, is undercut in every normal year and may not survive to enjoy its vindication. And if all firms fail together, the state will probably step in, so that recklessness is safest when it is general. Competition, usually trusted to weed out error, here weeds out caution.

        It would be equally foolish to make a fetish of resilience. Slack is costly, and almost any waste can be defended as a provision against some emergency. The case for intervention is strongest where a failure would spread far beyond the firm responsible, as in banking, power or essential medicines. There, a reserve required of all competitors alike has a merit that exhortation lacks: it allows each to be careful without being punished for it. Elsewhere, firms may be left to gamble, provided that they are also left to lose.
  - id: english-comprehension-set-20
    passage:
      en: |-
        When conservators stripped the whitewash from the old temple’s walls and replaced its cement repairs with matching stone, they expected gratitude. The villagers were dismayed. For centuries they had repainted the shrine each year, adding a porch here and a tiled floor there, and they regarded the bare, weathered building handed back to them as something close to a corpse. The experts had preserved the fabric, and interrupted the practice that had produced it.

        Behind the quarrel lie two ideas of authenticity. For one, a monument is a document, valuable because these very stones were cut by those very hands; every later alteration corrupts the text. For the other, it resembles a song, which survives only by being performed and is none the less itself for being sung in a new voice. The first view likes to think of itself as neutral, yet it too must choose. A building altered over eight hundred years has no single original state, and to return it to one century is to erase the other seven.

        It would be sentimental to conclude that the community is always right. Enamel paint can trap moisture and destroy in a decade carvings that have outlasted dynasties, and generations yet unborn have a claim that present worshippers cannot waive for them. A workable rule might be to permit whatever can later be undone and to resist whatever cannot. This will satisfy neither party entirely, but it has the modesty to admit that we are not the building’s last custodians.
questions:
  - id: english-comprehension-001
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-01
    en:
      stem: Why was Sunita often late for school?
      options:
        - She had to walk a long way
        - She had to sweep a shop first
        - She woke up after sunrise
        - She stopped to meet friends
      solution: The passage opens by saying that she lived six kilometres away and walked there every day.
  - id: english-comprehension-002
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-01
    en:
      stem: On what condition did Sunita’s uncle give her the bicycle?
      options:
        - She must repair it herself
        - She must pay for it later
        - She must share it with friends
        - She must clean out his shed
      solution: He said that she could have it ‘if she repaired it herself’. He asked for no money.
  - id: english-comprehension-003
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-01
    en:
      stem: What did Sunita do for the mechanic?
      options:
        - She swept his shop
        - She sold his old tyres
        - She taught his children
        - She cooked his meals
      solution: She swept his shop on Sundays, and in return he taught her the work.
  - id: english-comprehension-004
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-01
    en:
      stem: Which word is closest in meaning to ‘noticed’ as used in the passage?
      options:
        - Saw
        - Wrote
        - Bought
        - Pushed
      solution: To notice something is to see it or become aware of it, as Sunita did with the bicycle behind the shed.
  - id: english-comprehension-005
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-01
    en:
      stem: Which words best describe Sunita?
      options:
        - Hard-working and helpful
        - Clever but selfish
        - Shy and rather careless
        - Proud and impatient
      solution: She worked for three weeks to get the bicycle ready, and she now repairs her friends’ bicycles for free.
  - id: english-comprehension-006
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-02
    en:
      stem: How do the earthworm’s tunnels help plants?
      options:
        - They let air and water reach roots
        - They keep harmful insects away
        - They store dead leaves for winter
        - They protect the seeds from sunlight
      solution: The first paragraph says that the tunnels let air and water reach the roots.
  - id: english-comprehension-007
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-02
    en:
      stem: According to the passage, what are ‘castings’?
      options:
        - The worm’s waste
        - The worm’s eggs
        - The worm’s tunnels
        - The worm’s old skin
      solution: The passage says ‘its waste, known as castings’, and adds that it makes the soil rich.
  - id: english-comprehension-008
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-02
    en:
      stem: Why does the earthworm stay underground on hot days?
      options:
        - Its skin must stay moist
        - Its food is found only there
        - It is afraid of farmers
        - It has to guard its young
      solution: It breathes through its skin, which the hot sun would dry out.
  - id: english-comprehension-009
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-02
    en:
      stem: Which word is opposite in meaning to ‘damp’ as used in the passage?
      options:
        - Dry
        - Soft
        - Dark
        - Loose
      solution: ‘Damp’ means slightly wet, so its opposite is ‘dry’. ‘Moist’ in the passage is a synonym.
  - id: english-comprehension-010
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-02
    en:
      stem: How does keeping earthworms save farmers money?
      options:
        - They buy less fertiliser
        - They hire fewer workers
        - They need fewer seeds
        - They pay less for vegetables
      solution: The worms turn waste into manure, so less fertiliser has to be bought from the market.
  - id: english-comprehension-011
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-03
    en:
      stem: Why did Hari Singh deliver letters on foot?
      options:
        - There was no road
        - He had lost his bicycle
        - The villages were close by
        - He wanted to stay fit
      solution: The passage says, ‘There was no road, so he climbed the steep paths on foot.’
  - id: english-comprehension-012
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-03
    en:
      stem: Which fact shows that Hari Singh could keep a secret?
      options:
        - He never told what the letters said
        - He worked in the hills for thirty years
        - He carried his bag on his shoulder
        - He reached the village by evening
      solution: He read and wrote other people’s letters but never passed on their contents.
  - id: english-comprehension-013
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-03
    en:
      stem: What was the widow waiting for?
      options:
        - Her pension
        - Her medicine
        - Her son’s letter
        - Her new shawl
      solution: He cleared the snow because she was waiting for her pension in the highest village.
  - id: english-comprehension-014
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-03
    en:
      stem: In the phrase ‘the steep paths’, which part of speech is ‘steep’?
      options:
        - Adjective
        - Adverb
        - Noun
        - Preposition
      solution: ‘Steep’ describes the noun ‘paths’, and a word that describes a noun is an adjective.
  - id: english-comprehension-015
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-03
    en:
      stem: What did the villagers’ gift to Hari Singh show?
      options:
        - Their gratitude
        - Their wealth
        - Their fear
        - Their disappointment
      solution: They wove the shawl themselves and brought it when he retired, to thank him for his long service.
  - id: english-comprehension-016
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-04
    en:
      stem: Why had children stopped using the playground?
      options:
        - It was full of litter
        - It was kept locked
        - It was too far from home
        - It was under water
      solution: The ground was covered with plastic bags and broken bottles.
  - id: english-comprehension-017
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-04
    en:
      stem: Who were the first to join Tenzin?
      options:
        - Two classmates
        - His parents
        - Some shopkeepers
        - Two nurses
      solution: Two classmates joined him on the eighth day. The grown-ups came only afterwards.
  - id: english-comprehension-018
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-04
    en:
      stem: What did the retired nurse do?
      options:
        - She planted trees
        - She gave dustbins
        - She painted the wall
        - She treated the children
      solution: She planted neem trees along the wall. The dustbins came from a shopkeeper.
  - id: english-comprehension-019
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-04
    en:
      stem: What does ‘look after’ mean in the passage?
      options:
        - Take care of
        - Search for
        - Stare hard at
        - Walk away from
      solution: To look after something is to care for it. To search is to ‘look for’.
  - id: english-comprehension-020
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-04
    en:
      stem: What is the main message of the story about Tenzin?
      options:
        - One person’s example can move others
        - Children should play games every evening
        - Complaining is the best way to get help
        - Cleaning is a job for grown-ups
      solution: Complaints changed nothing, but one boy’s work drew the whole neighbourhood in.
  - id: english-comprehension-021
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-05
    en:
      stem: Who is the speaker in the poem?
      options:
        - A street lamp
        - A night watchman
        - The full moon
        - A shopkeeper
      solution: The title names the lamp at the corner, which ‘wakes’ above the lane and lights it.
  - id: english-comprehension-022
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-05
    en:
      stem: Why does the girl sit near the speaker?
      options:
        - She needs light to read
        - She is waiting for her father
        - She wants to watch moths
        - She has lost her way
      solution: She ‘has no lamp indoors’ and comes with her book.
  - id: english-comprehension-023
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-05
    en:
      stem: Which figure of speech is used in ‘as still as stone’?
      options:
        - Simile
        - Metaphor
        - Irony
        - Oxymoron
      solution: A comparison made with ‘as’ or ‘like’ is a simile. A metaphor compares without these words.
  - id: english-comprehension-024
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-05
    en:
      stem: When does the speaker in the poem sleep?
      options:
        - At sunrise
        - At dusk
        - At midnight
        - At dinner time
      solution: The last stanza says, ‘when the sun comes up, I sleep’. Dusk is when the speaker wakes.
  - id: english-comprehension-025
    topicId: english-passages
    level: easy
    groupId: english-comprehension-set-05
    en:
      stem: How does the speaker feel about never being thanked?
      options:
        - Untroubled
        - Angry
        - Jealous
        - Disappointed
      solution: The speaker says ‘that I do not mind’ and is content to have been kind.
  - id: english-comprehension-026
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-06
    en:
      stem: Why had the neighbours mocked Dhani Bai?
      options:
        - Her millet gave a small harvest
        - Her seed was very expensive
        - Her field dried up every summer
        - Her pots attracted insects
      solution: They mocked her for the variety’s ‘modest yield’. Its value showed only when the rains failed.
  - id: english-comprehension-027
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-06
    en:
      stem: What does ‘she could have named any price’ suggest?
      options:
        - Her seed was in great demand
        - She was skilled at bargaining
        - She did not know the market rate
        - Her seed had cost her a lot
      solution: Hers was the only crop to survive, so the others would have paid whatever she asked.
  - id: english-comprehension-028
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-06
    en:
      stem: What did a farmer who borrowed 3 kg of seed from Dhani Bai have to give back?
      options:
        - 6 kg after the harvest
        - 3 kg after the harvest
        - 6 kg before the sowing
        - Its price after the harvest
      solution: Each borrower returned twice the quantity after the harvest, which is how the store grew.
  - id: english-comprehension-029
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-06
    en:
      stem: Which statement about Kesarpur today is true?
      options:
        - Farmers use both market and local seed
        - Farmers have given up all market seed
        - Farmers grow a single variety of millet
        - Farmers sell their local seed to traders
      solution: They still sow market seed on part of their land but no longer depend on it alone.
  - id: english-comprehension-030
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-06
    en:
      stem: Which title best suits the passage about Kesarpur?
      options:
        - A Village Seed Bank
        - The Price of Millet
        - How to Control Insects
        - A Quarrel Between Neighbours
      solution: The passage tells how seed came to be lent, returned and stored, just as money is in a bank.
  - id: english-comprehension-031
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-07
    en:
      stem: According to the passage, what really happens when we text during a lecture?
      options:
        - Attention jumps between the tasks
        - Both tasks soon become automatic
        - The mind works at twice its speed
        - The lecture is stored without effort
      solution: What feels like doing two things at once ‘is really a rapid switching between them’.
  - id: english-comprehension-032
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-07
    en:
      stem: Why does the writer mention walking and talking?
      options:
        - To show that some tasks combine well
        - To recommend exercise during breaks
        - To prove that talking harms attention
        - To show how slowly habits are formed
      solution: "It illustrates ‘not all combinations are harmful’: an automatic task does not compete for attention."
  - id: english-comprehension-033
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-07
    en:
      stem: What does the writer find curious about frequent switchers?
      options:
        - They rate their own skill highly
        - They make the fewest mistakes
        - They take the shortest breaks
        - They dislike attending lectures
      solution: Although switching harms their work, they ‘tend to be the most confident of their skill at it’.
  - id: english-comprehension-034
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-07
    en:
      stem: What does ‘Willpower is less reliable than distance’ mean?
      options:
        - Keeping the phone away beats resisting it
        - Long walks help to strengthen self-control
        - Distant goals are harder to work towards
        - Learning from home needs more discipline
      solution: The sentence explains the advice to put the phone in another room instead of trusting oneself to ignore it.
  - id: english-comprehension-035
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-07
    en:
      stem: Which word is closest in meaning to ‘demands’ as used in the passage?
      options:
        - Requires
        - Orders
        - Questions
        - Produces
      solution: Walking ‘demands little thought’, that is, it needs little. No one is giving an order.
  - id: english-comprehension-036
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-08
    en:
      stem: What was the narrator’s first attitude to the old man?
      options:
        - Suspicious
        - Admiring
        - Sympathetic
        - Envious
      solution: The narrator had been warned about strangers, refused the food and held on to the bag.
  - id: english-comprehension-037
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-08
    en:
      stem: How did the old man know where the narrator had to get off?
      options:
        - He had overheard a conversation
        - He had read the narrator’s ticket
        - He had seen the certificates
        - He was going to the same place
      solution: He had heard the narrator tell the ticket examiner the destination.
  - id: english-comprehension-038
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-08
    en:
      stem: Why did the old man stay awake?
      options:
        - To wake the narrator in time
        - To keep thieves from his luggage
        - To wait for the ticket examiner
        - To get off at the next station
      solution: He saw that no alarm had been set and knew that the halt was only two minutes long.
  - id: english-comprehension-039
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-08
    en:
      stem: What does ‘declined’ mean in the passage?
      options:
        - Refused
        - Weakened
        - Bent down
        - Hesitated
      solution: To decline an offer is to refuse it. The sense of growing weaker does not fit here.
  - id: english-comprehension-040
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-08
    en:
      stem: What feeling does the last sentence of the train story convey?
      options:
        - Regret
        - Pride
        - Relief
        - Resentment
      solution: The narrator remembers the refused tiffin box rather than the job, and is sorry to have misjudged a kind man.
  - id: english-comprehension-041
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-09
    en:
      stem: Why do city centres stay warm after dark?
      options:
        - Roads and buildings give off stored heat
        - Street lights burn throughout the night
        - Trees release warm moisture after sunset
        - Warm winds blow in from the countryside
      solution: Roads and concrete absorb sunshine by day and release the heat slowly at night.
  - id: english-comprehension-042
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-09
    en:
      stem: What does the passage say about air conditioners?
      options:
        - They make the streets hotter
        - They are the cheapest remedy
        - They fail under tin roofs
        - They dry out the city’s air
      solution: They cool rooms by pumping heat into the street, and so add to the problem.
  - id: english-comprehension-043
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-09
    en:
      stem: What does ‘The burden is not shared equally’ mean in the passage?
      options:
        - Poorer residents suffer more from heat
        - Wealthy residents pay more for power
        - Villages receive less help than cities
        - Some summers are hotter than others
      solution: The next sentences contrast shady, wealthy localities with crowded settlements under tin roofs.
  - id: english-comprehension-044
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-09
    en:
      stem: What advantage does white paint have over trees?
      options:
        - It works immediately
        - It cools the air more
        - It lasts much longer
        - It adds moisture too
      solution: Paint lowers the indoor temperature ‘at once’, whereas trees do more but take years to mature.
  - id: english-comprehension-045
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-09
    en:
      stem: What is the writer’s main purpose in the passage on city heat?
      options:
        - To explain a problem and offer remedies
        - To persuade people to move to villages
        - To blame builders for rising house prices
        - To describe a memorable summer night
      solution: The passage gives the causes of the heat island, shows who suffers and ends with two remedies.
  - id: english-comprehension-046
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-10
    en:
      stem: What does ‘clay would speak beneath his hands’ suggest about the father?
      options:
        - He was highly skilled at his craft
        - He talked to himself as he worked
        - He carved words on all of his pots
        - He was too shy to speak to people
      solution: The clay took expressive shape for him but ‘lay dumb’ for the speaker, who lacked his skill.
  - id: english-comprehension-047
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-10
    en:
      stem: Which figure of speech is used in ‘The wheel went round, a humming bee’?
      options:
        - Metaphor
        - Simile
        - Hyperbole
        - Oxymoron
      solution: The wheel is called a bee directly, without ‘like’ or ‘as’, which makes it a metaphor.
  - id: english-comprehension-048
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-10
    en:
      stem: Which quality of the father does the third stanza show?
      options:
        - Patience
        - Ambition
        - Carelessness
        - Strictness
      solution: When a pitcher failed he neither cursed nor frowned, but simply began again.
  - id: english-comprehension-049
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-10
    en:
      stem: What changed the speaker’s opinion of the father’s learning?
      options:
        - Becoming a parent
        - Earning degrees
        - Moving to the town
        - Learning to make pots
      solution: The speaker thought it small ‘till I had children of my own’.
  - id: english-comprehension-050
    topicId: english-passages
    level: medium
    groupId: english-comprehension-set-10
    en:
      stem: What does the ‘thumbprint’ in the last stanza stand for?
      options:
        - The father’s lasting influence
        - The father’s unpaid old debts
        - The speaker’s sense of shame
        - The speaker’s claim to property
      solution: The mark that first showed he could not write becomes the mark he has left on the speaker’s ‘words and ways’.
  - id: english-comprehension-051
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-11
    en:
      stem: According to the passage, why do poor households manage money so actively?
      options:
        - Their income is uneven
        - Their banks pay low interest
        - Their relatives insist on it
        - Their expenses are trifling
      solution: They do so ‘precisely because their earnings are irregular’.
  - id: english-comprehension-052
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-11
    en:
      stem: What is the vegetable seller really paying the collector for?
      options:
        - Convenience and discipline
        - Credit and business advice
        - Secrecy from tax officials
        - Protection against inflation
      solution: He comes to her stall, which is convenient, and keeps the money from relatives and her own impulses, which imposes discipline.
  - id: english-comprehension-053
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-11
    en:
      stem: Which word is opposite in meaning to ‘dormant’ as used in the passage?
      options:
        - Active
        - Idle
        - Secure
        - Overdrawn
      solution: A dormant account exists but is not used, so its opposite is an active one.
  - id: english-comprehension-054
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-11
    en:
      stem: Which step would the author most likely support?
      options:
        - Sending bank agents to take small deposits
        - Holding more classes in financial literacy
        - Banning collectors who charge savers a fee
        - Setting higher targets for opening accounts
      solution: The author tells officials to ‘study the collector’, whose strength is taking tiny sums at the customer’s own stall.
  - id: english-comprehension-055
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-11
    en:
      stem: What is the central idea of the passage on savings?
      options:
        - Services must fit the way the poor live
        - The poor are misled by informal lenders
        - Interest rates decide where people save
        - Saving is impossible on a small income
      solution: The seller’s choices are shown to be sensible, and inclusion is defined as making an account easier to use than to do without.
  - id: english-comprehension-056
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-12
    en:
      stem: Why does the author compare a new forest to a new factory?
      options:
        - Both destroy the habitat of grassland species
        - Both pollute the soil and the water around them
        - Both bring paid employment to local herders
        - Both need large amounts of public investment
      solution: Ground-nesting birds and antelopes need open country, and lose it whether trees or buildings cover it.
  - id: english-comprehension-057
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-12
    en:
      stem: What makes the carbon held by grasslands relatively secure?
      options:
        - Much of it lies below the ground
        - It is guarded by herding families
        - It is renewed by digging pits
        - Much of it is held in green leaves
      solution: Carbon in roots and soil ‘survives fire and drought’. Digging pits releases it.
  - id: english-comprehension-058
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-12
    en:
      stem: According to the author, what is one reason why planting on grasslands continues?
      options:
        - It gives results that are easy to report
        - It is demanded by the herders themselves
        - It has been proved to end droughts
        - It supplies timber to new factories
      solution: Saplings ‘can be counted and photographed’, while leaving land alone produces no figure.
  - id: english-comprehension-059
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-12
    en:
      stem: What does ‘indiscriminately’ mean in the passage?
      options:
        - Without careful judgement
        - Without unfair prejudice
        - Without official approval
        - Without sufficient funds
      solution: Trees are planted without distinguishing suitable land from unsuitable land.
  - id: english-comprehension-060
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-12
    en:
      stem: With which statement would the author of the grassland passage agree?
      options:
        - Replanting a cleared forest can be worthwhile
        - Land without trees is a sign of degradation
        - Tree planting does nothing for the climate
        - Grasslands should be closed to all grazing
      solution: The author says that none of this is an argument against restoring forests where they once stood.
  - id: english-comprehension-061
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-13
    en:
      stem: Why did pupils treasure the remark ‘That was not unmusical’?
      options:
        - Her approval was rare and had to be earned
        - It meant that they could stop practising
        - She said it to comfort the weakest pupils
        - It showed that she had a sense of humour
      solution: She said it perhaps twice a year and never went further, so even this mild praise meant a great deal.
  - id: english-comprehension-062
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-13
    en:
      stem: In the comparison with counterfeit money, what do the banknotes stand for?
      options:
        - The new teacher’s compliments
        - The fees paid for the lessons
        - The wrong notes in the sonata
        - The narrator’s years of practice
      solution: Once a bad performance was also called marvellous, all the earlier praise turned out to be worthless.
  - id: english-comprehension-063
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-13
    en:
      stem: What does the detail ‘glancing at his watch’ suggest about the younger teacher?
      options:
        - He was indifferent
        - He was punctual
        - He was nervous
        - He was a perfectionist
      solution: He praised a poor performance while thinking of the time, which shows that he was hardly listening.
  - id: english-comprehension-064
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-13
    en:
      stem: What does the slip of paper in the music book imply?
      options:
        - She had hoped the narrator would return
        - She had forgotten who the narrator was
        - She had kept a note of the unpaid fees
        - She had given the book to another pupil
      solution: She had kept the pupil’s place, a sign of the affection that she never put into words.
  - id: english-comprehension-065
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-13
    en:
      stem: What is the narrator’s tone in describing Mrs D’Souza?
      options:
        - Fond and gently humorous
        - Bitter and accusing
        - Formal and wholly detached
        - Anxious and apologetic
      solution: Her severity is recalled with comic touches, and the ending shows warmth towards her.
  - id: english-comprehension-066
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-14
    en:
      stem: Why did the number of tellers hold up after cash machines arrived?
      options:
        - Lower costs led banks to add branches
        - Customers refused to use the machines
        - Each branch needed more staff than before
        - Laws stopped banks from dismissing them
      solution: Each branch needed fewer staff, but cheaper branches meant that more were opened.
  - id: english-comprehension-067
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-14
    en:
      stem: What does the example of tractors illustrate?
      options:
        - Jobs shrink when demand cannot grow enough
        - Machines tend to make basic goods costlier
        - Farm workers adapt faster than bank clerks
        - New machines create more jobs than they end
      solution: Food became cheaper but people could not eat much more, so the saving in labour was not offset.
  - id: english-comprehension-068
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-14
    en:
      stem: What does ‘reprieve’ mean in the passage?
      options:
        - A delay of something bad
        - A reward for good work
        - A formal expression of blame
        - A return to an earlier post
      solution: The tellers escaped job losses for a time, until phone banking arrived. A formal rebuke is a ‘reprimand’.
  - id: english-comprehension-069
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-14
    en:
      stem: What does the author mean by ‘totals conceal individuals’?
      options:
        - Steady overall figures can hide personal loss
        - Employers understate the size of their staff
        - Official surveys leave out older employees
        - People prefer to keep their earnings private
      solution: A job lost in one place and gained in another leaves the total unchanged, but the clerk of fifty still suffers.
  - id: english-comprehension-070
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-14
    en:
      stem: How does the author regard the view that fears about automation are groundless?
      options:
        - As too optimistic
        - As fully proved
        - As deliberately dishonest
        - As needlessly gloomy
      solution: The author calls it ‘too comfortable a reading’ and goes on to show its limits, without alleging bad faith.
  - id: english-comprehension-071
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-15
    en:
      stem: What is the purpose of the remark about ‘communicating in grunts’?
      options:
        - To show that the complaints lead to absurdity
        - To warn that speech is growing ever simpler
        - To describe how human language first began
        - To mock the way that young people now talk
      solution: If every generation had been right, nothing would be left of the language. Since that has not happened, the complaints must be overstated.
  - id: english-comprehension-072
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-15
    en:
      stem: What does the comparison of a language to a port suggest?
      options:
        - It gains from exchange
        - It needs strict guarding
        - It spreads mainly by sea
        - It belongs to traders
      solution: A port ‘prospers by what passes through it’, unlike a fortress, which shuts things out.
  - id: english-comprehension-073
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-15
    en:
      stem: According to the author, when does a language die?
      options:
        - When it is not passed on at home
        - When it takes in too many foreign words
        - When it lacks a standard written form
        - When its grammar begins to change
      solution: Languages die ‘when parents stop speaking them to their children’, not when they borrow.
  - id: english-comprehension-074
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-15
    en:
      stem: Which teacher follows the author’s advice?
      options:
        - One who teaches the standard but respects home speech
        - One who corrects home speech as a sign of poor breeding
        - One who drops the standard as unfair to poor children
        - One who bans borrowed words from all written exercises
      solution: The standard should be taught like formal dress, for certain occasions, without shaming what is used at home.
  - id: english-comprehension-075
    topicId: english-passages
    level: hard
    groupId: english-comprehension-set-15
    en:
      stem: Which word is closest in meaning to ‘denounced’ as used in the passage?
      options:
        - Condemned
        - Proclaimed
        - Surrendered
        - Overlooked
      solution: To denounce is to condemn openly. To give something up is to ‘renounce’ it.
  - id: english-comprehension-076
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-16
    en:
      stem: Which situation best illustrates the ‘peculiar handicap’ described in the passage?
      options:
        - Fire inspections are cut after they keep a city free of fires
        - A relief officer is honoured after a badly managed flood
        - A dam is abandoned after engineers find a flaw in its design
        - A hospital is enlarged after an epidemic fills its wards
      solution: The handicap is that successful prevention removes the visible reason for it, so the measure comes to look unnecessary.
  - id: english-comprehension-077
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-16
    en:
      stem: What role does the man who claps to keep tigers away play in the argument?
      options:
        - He shows that a clean record does not prove a measure works
        - He shows that cheap precautions are often the most effective
        - He shows that the public tends to mock those who protect it
        - He shows that rare dangers deserve as much care as common ones
      solution: "The example qualifies the main argument: a useless precaution can also be followed by no disaster."
  - id: english-comprehension-078
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-16
    en:
      stem: |-
        Which statements follow from the passage?
        I. Politicians’ neglect of prevention reflects what voters reward.
        II. Spending on prevention tends to peak after a long calm.
        III. The invisibility of results can protect wasteful schemes.
      options:
        - I and III only
        - I and II only
        - II and III only
        - I, II and III
      solution: Politicians respond ‘accurately to the rest of us’, and invisibility can ‘shelter useless’ measures. Spending ebbs during calm, so II is false.
  - id: english-comprehension-079
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-16
    en:
      stem: Which finding would the author accept as the best evidence that an embankment was worth building?
      options:
        - Similar towns without one were flooded by the same rains
        - The town has had no flood since the day it was completed
        - Most residents say that they feel much safer behind it
        - It cost less than the sum originally set aside for it
      solution: The author asks for ‘comparison with similar places that did without the measure’. A mere absence of floods is not enough.
  - id: english-comprehension-080
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-16
    en:
      stem: What does ‘vindicated’ mean in the passage on prevention?
      options:
        - Shown to be right
        - Made unnecessary
        - Called into question
        - Taken in revenge
      solution: A precaution is vindicated when events justify it. The word for vengeful is ‘vindictive’.
  - id: english-comprehension-081
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-17
    en:
      stem: Which statement best expresses the author’s position on examinations?
      options:
        - They are worth keeping but their verdicts are overrated
        - They are as unjust as the patronage that they replaced
        - They are fair because every candidate gets the same paper
        - They are useful only when combined with an interview
      solution: The author calls them a moral advance and opposes abolition, yet denies that results measure the candidate alone.
  - id: english-comprehension-082
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-17
    en:
      stem: What is implied by ‘On another morning they might have changed places’?
      options:
        - Chance decides outcomes near the cut-off
        - Examiners are careless in totalling marks
        - Morning sessions are harder than later ones
        - Most toppers would fail a second attempt
      solution: The gap between the two is smaller than the test’s error. The claim concerns those at the margin, not the toppers.
  - id: english-comprehension-083
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-17
    en:
      stem: Why does the author mention the aristocrat?
      options:
        - To show that earned success can breed more conceit than birth
        - To argue that inherited office produced better administrators
        - To suggest that noble families still do best in examinations
        - To show that the privileged have always opposed fair contests
      solution: The aristocrat could suspect that he was lucky, whereas the examinee is tempted to think that he owes nothing to anyone.
  - id: english-comprehension-084
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-17
    en:
      stem: |-
        Which measures would the author support?
        I. Free study halls and coaching for poor candidates
        II. Selection through letters of recommendation
        III. More good careers that do not depend on one test
      options:
        - I and III only
        - I and II only
        - II and III only
        - III only
      solution: The author wants wider access to preparation and more routes to a decent life, but finds recommendations ‘more hospitable to privilege’.
  - id: english-comprehension-085
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-17
    en:
      stem: What does ‘wanting’ mean in ‘one is deemed able and the other wanting’?
      options:
        - Deficient
        - Ambitious
        - Impoverished
        - Envious
      solution: Set against ‘able’, ‘wanting’ means lacking the necessary quality, as in ‘tried and found wanting’.
  - id: english-comprehension-086
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-18
    en:
      stem: In which two ways does the storehouse metaphor mislead?
      options:
        - It implies that memories stay intact and that losing them is harmful
        - It implies that memories are private and that they can be stolen
        - It implies that memories are rebuilt and that they serve the future
        - It implies that memories are few and that they are hard to locate
      solution: The author answers that recall is reconstruction, not retrieval, and that forgetting is an instrument of thought.
  - id: english-comprehension-087
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-18
    en:
      stem: What are the ‘seams’ that are invisible to the person remembering?
      options:
        - The joins between real fragments and added details
        - The gaps between one day’s events and the next day’s
        - The differences between two witnesses’ accounts
        - The links between a friend’s face and a friend’s name
      solution: A memory is assembled from fragments and plausible filling, and the person cannot tell where one ends and the other begins.
  - id: english-comprehension-088
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-18
    en:
      stem: Which finding would most weaken the argument of the second paragraph on memory?
      options:
        - People who forget no detail are the best at generalising
        - People remember emotional events longer than dull ones
        - People recognise friends even in unfamiliar surroundings
        - People forget most of a lecture within a week of hearing it
      solution: The paragraph claims that general ideas depend on letting details go. Superior generalising by those who retain everything would contradict it.
  - id: english-comprehension-089
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-18
    en:
      stem: What would the author most likely advise a judge?
      options:
        - A witness can be honest and sure yet mistaken
        - A witness who changes a detail is probably lying
        - A well-rehearsed account is the most dependable
        - A vivid account needs no supporting evidence
      solution: The author warns against treating memory’s ordinary workings as dishonesty or its confidence as proof.
  - id: english-comprehension-090
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-18
    en:
      stem: How is the passage on memory organised?
      options:
        - It faults a common image on two counts and then explains both
        - It presents two rival theories and then declines to choose
        - It narrates a court case and then draws a general lesson
        - It lists the disorders of memory and then proposes cures
      solution: "Two objections to the storehouse image are followed by one explanation: memory exists to anticipate the future."
  - id: english-comprehension-091
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-19
    en:
      stem: What is meant by saying that firms ‘cancelled the policy and booked the premium as profit’?
      options:
        - Their gains came from taking on unrecorded risk
        - They falsified accounts to cheat their insurers
        - They charged higher prices for the same goods
        - Their savings were imaginary from the very start
      solution: Spare stock worked like insurance. Removing it saved real money but left the firms exposed in a way that the accounts did not show.
  - id: english-comprehension-092
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-19
    en:
      stem: Why is recklessness ‘safest when it is general’?
      options:
        - Widespread failure is likely to bring a state rescue
        - Disruptions are rarer when firms behave alike
        - Suppliers give discounts when all firms buy together
        - Customers cannot tell which firm was at fault
      solution: The passage says that if all firms fail together, the state will probably step in.
  - id: english-comprehension-093
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-19
    en:
      stem: |-
        Which reasons does the author give for firms keeping too little in reserve?
        I. Executives often leave before a crisis comes.
        II. Cautious firms lose business in normal years.
        III. Managers lack the intelligence to see the risk.
      options:
        - I and II only
        - I and III only
        - II and III only
        - I, II and III
      solution: Short tenures and being undercut are both cited. The author calls the managers intelligent and their choice rational for them.
  - id: english-comprehension-094
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-19
    en:
      stem: Which policy is most consistent with the last paragraph on resilience?
      options:
        - Requiring every insulin maker to hold reserve stock
        - Requiring every toy maker to keep a second supplier
        - Appealing to banks to raise their reserves voluntarily
        - Promising to rescue any retailer hit by a shortage
      solution: The author favours a rule binding all competitors where failure would spread, as in essential medicines, and doubts mere exhortation.
  - id: english-comprehension-095
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-19
    en:
      stem: What does ‘make a fetish of’ mean in the passage?
      options:
        - Value to an unreasonable degree
        - Treat with open contempt
        - Define in strictly technical terms
        - Put off until an emergency
      solution: The author warns that resilience too can be overvalued, since almost any waste can be defended in its name.
  - id: english-comprehension-096
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-20
    en:
      stem: Why did the restored temple seem to the villagers ‘close to a corpse’?
      options:
        - It was cut off from their tradition of renewing it
        - It had been rebuilt with stone of inferior quality
        - It had lost its carvings during the cleaning work
        - It was now to be used as a memorial to the dead
      solution: The experts kept the fabric but ‘interrupted the practice’ of repainting and adding that made it a living shrine.
  - id: english-comprehension-097
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-20
    en:
      stem: Which practice best reflects the view that a monument resembles a song?
      options:
        - Rebuilding a wooden shrine afresh in each generation
        - Sealing a painted cave to keep out all its visitors
        - Moving an old gateway into a climate-controlled hall
        - Numbering fallen stones to put each back in its place
      solution: On that view a thing survives by being performed again, so continuity of practice matters more than original material.
  - id: english-comprehension-098
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-20
    en:
      stem: Why does the author deny that the ‘document’ view is neutral?
      options:
        - It must favour one period over the others
        - It is usually promoted by foreign experts
        - It depends on records that may be forged
        - It costs more than most villages can afford
      solution: A much-altered building has no single original state, so restoring it to one century erases the rest.
  - id: english-comprehension-099
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-20
    en:
      stem: |-
        Which changes would the author’s ‘workable rule’ permit?
        I. Putting up a removable festival canopy
        II. Recutting worn carvings in a modern style
        III. Coating the carvings with permanent enamel
      options:
        - I only
        - I and II only
        - I and III only
        - II and III only
      solution: The rule permits whatever can later be undone. A canopy can be taken down, but recut stone cannot be restored and enamel destroys carvings.
  - id: english-comprehension-100
    topicId: english-passages
    level: advanced
    groupId: english-comprehension-set-20
    en:
      stem: Which assumption underlies the author’s final paragraph on the temple?
      options:
        - Future generations have a stake in the building
        - Experts understand worship better than villagers
        - A good compromise must please both of the parties
        - Present worshippers are the building’s sole owners
      solution: The rule rests on the claim of ‘generations yet unborn’ and on our not being the last custodians.
