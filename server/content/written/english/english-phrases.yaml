id: english-phrases
subjectId: english
title:
  en: Idioms and one-word substitution
  hi: अंग्रेज़ी मुहावरे एवं एक शब्द
topics:
  - id: idioms
    title:
      en: Idioms
      hi: अंग्रेज़ी मुहावरे
  - id: one-word-substitution
    title:
      en: One-word substitution
      hi: अनेक शब्दों के लिए एक शब्द
questions:
  - id: english-phrases-001
    topicId: idioms
    level: easy
    en:
      stem: Select the meaning of the idiom ‘a piece of cake’.
      options:
        - A very easy task
        - A share of the profit
        - A small reward
        - A pleasant surprise
      solution: Something that takes little effort is a piece of cake. ‘Child’s play’ means the same.
  - id: english-phrases-002
    topicId: idioms
    level: easy
    en:
      stem: Select the meaning of the idiom ‘once in a blue moon’.
      options:
        - Very rarely
        - Every month
        - Late at night
        - Without warning
      solution: A blue moon is an uncommon event, so the idiom describes something that hardly ever happens.
  - id: english-phrases-003
    topicId: idioms
    level: easy
    en:
      stem: Select the meaning of the idiom ‘under the weather’.
      options:
        - Slightly ill
        - Without shelter
        - Deep in debt
        - Very busy
      solution: A person who feels under the weather is mildly unwell, for example with a cold.
  - id: english-phrases-004
    topicId: idioms
    level: easy
    en:
      stem: Select the meaning of the idiom ‘spill the beans’.
      options:
        - Reveal a secret
        - Waste good food
        - Start a quarrel
        - Make a poor excuse
      solution: To spill the beans is to give away secret information. ‘Let the cat out of the bag’ is similar.
  - id: english-phrases-005
    topicId: idioms
    level: easy
    en:
      stem: Select the meaning of the idiom ‘crocodile tears’.
      options:
        - False sorrow
        - Sudden anger
        - Great happiness
        - Lasting pain
      solution: Crocodile tears are a show of grief that is not felt. The idiom comes from an old belief that crocodiles weep over their prey.
  - id: english-phrases-006
    topicId: idioms
    level: easy
    en:
      stem: Select the meaning of the idiom ‘in hot water’.
      options:
        - In trouble
        - In a hurry
        - In comfort
        - In high spirits
      solution: Someone in hot water faces trouble or punishment, usually for their own action.
  - id: english-phrases-007
    topicId: idioms
    level: easy
    en:
      stem: Select the meaning of the idiom ‘lend a hand’.
      options:
        - Give help
        - Offer a loan
        - Greet warmly
        - Cast a vote
      solution: To lend a hand is to help with a task. No money is involved.
  - id: english-phrases-008
    topicId: idioms
    level: easy
    en:
      stem: Select the meaning of the idiom ‘on cloud nine’.
      options:
        - Extremely happy
        - Completely lost
        - Far from home
        - Too proud to talk
      solution: A person on cloud nine is overjoyed. ‘Over the moon’ has the same meaning.
  - id: english-phrases-009
    topicId: idioms
    level: easy
    en:
      stem: Select the meaning of the idiom ‘cost an arm and a leg’.
      options:
        - Be very expensive
        - Cause a bad injury
        - Need hard labour
        - Be sold in parts
      solution: The idiom exaggerates a high price. Its opposite is ‘dirt cheap’.
  - id: english-phrases-010
    topicId: idioms
    level: easy
    en:
      stem: Select the meaning of the idiom ‘at the eleventh hour’.
      options:
        - At the last moment
        - Early in the morning
        - At a lucky time
        - After the deadline
      solution: Something done at the eleventh hour is done just before it would be too late.
  - id: english-phrases-011
    topicId: one-word-substitution
    level: easy
    en:
      stem: Select one word for ‘a child whose parents are dead’.
      options:
        - Orphan
        - Infant
        - Widower
        - Minor
      solution: An orphan has lost both parents, and a home for such children is an orphanage. A widower has lost his wife.
  - id: english-phrases-012
    topicId: one-word-substitution
    level: easy
    en:
      stem: Select one word for ‘unable to read or write’.
      options:
        - Illiterate
        - Illogical
        - Ineligible
        - Immature
      solution: ‘Illiterate’ is ‘literate’ with the negative prefix il-. ‘Ineligible’ means not qualified.
  - id: english-phrases-013
    topicId: one-word-substitution
    level: easy
    en:
      stem: Select one word for ‘the story of a person’s life written by that person’.
      options:
        - Autobiography
        - Bibliography
        - Autograph
        - Encyclopaedia
      solution: ‘Auto’ means self, ‘bio’ life and ‘graphy’ writing. A bibliography is a list of books.
  - id: english-phrases-014
    topicId: one-word-substitution
    level: easy
    en:
      stem: Select one word for ‘fit to be eaten’.
      options:
        - Edible
        - Audible
        - Visible
        - Portable
      solution: Edible things are safe to eat; the opposite is ‘inedible’. Audible things can be heard.
  - id: english-phrases-015
    topicId: one-word-substitution
    level: easy
    en:
      stem: Select one word for ‘a glass tank in which live fish are kept’.
      options:
        - Aquarium
        - Auditorium
        - Museum
        - Reservoir
      solution: ‘Aquarium’ comes from Latin ‘aqua’, water. A reservoir stores water for supply.
  - id: english-phrases-016
    topicId: one-word-substitution
    level: easy
    en:
      stem: Select one word for ‘happening once every year’.
      options:
        - Annual
        - Quarterly
        - Casual
        - Fortnightly
      solution: An annual event comes once a year. A quarterly one comes every three months.
  - id: english-phrases-017
    topicId: one-word-substitution
    level: easy
    en:
      stem: Select one word for ‘a person who sells flowers’.
      options:
        - Florist
        - Grocer
        - Chemist
        - Stationer
      solution: A florist sells and arranges flowers. The same root gives ‘floral’ and ‘flora’.
  - id: english-phrases-018
    topicId: one-word-substitution
    level: easy
    en:
      stem: Select one word for ‘a person who expects good things to happen’.
      options:
        - Optimist
        - Pessimist
        - Optician
        - Realist
      solution: An optimist looks at the bright side, while a pessimist expects the worst.
  - id: english-phrases-019
    topicId: one-word-substitution
    level: easy
    en:
      stem: Select one word for ‘an animal that feeds only on plants’.
      options:
        - Herbivore
        - Carnivore
        - Omnivore
        - Scavenger
      solution: The ending -vore means eater. A carnivore eats flesh, and an omnivore eats both flesh and plants.
  - id: english-phrases-020
    topicId: one-word-substitution
    level: easy
    en:
      stem: Select one word for ‘a person who travels to a holy place’.
      options:
        - Pilgrim
        - Refugee
        - Merchant
        - Hermit
      solution: A pilgrim makes a religious journey, called a pilgrimage. A hermit lives alone, away from society.
  - id: english-phrases-021
    topicId: idioms
    level: medium
    en:
      stem: Select the meaning of the idiom ‘a white elephant’.
      options:
        - A costly but useless possession
        - A rare and very valuable gift
        - A powerful but gentle person
        - A problem that nobody mentions
      solution: A white elephant costs much to keep and gives little in return. The unmentioned problem is ‘the elephant in the room’.
  - id: english-phrases-022
    topicId: idioms
    level: medium
    en:
      stem: Select the meaning of the idiom ‘bury the hatchet’.
      options:
        - Make peace
        - Hide evidence
        - Give up work
        - Plan revenge
      solution: A hatchet is a small axe; to bury it is to put weapons away and end a quarrel.
  - id: english-phrases-023
    topicId: idioms
    level: medium
    en:
      stem: Select the meaning of the idiom ‘burn the midnight oil’.
      options:
        - Work late into the night
        - Use up one’s last savings
        - Celebrate until morning
        - Keep watch against thieves
      solution: The idiom recalls studying by an oil lamp long after others have gone to bed.
  - id: english-phrases-024
    topicId: idioms
    level: medium
    en:
      stem: Select the meaning of the idiom ‘sit on the fence’.
      options:
        - Avoid taking sides
        - Guard one’s property
        - Block someone’s way
        - Take a needless risk
      solution: A person on the fence is in neither field, and so has not committed to either side of a dispute.
  - id: english-phrases-025
    topicId: idioms
    level: medium
    en:
      stem: Select the meaning of the idiom ‘get cold feet’.
      options:
        - Lose one’s nerve
        - Become unfriendly
        - Fall seriously ill
        - Wait for too long
      solution: To get cold feet is to become afraid of doing something you had planned to do.
  - id: english-phrases-026
    topicId: idioms
    level: medium
    en:
      stem: Select the meaning of the idiom ‘a bolt from the blue’.
      options:
        - A sudden shock
        - A narrow escape
        - A strong defence
        - A long-awaited gift
      solution: The image is of lightning from a clear sky, so the idiom means a wholly unexpected event.
  - id: english-phrases-027
    topicId: idioms
    level: medium
    en:
      stem: Select the meaning of the idiom ‘face the music’.
      options:
        - Accept the consequences
        - Perform before a crowd
        - Receive a grand welcome
        - Ignore unwanted advice
      solution: To face the music is to accept criticism or punishment for what you have done.
  - id: english-phrases-028
    topicId: idioms
    level: medium
    en:
      stem: Select the meaning of the idiom ‘a wild goose chase’.
      options:
        - A hopeless search
        - A thrilling contest
        - A noisy argument
        - A hurried departure
      solution: It is a pursuit that wastes time because the thing sought cannot be found.
  - id: english-phrases-029
    topicId: idioms
    level: medium
    en:
      stem: Select the meaning of the idiom ‘by the skin of one’s teeth’.
      options:
        - Only just
        - With great anger
        - By dishonest means
        - Quite easily
      solution: The idiom marks a very narrow margin, as in ‘he caught the train by the skin of his teeth’.
  - id: english-phrases-030
    topicId: idioms
    level: medium
    en:
      stem: Select the meaning of the idiom ‘throw in the towel’.
      options:
        - Admit defeat
        - Issue a challenge
        - Lose one’s temper
        - Reserve a seat
      solution: In boxing, a towel thrown into the ring signals that the fighter gives up. To challenge is to ‘throw down the gauntlet’.
  - id: english-phrases-031
    topicId: one-word-substitution
    level: medium
    en:
      stem: Select one word for ‘able to use both hands equally well’.
      options:
        - Ambidextrous
        - Ambivalent
        - Amphibious
        - Multilateral
      solution: ‘Ambi’ means both and ‘dexter’ means right-handed. ‘Ambivalent’ means having mixed feelings.
  - id: english-phrases-032
    topicId: one-word-substitution
    level: medium
    en:
      stem: Select one word for ‘awarded or published after a person’s death’.
      options:
        - Posthumous
        - Postponed
        - Anonymous
        - Retrospective
      solution: A posthumous award honours someone who has died. An anonymous work has no named author.
  - id: english-phrases-033
    topicId: one-word-substitution
    level: medium
    en:
      stem: Select one word for ‘a remedy for all diseases’.
      options:
        - Panacea
        - Antidote
        - Placebo
        - Antiseptic
      solution: ‘Pan’ means all, so a panacea is a cure-all. An antidote acts against a particular poison.
  - id: english-phrases-034
    topicId: one-word-substitution
    level: medium
    en:
      stem: Select one word for ‘a place where bees are kept’.
      options:
        - Apiary
        - Aviary
        - Kennel
        - Granary
      solution: ‘Apiary’ comes from Latin ‘apis’, bee. An aviary, from ‘avis’, houses birds.
  - id: english-phrases-035
    topicId: one-word-substitution
    level: medium
    en:
      stem: Select one word for ‘certain to happen and impossible to avoid’.
      options:
        - Inevitable
        - Invincible
        - Incredible
        - Inaccessible
      solution: What is inevitable cannot be prevented. What is invincible cannot be defeated.
  - id: english-phrases-036
    topicId: one-word-substitution
    level: medium
    en:
      stem: Select one word for ‘a person who knows many languages’.
      options:
        - Polyglot
        - Orator
        - Polygamist
        - Cosmopolitan
      solution: ‘Poly’ means many and ‘glot’ means tongue. An orator is a skilled public speaker.
  - id: english-phrases-037
    topicId: one-word-substitution
    level: medium
    en:
      stem: Select one word for ‘words inscribed on a tomb in memory of the dead’.
      options:
        - Epitaph
        - Epilogue
        - Epithet
        - Epigram
      solution: An epitaph is a memorial inscription. An epilogue closes a book or play, and an epigram is a short witty saying.
  - id: english-phrases-038
    topicId: one-word-substitution
    level: medium
    en:
      stem: Select one word for ‘favouring relatives when giving jobs’.
      options:
        - Nepotism
        - Despotism
        - Patriotism
        - Plagiarism
      solution: ‘Nepotism’ comes from a word for nephew. Despotism is cruel, absolute rule.
  - id: english-phrases-039
    topicId: one-word-substitution
    level: medium
    en:
      stem: Select one word for ‘a person who draws maps’.
      options:
        - Cartographer
        - Calligrapher
        - Choreographer
        - Lexicographer
      solution: Cartography is map-making. A calligrapher does decorative writing, and a lexicographer compiles dictionaries.
  - id: english-phrases-040
    topicId: one-word-substitution
    level: medium
    en:
      stem: Select one word for ‘agreed to by everyone concerned’.
      options:
        - Unanimous
        - Unilateral
        - Autonomous
        - Magnanimous
      solution: ‘Unanimous’ literally means of one mind. A unilateral decision is taken by one side alone.
  - id: english-phrases-041
    topicId: idioms
    level: hard
    en:
      stem: Select the meaning of the idiom ‘Hobson’s choice’.
      options:
        - No real alternative
        - A choice made by lot
        - The best of many offers
        - A decision left to others
      solution: Hobson’s choice is to take what is offered or nothing. Hobson, a stable keeper, let customers hire only the horse nearest the door.
  - id: english-phrases-042
    topicId: idioms
    level: hard
    en:
      stem: Select the meaning of the idiom ‘cross the Rubicon’.
      options:
        - Take an irreversible step
        - Betray a trusted companion
        - Solve a difficult puzzle
        - Escape from one’s enemies
      solution: When Caesar led his army across the river Rubicon, war became certain. The idiom marks a point of no return.
  - id: english-phrases-043
    topicId: idioms
    level: hard
    en:
      stem: Select the meaning of the idiom ‘a flash in the pan’.
      options:
        - A success that does not last
        - An idea that comes suddenly
        - A quarrel within the family
        - A warning of coming danger
      solution: In old guns the powder could flash without firing a shot. The idiom describes a bright start that is never repeated.
  - id: english-phrases-044
    topicId: idioms
    level: hard
    en:
      stem: Select the meaning of the idiom ‘beyond the pale’.
      options:
        - Outside acceptable limits
        - Past any hope of recovery
        - Too hard to understand
        - Far better than expected
      solution: A pale was a boundary fence. Conduct beyond the pale lies outside the standards of decency.
  - id: english-phrases-045
    topicId: idioms
    level: hard
    en:
      stem: Select the meaning of the idiom ‘feather one’s nest’.
      options:
        - Enrich oneself unfairly
        - Decorate one’s new house
        - Prepare to raise a family
        - Boast of one’s honours
      solution: To feather one’s nest is to use a position of trust for private gain. An honour is ‘a feather in one’s cap’.
  - id: english-phrases-046
    topicId: idioms
    level: hard
    en:
      stem: Select the meaning of the idiom ‘a red herring’.
      options:
        - A misleading clue
        - An obvious danger
        - An unwelcome guest
        - A rare opportunity
      solution: A red herring draws attention away from the real matter. A danger sign is ‘a red flag’.
  - id: english-phrases-047
    topicId: idioms
    level: hard
    en:
      stem: Select the meaning of the idiom ‘take up the cudgels for someone’.
      options:
        - Defend them strongly
        - Take over their debts
        - Do their daily work
        - Arrange their punishment
      solution: A cudgel is a short, thick stick. To take up the cudgels is to argue vigorously on someone’s behalf.
  - id: english-phrases-048
    topicId: idioms
    level: hard
    en:
      stem: Select the meaning of the idiom ‘at a loose end’.
      options:
        - With nothing to do
        - Close to a breakdown
        - Short of ready money
        - Free from all blame
      solution: A person at a loose end is unoccupied and a little bored. ‘Loose ends’ are unfinished details.
  - id: english-phrases-049
    topicId: idioms
    level: hard
    en:
      stem: Select the meaning of the idiom ‘gild the lily’.
      options:
        - Adorn what is already beautiful
        - Flatter someone who is powerful
        - Make a profit from a small thing
        - Praise someone who has just died
      solution: To gild is to cover with gold. Doing so to a lily is a needless attempt to improve it.
  - id: english-phrases-050
    topicId: idioms
    level: hard
    en:
      stem: Select the meaning of the idiom ‘have feet of clay’.
      options:
        - Have a hidden weakness
        - Be slow to take action
        - Come from a poor family
        - Stay firm in one’s views
      solution: The idiom is used of an admired person who proves to have a flaw, like a splendid statue on a fragile base.
  - id: english-phrases-051
    topicId: one-word-substitution
    level: hard
    en:
      stem: Select one word for ‘a paid post that involves little or no work’.
      options:
        - Sinecure
        - Cynosure
        - Stipend
        - Honorarium
      solution: ‘Sinecure’ comes from Latin for ‘without care’. A cynosure is a centre of attention, and an honorarium is a payment.
  - id: english-phrases-052
    topicId: one-word-substitution
    level: hard
    en:
      stem: Select one word for ‘government by the wealthy’.
      options:
        - Plutocracy
        - Theocracy
        - Meritocracy
        - Gerontocracy
      solution: Greek ‘ploutos’ means wealth. Theocracy is rule by priests and gerontocracy rule by the old.
  - id: english-phrases-053
    topicId: one-word-substitution
    level: hard
    en:
      stem: Select one word for ‘a person who attacks cherished beliefs or institutions’.
      options:
        - Iconoclast
        - Philistine
        - Sycophant
        - Misanthrope
      solution: An iconoclast was originally a breaker of images. A philistine is indifferent to art, and a misanthrope dislikes people.
  - id: english-phrases-054
    topicId: one-word-substitution
    level: hard
    en:
      stem: Select one word for ‘something placed in a period of history to which it does not belong’.
      options:
        - Anachronism
        - Anarchism
        - Aphorism
        - Antagonism
      solution: The root ‘chron’ means time. A wristwatch in a film about Ashoka would be an anachronism.
  - id: english-phrases-055
    topicId: one-word-substitution
    level: hard
    en:
      stem: Select one word for ‘a mild expression used in place of a harsh one’.
      options:
        - Euphemism
        - Hyperbole
        - Neologism
        - Colloquialism
      solution: ‘Passed away’ is a euphemism for ‘died’. Hyperbole is exaggeration, and a neologism is a new word.
  - id: english-phrases-056
    topicId: one-word-substitution
    level: hard
    en:
      stem: Select one word for ‘the study of the origin of words’.
      options:
        - Etymology
        - Entomology
        - Ethnology
        - Epistemology
      solution: Etymology traces the history of words. The similar-sounding entomology is the study of insects.
  - id: english-phrases-057
    topicId: one-word-substitution
    level: hard
    en:
      stem: Select one word for ‘the offence of lying under oath’.
      options:
        - Perjury
        - Forgery
        - Slander
        - Sedition
      solution: A witness who knowingly gives false evidence commits perjury. Forgery is making a false document.
  - id: english-phrases-058
    topicId: one-word-substitution
    level: hard
    en:
      stem: Select one word for ‘a person who studies or collects coins’.
      options:
        - Numismatist
        - Philatelist
        - Numerologist
        - Bibliophile
      solution: Numismatics is the study of coins and medals. A philatelist collects stamps.
  - id: english-phrases-059
    topicId: one-word-substitution
    level: hard
    en:
      stem: Select one word for ‘the chance discovery of something pleasant or valuable’.
      options:
        - Serendipity
        - Clairvoyance
        - Equanimity
        - Propensity
      solution: Serendipity is finding something good without looking for it. Equanimity is calmness of mind.
  - id: english-phrases-060
    topicId: one-word-substitution
    level: hard
    en:
      stem: Select one word for ‘to give up a throne formally’.
      options:
        - Abdicate
        - Abrogate
        - Usurp
        - Arrogate
      solution: A monarch abdicates, whereas a law or treaty is abrogated. To usurp is to seize power wrongfully.
  - id: english-phrases-061
    topicId: idioms
    level: advanced
    en:
      stem: |-
        Select the idiom that best fills the blank.
        The firm won the lawsuit, but the legal fees ruined it; it was ____.
      options:
        - a Pyrrhic victory
        - a Parthian shot
        - a Trojan horse
        - a Herculean labour
      solution: A Pyrrhic victory costs the winner so much that it is as bad as defeat. A Parthian shot is a cutting remark made while leaving.
  - id: english-phrases-062
    topicId: idioms
    level: advanced
    en:
      stem: |-
        Select the idiom that best fills the blank.
        The manager was ____ when the strict rule he had framed to trap a rival led to his own dismissal.
      options:
        - hoist with his own petard
        - left to his own devices
        - paddling his own canoe
        - blowing his own trumpet
      solution: To be hoist with one’s own petard is to be harmed by one’s own plot. A petard was a small bomb.
  - id: english-phrases-063
    topicId: idioms
    level: advanced
    en:
      stem: |-
        Select the idiom that best fills the blank.
        By assuring both the union and the owners of his secret support, he tried to ____.
      options:
        - run with the hare and hunt with the hounds
        - lock the stable after the horse has bolted
        - throw the baby out with the bathwater
        - make a mountain out of a molehill
      solution: The hare and the hounds are on opposite sides of a hunt, so the idiom means trying to keep in favour with both parties to a dispute.
  - id: english-phrases-064
    topicId: idioms
    level: advanced
    en:
      stem: Select the idiom that is wrongly paired with its meaning.
      options:
        - Cut no ice – cause no harm
        - Eat humble pie – admit an error
        - Smell a rat – suspect a trick
        - Split hairs – argue over trifles
      solution: ‘Cut no ice’ means to have no influence or fail to convince. The other three meanings are correct.
  - id: english-phrases-065
    topicId: idioms
    level: advanced
    en:
      stem: |-
        Select the idiom that best fills the blank.
        Asked about her colleague’s novel, she ____, saying only that it was neatly printed.
      options:
        - damned it with faint praise
        - praised it to the very skies
        - took it with a pinch of salt
        - gave it a new lease of life
      solution: To damn with faint praise is to offer so weak a compliment that it amounts to criticism.
  - id: english-phrases-066
    topicId: idioms
    level: advanced
    en:
      stem: |-
        In which sentences is the idiom used correctly?
        I. The two never agree; they see eye to eye on everything.
        II. She stole my thunder by announcing my idea first.
        III. We are back to square one now that the permit is cancelled.
      options:
        - II and III only
        - I and II only
        - I and III only
        - I, II and III
      solution: To steal someone’s thunder is to take the attention due to them, and ‘back to square one’ means starting again. ‘See eye to eye’ means agree, so I contradicts itself.
  - id: english-phrases-067
    topicId: idioms
    level: advanced
    en:
      stem: Select the idiom closest in meaning to ‘between Scylla and Charybdis’.
      options:
        - On the horns of a dilemma
        - In the lap of the gods
        - At the end of one’s tether
        - On the crest of a wave
      solution: Scylla and Charybdis were twin dangers to sailors in Greek myth. Both idioms describe a choice between two evils.
  - id: english-phrases-068
    topicId: idioms
    level: advanced
    en:
      stem: |-
        Select the idiom that best fills the blank.
        The threat of closure has hung over the mill for years like ____.
      options:
        - the sword of Damocles
        - the heel of Achilles
        - the touch of Midas
        - the apple of discord
      solution: Damocles sat under a sword hung by a single hair, so the phrase means an ever-present threat. The apple of discord is a cause of dispute.
  - id: english-phrases-069
    topicId: idioms
    level: advanced
    en:
      stem: Select the idiom opposite in meaning to ‘hide one’s light under a bushel’.
      options:
        - Blow one’s own trumpet
        - Keep one’s own counsel
        - Burn one’s own fingers
        - Put one’s house in order
      solution: To hide one’s light under a bushel is to keep quiet about one’s talents; to blow one’s own trumpet is to boast of them.
  - id: english-phrases-070
    topicId: idioms
    level: advanced
    en:
      stem: |-
        Select the idiom that best fills the blank.
        His campaign against a tax that does not even exist shows that he is ____.
      options:
        - tilting at windmills
        - resting on his laurels
        - keeping his powder dry
        - bearding the lion
      solution: To tilt at windmills is to fight imaginary enemies, as Don Quixote did. To rest on one’s laurels is to rely on past success.
  - id: english-phrases-071
    topicId: one-word-substitution
    level: advanced
    en:
      stem: |-
        Select one word for the quoted part.
        The argument was ‘convincing on the surface but actually false’.
      options:
        - specious
        - spacious
        - cogent
        - sententious
      solution: A specious argument only appears sound. A cogent one really is convincing, and ‘sententious’ means given to moralising.
  - id: english-phrases-072
    topicId: one-word-substitution
    level: advanced
    en:
      stem: |-
        Select one word for the quoted part.
        She got a thrill ‘experienced in imagination through another’s actions’ from her son’s travels.
      options:
        - vicarious
        - precarious
        - gregarious
        - multifarious
      solution: A vicarious pleasure is felt at second hand. ‘Precarious’ means insecure and ‘gregarious’ sociable.
  - id: english-phrases-073
    topicId: one-word-substitution
    level: advanced
    en:
      stem: Select the word that is wrongly paired with its meaning.
      options:
        - Uxoricide – killing of one’s sister
        - Regicide – killing of a king
        - Fratricide – killing of one’s brother
        - Matricide – killing of one’s mother
      solution: Uxoricide is the killing of one’s wife, from Latin ‘uxor’. The killing of a sister is sororicide.
  - id: english-phrases-074
    topicId: one-word-substitution
    level: advanced
    en:
      stem: Select the words that mean, in order, ‘open to bribery’ and ‘minor enough to be forgiven’.
      options:
        - venal, venial
        - venial, venal
        - vernal, venal
        - venial, vernal
      solution: A venal official can be bought, while a venial fault can be pardoned. ‘Vernal’ means relating to spring.
  - id: english-phrases-075
    topicId: one-word-substitution
    level: advanced
    en:
      stem: |-
        Select one word for the quoted part.
        Nobles competed for power during the ‘interval between two reigns’.
      options:
        - interregnum
        - intermission
        - interdiction
        - interpolation
      solution: ‘Inter’ means between and ‘regnum’ means reign. An intermission is a break in a performance.
  - id: english-phrases-076
    topicId: one-word-substitution
    level: advanced
    en:
      stem: |-
        Select one word for the quoted part.
        The museum displays a ‘manuscript on which later writing has replaced erased text’.
      options:
        - palimpsest
        - palindrome
        - facsimile
        - compendium
      solution: A palimpsest is a reused writing surface that keeps traces of the older text. A palindrome reads the same backwards.
  - id: english-phrases-077
    topicId: one-word-substitution
    level: advanced
    en:
      stem: |-
        Which pairs give the right word for the description?
        I. One who walks while asleep – somnambulist
        II. One who abandons a faith – apostate
        III. One who is always anxious about being ill – hypochondriac
      options:
        - I, II and III
        - I and II only
        - II and III only
        - I and III only
      solution: All three are right. Do not confuse an apostate, who abandons a faith, with an apostle, who spreads it.
  - id: english-phrases-078
    topicId: one-word-substitution
    level: advanced
    en:
      stem: |-
        Select one word for the quoted part.
        The spokesman continued to ‘use ambiguous language in order to avoid the truth’.
      options:
        - equivocate
        - procrastinate
        - pontificate
        - expostulate
      solution: To equivocate is to speak with deliberate ambiguity. To pontificate is to speak pompously, and to expostulate is to protest.
  - id: english-phrases-079
    topicId: one-word-substitution
    level: advanced
    en:
      stem: |-
        Select one word for the quoted part.
        The tale of the king’s ring is ‘widely repeated but of doubtful authenticity’.
      options:
        - apocryphal
        - apocalyptic
        - allegorical
        - canonical
      solution: An apocryphal story is well known but probably untrue. A canonical text is accepted as genuine.
  - id: english-phrases-080
    topicId: one-word-substitution
    level: advanced
    en:
      stem: |-
        Select one word for the quoted part.
        Writing ‘the pineapple of success’ is ‘the comic misuse of a word in place of a similar-sounding one’.
      options:
        - malapropism
        - spoonerism
        - tautology
        - onomatopoeia
      solution: Putting ‘pineapple’ for ‘pinnacle’ is a malapropism. A spoonerism swaps the opening sounds of two words.
  - id: english-phrases-081
    topicId: idioms
    level: easy
    reserved: true
    en:
      stem: Select the meaning of the idiom ‘all ears’.
      options:
        - Listening eagerly
        - Spreading rumours
        - Hard of hearing
        - Easily frightened
      solution: A person who is all ears is giving full attention to what is being said.
  - id: english-phrases-082
    topicId: one-word-substitution
    level: medium
    reserved: true
    en:
      stem: Select one word for ‘a place where weapons are stored’.
      options:
        - Arsenal
        - Archive
        - Hangar
        - Dormitory
      solution: An arsenal holds arms and ammunition. An archive holds records and a hangar aircraft.
  - id: english-phrases-083
    topicId: idioms
    level: medium
    reserved: true
    en:
      stem: Select the meaning of the idiom ‘nip in the bud’.
      options:
        - Stop at an early stage
        - Take more than one’s share
        - Nurture with great care
        - Criticise in private
      solution: A bud pinched off never flowers, so the idiom means ending a problem before it grows.
  - id: english-phrases-084
    topicId: one-word-substitution
    level: hard
    reserved: true
    en:
      stem: Select one word for ‘a person who holds that the existence of God cannot be known’.
      options:
        - Agnostic
        - Atheist
        - Ascetic
        - Pantheist
      solution: ‘Agnostic’ literally means not knowing. An atheist does not believe that God exists.
