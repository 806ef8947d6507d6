id: english-grammar
subjectId: english
title:
  en: Grammar
  hi: अंग्रेज़ी व्याकरण
topics:
  - id: error-spotting
    title:
      en: Error spotting
      hi: त्रुटि पहचानना
  - id: sentence-improvement
    title:
      en: Sentence improvement
      hi: वाक्य सुधार
questions:
  - id: english-grammar-001
    topicId: error-spotting
    level: easy
    key: B
    en:
      stem: |-
        Select the part with an error, if any.
        My younger brother / go to school / by bus every day.
      options:
        - My younger brother
        - go to school
        - by bus every day
        - No error
      solution: "A singular third-person subject takes a verb in -s or -es in the simple present: ‘goes to school’."
  - id: english-grammar-002
    topicId: error-spotting
    level: easy
    key: A
    en:
      stem: |-
        Select the part with an error, if any.
        A honest driver / returned my bag / the next morning.
      options:
        - A honest driver
        - returned my bag
        - the next morning
        - No error
      solution: The h of ‘honest’ is silent, so the word begins with a vowel sound and takes ‘an’.
  - id: english-grammar-003
    topicId: error-spotting
    level: easy
    key: C
    en:
      stem: |-
        Select the part with an error, if any.
        The dentist / pulled out / two of my tooths.
      options:
        - The dentist
        - pulled out
        - two of my tooths
        - No error
      solution: The plural of ‘tooth’ is ‘teeth’. ‘Foot’ and ‘goose’ change their vowels in the same way.
  - id: english-grammar-004
    topicId: error-spotting
    level: easy
    key: D
    en:
      stem: |-
        Select the part with an error, if any.
        The children / were playing / in the park.
      options:
        - The children
        - were playing
        - in the park
        - No error
      solution: ‘Children’ is plural, so ‘were playing’ agrees with it. The sentence is correct.
  - id: english-grammar-005
    topicId: error-spotting
    level: easy
    key: B
    en:
      stem: |-
        Select the part with an error, if any.
        Last night Meena / did not ate / her dinner.
      options:
        - Last night Meena
        - did not ate
        - her dinner
        - No error
      solution: "‘Did’ already shows the past tense, so the main verb keeps its base form: ‘did not eat’."
  - id: english-grammar-006
    topicId: error-spotting
    level: easy
    key: A
    en:
      stem: |-
        Select the part with an error, if any.
        Him and his sister / live near / the railway station.
      options:
        - Him and his sister
        - live near
        - the railway station
        - No error
      solution: "A pronoun in the subject must be in the subject form: ‘He and his sister’."
  - id: english-grammar-007
    topicId: error-spotting
    level: easy
    key: C
    en:
      stem: |-
        Select the part with an error, if any.
        The new road / to our village is / more wider than the old one.
      options:
        - The new road
        - to our village is
        - more wider than the old one
        - No error
      solution: ‘Wider’ is already a comparative, so ‘more’ must go. Never use ‘more’ together with -er.
  - id: english-grammar-008
    topicId: error-spotting
    level: easy
    key: D
    en:
      stem: |-
        Select the part with an error, if any.
        She bought / an umbrella / from the market.
      options:
        - She bought
        - an umbrella
        - from the market
        - No error
      solution: ‘Bought’ is the past tense of ‘buy’, and ‘umbrella’ takes ‘an’ because it starts with a vowel sound.
  - id: english-grammar-009
    topicId: error-spotting
    level: easy
    key: A
    en:
      stem: |-
        Select the part with an error, if any.
        This mangoes / are sweet / and juicy.
      options:
        - This mangoes
        - are sweet
        - and juicy
        - No error
      solution: A plural noun takes ‘these’ or ‘those’. ‘This’ goes with a singular noun.
  - id: english-grammar-010
    topicId: error-spotting
    level: easy
    key: C
    en:
      stem: |-
        Select the part with an error, if any.
        Our examination / will begin / in Monday.
      options:
        - Our examination
        - will begin
        - in Monday
        - No error
      solution: "Days take ‘on’: ‘on Monday’. Months and years take ‘in’, and clock times take ‘at’."
  - id: english-grammar-011
    topicId: sentence-improvement
    level: easy
    en:
      stem: |-
        Select the best replacement for the quoted part.
        Ravi can ‘swims’ across the river.
      options:
        - swim
        - swam
        - swimming
        - to swim
      solution: A modal such as ‘can’ is followed by the base form of the verb, without ‘to’ or -s.
  - id: english-grammar-012
    topicId: sentence-improvement
    level: easy
    en:
      stem: |-
        Select the best replacement for the quoted part.
        We ‘visit’ the Taj Mahal last winter.
      options:
        - visited
        - will visit
        - are visiting
        - have visited
      solution: ‘Last winter’ is a finished past time, so the verb must be in the simple past.
  - id: english-grammar-013
    topicId: sentence-improvement
    level: easy
    en:
      stem: |-
        Select the best replacement for the quoted part.
        My little cousin is afraid ‘from’ dogs.
      options:
        - of
        - with
        - by
        - at
      solution: ‘Afraid’ takes the preposition ‘of’, as do ‘fond’ and ‘proud’.
  - id: english-grammar-014
    topicId: sentence-improvement
    level: easy
    en:
      stem: |-
        Select the best replacement for the quoted part.
        Asha is the ‘tall’ of all the girls in her class.
      options:
        - tallest
        - taller
        - most tall
        - more taller
      solution: Comparing one person with a whole group needs the superlative. Short adjectives form it with -est.
  - id: english-grammar-015
    topicId: sentence-improvement
    level: easy
    en:
      stem: |-
        Select the best replacement for the quoted part.
        How ‘many’ sugar do you take in your tea?
      options:
        - much
        - more
        - few
        - most
      solution: Sugar is uncountable, so the question is ‘how much’. ‘How many’ goes with countable plurals.
  - id: english-grammar-016
    topicId: sentence-improvement
    level: easy
    en:
      stem: |-
        Select the best replacement for the quoted part.
        The choir sang very ‘beautiful’ at the function.
      options:
        - beautifully
        - beauty
        - more beautiful
        - beautify
      solution: The word describes the verb ‘sang’, so it must be an adverb in -ly.
  - id: english-grammar-017
    topicId: sentence-improvement
    level: easy
    en:
      stem: |-
        Select the best replacement for the quoted part.
        I have already ‘wrote’ the letter.
      options:
        - written
        - write
        - writing
        - been written
      solution: ‘Have’ is followed by the past participle. The three forms are write, wrote, written.
  - id: english-grammar-018
    topicId: sentence-improvement
    level: easy
    en:
      stem: |-
        Select the best replacement for the quoted part.
        This is the woman ‘which’ teaches us science.
      options:
        - who
        - whom
        - whose
        - what
      solution: ‘Who’ refers to a person and acts as the subject of ‘teaches’. ‘Which’ is used for things.
  - id: english-grammar-019
    topicId: sentence-improvement
    level: easy
    en:
      stem: |-
        Select the best replacement for the quoted part.
        Listen! The baby ‘cry’ in the next room.
      options:
        - is crying
        - are crying
        - have cried
        - is cried
      solution: ‘Listen!’ points to an action going on now, which takes the present continuous. ‘Baby’ is singular.
  - id: english-grammar-020
    topicId: sentence-improvement
    level: easy
    en:
      stem: |-
        Select the best replacement for the quoted part.
        That blue bag is ‘my’.
      options:
        - mine
        - mine’s
        - myself
        - of me
      solution: ‘My’ needs a noun after it. Standing alone, the possessive is ‘mine’, with no apostrophe.
  - id: english-grammar-021
    topicId: error-spotting
    level: medium
    key: B
    en:
      stem: |-
        Select the part with an error, if any.
        Each of the players / have been given / a new kit.
      options:
        - Each of the players
        - have been given
        - a new kit
        - No error
      solution: The subject is ‘each’, which is singular, so the verb must be ‘has been given’.
  - id: english-grammar-022
    topicId: error-spotting
    level: medium
    key: C
    en:
      stem: |-
        Select the part with an error, if any.
        My uncle has been / working in Kanpur / since eight years.
      options:
        - My uncle has been
        - working in Kanpur
        - since eight years
        - No error
      solution: A length of time takes ‘for’. ‘Since’ marks a starting point, as in ‘since March’.
  - id: english-grammar-023
    topicId: error-spotting
    level: medium
    key: A
    en:
      stem: |-
        Select the part with an error, if any.
        One of my friend / has been selected / for the state team.
      options:
        - One of my friend
        - has been selected
        - for the state team
        - No error
      solution: "‘One of’ is followed by a plural noun: ‘one of my friends’. The verb stays singular."
  - id: english-grammar-024
    topicId: error-spotting
    level: medium
    key: D
    en:
      stem: |-
        Select the part with an error, if any.
        The news of the floods / has worried / all our relatives.
      options:
        - The news of the floods
        - has worried
        - all our relatives
        - No error
      solution: ‘News’ ends in s but is uncountable and singular, so ‘has worried’ is correct.
  - id: english-grammar-025
    topicId: error-spotting
    level: medium
    key: B
    en:
      stem: |-
        Select the part with an error, if any.
        The members of the panel / discussed about the plan / for two hours.
      options:
        - The members of the panel
        - discussed about the plan
        - for two hours
        - No error
      solution: "‘Discuss’ takes a direct object with no preposition. Only the noun takes one: ‘a discussion about the plan’."
  - id: english-grammar-026
    topicId: error-spotting
    level: medium
    key: C
    en:
      stem: |-
        Select the part with an error, if any.
        The clerk at the counter / politely gave us / some useful informations.
      options:
        - The clerk at the counter
        - politely gave us
        - some useful informations
        - No error
      solution: ‘Information’ is uncountable and has no plural, like ‘furniture’ and ‘luggage’.
  - id: english-grammar-027
    topicId: error-spotting
    level: medium
    key: A
    en:
      stem: |-
        Select the part with an error, if any.
        If it will rain tomorrow, / the organisers will / postpone the match.
      options:
        - If it will rain tomorrow
        - the organisers will
        - postpone the match
        - No error
      solution: "An if-clause about a future possibility takes the simple present: ‘If it rains tomorrow’."
  - id: english-grammar-028
    topicId: error-spotting
    level: medium
    key: D
    en:
      stem: |-
        Select the part with an error, if any.
        Her elder sister / studies at a university / in Pune.
      options:
        - Her elder sister
        - studies at a university
        - in Pune
        - No error
      solution: ‘University’ begins with the consonant sound ‘y’, so ‘a’ is right. ‘Elder’ is correctly used of a family member.
  - id: english-grammar-029
    topicId: error-spotting
    level: medium
    key: B
    en:
      stem: |-
        Select the part with an error, if any.
        In this department Mr Rao / is senior than / all the other officers.
      options:
        - In this department Mr Rao
        - is senior than
        - all the other officers
        - No error
      solution: ‘Senior’, ‘junior’, ‘superior’ and ‘inferior’ take ‘to’, not ‘than’.
  - id: english-grammar-030
    topicId: error-spotting
    level: medium
    key: D
    en:
      stem: |-
        Select the part with an error, if any.
        The train had left / before we reached / the platform.
      options:
        - The train had left
        - before we reached
        - the platform
        - No error
      solution: The earlier of two past actions is rightly in the past perfect. ‘Reach’ needs no preposition.
  - id: english-grammar-031
    topicId: sentence-improvement
    level: medium
    en:
      stem: |-
        Select the best replacement for the quoted part.
        You have locked the door, ‘isn’t it’?
      options:
        - haven’t you
        - hasn’t it
        - don’t you
        - aren’t you
      solution: A question tag repeats the auxiliary and the subject, and is negative after a positive statement.
  - id: english-grammar-032
    topicId: sentence-improvement
    level: medium
    en:
      stem: |-
        Select the best replacement for the quoted part.
        My grandfather prefers tea ‘than’ coffee.
      options:
        - to
        - from
        - more than
        - against
      solution: The pattern is ‘prefer one thing to another’. ‘Preferable’ also takes ‘to’.
  - id: english-grammar-033
    topicId: sentence-improvement
    level: medium
    en:
      stem: |-
        Select the best replacement for the quoted part.
        I look forward to ‘meet’ you next week.
      options:
        - meeting
        - have met
        - be meeting
        - being met
      solution: In ‘look forward to’, ‘to’ is a preposition, so it is followed by a noun or an -ing form.
  - id: english-grammar-034
    topicId: sentence-improvement
    level: medium
    en:
      stem: |-
        Select the best replacement for the quoted part.
        Could you tell me where ‘is the post office’?
      options:
        - the post office is
        - does the post office be
        - is it the post office
        - the post office being
      solution: An indirect question uses statement word order, with the subject before the verb.
  - id: english-grammar-035
    topicId: sentence-improvement
    level: medium
    en:
      stem: |-
        Select the best replacement for the quoted part.
        The coach made us ‘to run’ five laps.
      options:
        - run
        - ran
        - running
        - to running
      solution: In the active voice, ‘make’ and ‘let’ are followed by an object and an infinitive without ‘to’.
  - id: english-grammar-036
    topicId: sentence-improvement
    level: medium
    en:
      stem: |-
        Select the best replacement for the quoted part.
        Unless you ‘do not hurry’, you will miss the bus.
      options:
        - hurry
        - will hurry
        - will not hurry
        - had hurried
      solution: ‘Unless’ already means ‘if not’, so it needs no second negative. Its clause takes the simple present.
  - id: english-grammar-037
    topicId: sentence-improvement
    level: medium
    en:
      stem: |-
        Select the best replacement for the quoted part.
        The firefighters took an hour to ‘put off’ the blaze.
      options:
        - put out
        - put away
        - put up
        - put aside
      solution: To ‘put out’ a fire is to extinguish it. To ‘put off’ is to postpone.
  - id: english-grammar-038
    topicId: sentence-improvement
    level: medium
    en:
      stem: |-
        Select the best replacement for the quoted part.
        I ‘am knowing’ this family since my childhood.
      options:
        - have known
        - have been knowing
        - was knowing
        - am known
      solution: ‘Since’ calls for the present perfect. ‘Know’ describes a state and is not used in continuous tenses.
  - id: english-grammar-039
    topicId: sentence-improvement
    level: medium
    en:
      stem: |-
        Select the best replacement for the quoted part.
        The box was ‘very heavy that’ nobody could lift it.
      options:
        - so heavy that
        - too heavy that
        - such heavy that
        - as heavy as
      solution: "A result clause uses ‘so + adjective + that’. ‘Too’ pairs with an infinitive: ‘too heavy to lift’."
  - id: english-grammar-040
    topicId: sentence-improvement
    level: medium
    en:
      stem: |-
        Select the best replacement for the quoted part.
        ‘Despite of’ the heavy traffic, we arrived on time.
      options:
        - In spite of
        - In despite
        - Even though
        - In spite
      solution: Use either ‘in spite of’ or ‘despite’ alone. ‘Even though’ needs a full clause after it.
  - id: english-grammar-041
    topicId: error-spotting
    level: hard
    key: B
    en:
      stem: |-
        Select the part with an error, if any.
        The minister, along with his advisers, / were present at the site / when the bridge was opened.
      options:
        - The minister, along with his advisers
        - were present at the site
        - when the bridge was opened
        - No error
      solution: "A phrase with ‘along with’ does not make the subject plural. The verb agrees with ‘minister’: ‘was present’."
  - id: english-grammar-042
    topicId: error-spotting
    level: hard
    key: C
    en:
      stem: |-
        Select the part with an error, if any.
        No sooner had the referee / blown the final whistle / when the crowd ran on to the field.
      options:
        - No sooner had the referee
        - blown the final whistle
        - when the crowd ran on to the field
        - No error
      solution: ‘No sooner’ is a comparative and pairs with ‘than’. ‘When’ goes with ‘hardly’ and ‘scarcely’.
  - id: english-grammar-043
    topicId: error-spotting
    level: hard
    key: A
    en:
      stem: |-
        Select the part with an error, if any.
        Between you and I, / the new scheme is unlikely / to last beyond the winter.
      options:
        - Between you and I
        - the new scheme is unlikely
        - to last beyond the winter
        - No error
      solution: "Pronouns after a preposition take the object form: ‘between you and me’."
  - id: english-grammar-044
    topicId: error-spotting
    level: hard
    key: D
    en:
      stem: |-
        Select the part with an error, if any.
        Many a candidate / has lost marks / through careless reading.
      options:
        - Many a candidate
        - has lost marks
        - through careless reading
        - No error
      solution: ‘Many a’ is plural in sense but takes a singular noun and a singular verb, so the sentence is correct.
  - id: english-grammar-045
    topicId: error-spotting
    level: hard
    key: A
    en:
      stem: |-
        Select the part with an error, if any.
        If I would have known of the strike, / I would have booked / an earlier train.
      options:
        - If I would have known of the strike
        - I would have booked
        - an earlier train
        - No error
      solution: "An unreal past condition takes the past perfect: ‘If I had known’. ‘Would have’ belongs in the main clause."
  - id: english-grammar-046
    topicId: error-spotting
    level: hard
    key: C
    en:
      stem: |-
        Select the part with an error, if any.
        Most visitors agree that / the climate of Shimla is / cooler than Delhi.
      options:
        - Most visitors agree that
        - the climate of Shimla is
        - cooler than Delhi
        - No error
      solution: "A climate must be compared with a climate, not with a city: ‘cooler than that of Delhi’."
  - id: english-grammar-047
    topicId: error-spotting
    level: hard
    key: B
    en:
      stem: |-
        Select the part with an error, if any.
        The number of applicants for these posts / have risen sharply / over the past decade.
      options:
        - The number of applicants for these posts
        - have risen sharply
        - over the past decade
        - No error
      solution: ‘The number of’ is singular and needs ‘has risen’. ‘A number of’, meaning several, is plural.
  - id: english-grammar-048
    topicId: error-spotting
    level: hard
    key: D
    en:
      stem: |-
        Select the part with an error, if any.
        Neither the driver nor the passengers / were aware of / the damage to the tyre.
      options:
        - Neither the driver nor the passengers
        - were aware of
        - the damage to the tyre
        - No error
      solution: With ‘neither … nor’ the verb agrees with the nearer subject. ‘Passengers’ is plural, so ‘were’ is correct.
  - id: english-grammar-049
    topicId: error-spotting
    level: hard
    key: A
    en:
      stem: |-
        Select the part with an error, if any.
        Two clerks absented from duty / without informing anyone / during the festival season.
      options:
        - Two clerks absented from duty
        - without informing anyone
        - during the festival season
        - No error
      solution: "The verb ‘absent’ takes a reflexive pronoun: ‘absented themselves from duty’. So does ‘pride’, as in ‘she prides herself on her work’."
  - id: english-grammar-050
    topicId: error-spotting
    level: hard
    key: C
    en:
      stem: |-
        Select the part with an error, if any.
        The guard checked every lock twice / before going home / lest a thief should not get in.
      options:
        - The guard checked every lock twice
        - before going home
        - lest a thief should not get in
        - No error
      solution: "‘Lest’ means ‘so that … not’ and is already negative: ‘lest a thief should get in’."
  - id: english-grammar-051
    topicId: sentence-improvement
    level: hard
    en:
      stem: |-
        Select the best replacement for the quoted part.
        It is high time you ‘will start’ saving for the future.
      options:
        - started
        - have started
        - are starting
        - would start
      solution: ‘It is high time’ + subject takes a past form, although the meaning is present. It implies that the action is overdue.
  - id: english-grammar-052
    topicId: sentence-improvement
    level: hard
    en:
      stem: |-
        Select the best replacement for the quoted part.
        Seldom ‘we have seen’ such a close finish.
      options:
        - have we seen
        - we had seen
        - we did see
        - did we saw
      solution: A negative adverb at the start of a clause puts the auxiliary before the subject. ‘Never’ and ‘rarely’ do the same.
  - id: english-grammar-053
    topicId: sentence-improvement
    level: hard
    en:
      stem: |-
        Select the best replacement for the quoted part.
        By next June, she ‘is working’ here for ten years.
      options:
        - will have been working
        - will be working
        - has been working
        - would have to be working
      solution: A duration measured up to a future point takes the future perfect continuous.
  - id: english-grammar-054
    topicId: sentence-improvement
    level: hard
    en:
      stem: |-
        Select the best replacement for the quoted part.
        The storm prevented the boats ‘to leave’ the harbour.
      options:
        - from leaving
        - for leaving
        - against leaving
        - to have left
      solution: The pattern is ‘prevent someone from doing’. ‘Prohibit’ and ‘deter’ follow it too.
  - id: english-grammar-055
    topicId: sentence-improvement
    level: hard
    en:
      stem: |-
        Select the best replacement for the quoted part.
        The higher we climbed, ‘it became more cold’.
      options:
        - the colder it became
        - the coldest it became
        - colder it was becoming
        - it became the colder
      solution: Two linked changes use ‘the + comparative’ at the start of both clauses.
  - id: english-grammar-056
    topicId: sentence-improvement
    level: hard
    en:
      stem: |-
        Select the best replacement for the quoted part.
        The board ‘comprises of’ seven members.
      options:
        - consists of
        - is consisted of
        - composes of
        - is comprising of
      solution: Say ‘consists of’, ‘is composed of’ or simply ‘comprises’. ‘Consist’ is never passive.
  - id: english-grammar-057
    topicId: sentence-improvement
    level: hard
    en:
      stem: |-
        Select the best replacement for the quoted part.
        You had better ‘not to mention’ this to anyone.
      options:
        - not mention
        - not mentioning
        - not mentioned
        - to not mention
      solution: ‘Had better’ takes an infinitive without ‘to’, and ‘not’ comes just before that infinitive.
  - id: english-grammar-058
    topicId: sentence-improvement
    level: hard
    en:
      stem: |-
        Select the best replacement for the quoted part.
        The tired traveller ‘laid down’ on the bench and fell asleep.
      options:
        - lay down
        - lied down
        - lain down
        - layed down
      solution: To recline is lie, lay, lain. ‘Laid’ belongs to lay, laid, laid, which needs an object.
  - id: english-grammar-059
    topicId: sentence-improvement
    level: hard
    en:
      stem: |-
        Select the best replacement for the quoted part.
        Gold is more malleable than ‘any metal’.
      options:
        - any other metal
        - all the metals
        - every metal
        - any another metal
      solution: Gold is itself a metal, so ‘other’ is needed to exclude it from the group with which it is compared.
  - id: english-grammar-060
    topicId: sentence-improvement
    level: hard
    en:
      stem: |-
        Select the best replacement for the quoted part.
        I wish I ‘did not sell’ my bicycle last year.
      options:
        - had not sold
        - have not sold
        - would not sell
        - was not selling
      solution: A regret about the past takes ‘wish’ with the past perfect.
  - id: english-grammar-061
    topicId: error-spotting
    level: advanced
    key: B
    en:
      stem: |-
        Select the part with an error, if any.
        Among the papers found in the old trunk / was two letters and a diary / that nobody had opened for decades.
      options:
        - Among the papers found in the old trunk
        - was two letters and a diary
        - that nobody had opened for decades
        - No error
      solution: The sentence is inverted, and its subject is ‘two letters and a diary’. That subject is plural and needs ‘were’.
  - id: english-grammar-062
    topicId: error-spotting
    level: advanced
    key: A
    en:
      stem: |-
        Select the part with an error, if any.
        The engineer whom we believed / was responsible for the design / had resigned months earlier.
      options:
        - The engineer whom we believed
        - was responsible for the design
        - had resigned months earlier
        - No error
      solution: The pronoun is the subject of ‘was responsible’, so it must be ‘who’. ‘We believed’ is only an inserted clause.
  - id: english-grammar-063
    topicId: error-spotting
    level: advanced
    key: D
    en:
      stem: |-
        Select the part with an error, if any.
        The tribunal recommended / that the officer be reinstated / with effect from April.
      options:
        - The tribunal recommended
        - that the officer be reinstated
        - with effect from April
        - No error
      solution: After ‘recommend’, ‘demand’ or ‘insist’, a that-clause may take the subjunctive, which is the base form ‘be’.
  - id: english-grammar-064
    topicId: error-spotting
    level: advanced
    key: C
    en:
      stem: |-
        Select the part with an error, if any.
        The job requires an officer / to inspect sites, to train recruits / and preparing monthly reports.
      options:
        - The job requires an officer
        - to inspect sites, to train recruits
        - and preparing monthly reports
        - No error
      solution: Items in a series must be parallel. After ‘to inspect’ and ‘to train’, the third must be ‘to prepare’.
  - id: english-grammar-065
    topicId: error-spotting
    level: advanced
    key: B
    en:
      stem: |-
        Select the part with an error, if any.
        Not until the accounts were audited / the directors realised / how much money had been lost.
      options:
        - Not until the accounts were audited
        - the directors realised
        - how much money had been lost
        - No error
      solution: "An opening ‘not until’ clause forces inversion in the main clause: ‘did the directors realise’."
  - id: english-grammar-066
    topicId: error-spotting
    level: advanced
    key: D
    en:
      stem: |-
        Select the part with an error, if any.
        Were the river to rise any further, / the low-lying villages / would have to be evacuated.
      options:
        - Were the river to rise any further
        - the low-lying villages
        - would have to be evacuated
        - No error
      solution: ‘Were the river to rise’ is a formal inversion of ‘if the river were to rise’, and it correctly pairs with ‘would’.
  - id: english-grammar-067
    topicId: error-spotting
    level: advanced
    key: A
    en:
      stem: |-
        Select the part with an error, if any.
        The council has never and will never / approve a building plan / that endangers the lake.
      options:
        - The council has never and will never
        - approve a building plan
        - that endangers the lake
        - No error
      solution: ‘Has’ and ‘will’ need different verb forms, so they cannot share ‘approve’. Write ‘has never approved and will never approve’.
  - id: english-grammar-068
    topicId: error-spotting
    level: advanced
    key: C
    en:
      stem: |-
        Select the part with an error, if any.
        Of all the measures proposed, / the panel felt that only one / criteria was worth retaining.
      options:
        - Of all the measures proposed
        - the panel felt that only one
        - criteria was worth retaining
        - No error
      solution: ‘Criteria’ is plural; the singular is ‘criterion’. ‘Phenomena’ and ‘phenomenon’ follow the same pattern.
  - id: english-grammar-069
    topicId: error-spotting
    level: advanced
    key: B
    en:
      stem: |-
        Select the part with an error, if any.
        The second edition of the atlas is / as accurate, if not more accurate than, / the one published abroad.
      options:
        - The second edition of the atlas is
        - as accurate, if not more accurate than
        - the one published abroad
        - No error
      solution: "Each comparison must be complete: ‘as accurate as, if not more accurate than’. Test it by leaving out the words between the commas."
  - id: english-grammar-070
    topicId: error-spotting
    level: advanced
    key: D
    en:
      stem: |-
        Select the part with an error, if any.
        The poet and critic, whose essays / we studied last term, / is to address the conference.
      options:
        - The poet and critic, whose essays
        - we studied last term
        - is to address the conference
        - No error
      solution: A single article shows that the poet and critic is one person, so ‘is’ is right. ‘The poet and the critic’ would take ‘are’.
  - id: english-grammar-071
    topicId: sentence-improvement
    level: advanced
    en:
      stem: |-
        Select the best replacement for the quoted part.
        Walking along the canal, ‘a snake startled Rohit’.
      options:
        - Rohit was startled by a snake
        - a snake was startling to Rohit
        - Rohit’s eyes fell on a snake
        - there was a snake startling Rohit
      solution: An opening participle describes the subject of the main clause. Rohit was the one walking, so he must be that subject.
  - id: english-grammar-072
    topicId: sentence-improvement
    level: advanced
    en:
      stem: |-
        Select the best replacement for the quoted part.
        If she had accepted the transfer last year, she ‘will be living’ in Chennai now.
      options:
        - would be living
        - will have lived
        - had been living
        - has been living
      solution: This mixed conditional has an unreal past cause and a present result. The result takes ‘would’ with a present infinitive.
  - id: english-grammar-073
    topicId: sentence-improvement
    level: advanced
    en:
      stem: |-
        Select the best replacement for the quoted part.
        The scheme ‘not only benefits farmers but also traders’.
      options:
        - benefits not only farmers but also traders
        - not only benefits farmers but traders also
        - benefits not only farmers and also traders
        - not only benefits farmers as well as traders
      solution: ‘Not only’ and ‘but also’ must stand before the same kind of element. Here each should come just before a noun.
  - id: english-grammar-074
    topicId: sentence-improvement
    level: advanced
    en:
      stem: |-
        Select the best replacement for the quoted part.
        ‘Being a holiday’, the bank was closed.
      options:
        - It being a holiday
        - Having been a holiday
        - On being a holiday
        - As being a holiday
      solution: Without its own subject the phrase says that the bank was a holiday. ‘It’ supplies that subject.
  - id: english-grammar-075
    topicId: sentence-improvement
    level: advanced
    en:
      stem: |-
        Select the best replacement for the quoted part.
        I would rather you ‘will not discuss’ the matter until I return.
      options:
        - did not discuss
        - not to discuss
        - are not discussing
        - have not discussed
      solution: When ‘would rather’ is followed by a different subject, a past form expresses the present or future wish.
  - id: english-grammar-076
    topicId: sentence-improvement
    level: advanced
    en:
      stem: |-
        Select the best replacement for the quoted part.
        She is one of those rare leaders who ‘admits her’ mistakes.
      options:
        - admit their
        - admits their
        - admit her
        - is admitting her
      solution: ‘Who’ refers to ‘leaders’, so both the verb and the possessive are plural. ‘The only one who’ would take the singular.
  - id: english-grammar-077
    topicId: sentence-improvement
    level: advanced
    en:
      stem: |-
        Select the best replacement for the quoted part.
        The taxi was wasted money, as the hotel was next door; we ‘needn’t hire’ it.
      options:
        - needn’t have hired
        - mustn’t have hired
        - couldn’t have hired
        - needn’t to have hired
      solution: ‘Needn’t have’ with a past participle describes something that was done but proved unnecessary.
  - id: english-grammar-078
    topicId: sentence-improvement
    level: advanced
    en:
      stem: |-
        Select the best replacement for the quoted part.
        He has neither an interest ‘nor an aptitude for’ accounting.
      options:
        - in nor an aptitude for
        - for nor an aptitude in
        - in or an aptitude for
        - nor an aptitude about
      solution: ‘Interest’ takes ‘in’ and ‘aptitude’ takes ‘for’, so both prepositions must appear. ‘Neither’ pairs with ‘nor’.
  - id: english-grammar-079
    topicId: sentence-improvement
    level: advanced
    en:
      stem: |-
        Select the best replacement for the quoted part.
        So absorbed ‘she was in the book that’ she missed her stop.
      options:
        - was she in the book that
        - she had been in the book as
        - was she in the book than
        - did she in the book that
      solution: When ‘so + adjective’ opens a sentence, the verb comes before the subject. The result is still introduced by ‘that’.
  - id: english-grammar-080
    topicId: sentence-improvement
    level: advanced
    en:
      stem: |-
        Select the best replacement for the quoted part.
        The reason for the crop failure was ‘because the rains came late’.
      options:
        - that the rains came late
        - due to the rains came late
        - why the rains came late
        - since the rains had come late
      solution: ‘Reason’ already carries the idea of ‘because’, so formal English uses ‘the reason was that’.
  - id: english-grammar-081
    topicId: error-spotting
    level: easy
    reserved: true
    key: A
    en:
      stem: |-
        Select the part with an error, if any.
        There is many shops / on both sides / of this street.
      options:
        - There is many shops
        - on both sides
        - of this street
        - No error
      solution: "After ‘there’, the verb agrees with the noun that follows: ‘There are many shops’."
  - id: english-grammar-082
    topicId: sentence-improvement
    level: easy
    reserved: true
    en:
      stem: |-
        Select the best replacement for the quoted part.
        Kabir is very good ‘on’ solving puzzles.
      options:
        - at
        - of
        - from
        - over
      solution: Skill in an activity is expressed by ‘good at’. ‘Bad at’ follows the same pattern.
  - id: english-grammar-083
    topicId: error-spotting
    level: medium
    reserved: true
    key: B
    en:
      stem: |-
        Select the part with an error, if any.
        Although the shop is small, / but it stocks / everything that we need.
      options:
        - Although the shop is small
        - but it stocks
        - everything that we need
        - No error
      solution: ‘Although’ already joins the two clauses, so ‘but’ must be dropped.
  - id: english-grammar-084
    topicId: sentence-improvement
    level: medium
    reserved: true
    en:
      stem: |-
        Select the best replacement for the quoted part.
        You should avoid ‘to drive’ in thick fog.
      options:
        - driving
        - drive
        - from driving
        - to driving
      solution: ‘Avoid’ takes an -ing form directly, as do ‘enjoy’, ‘mind’ and ‘finish’.
  - id: english-grammar-085
    topicId: error-spotting
    level: medium
    reserved: true
    key: C
    en:
      stem: |-
        Select the part with an error, if any.
        Everyone in the office / warmly congratulated her / at her promotion.
      options:
        - Everyone in the office
        - warmly congratulated her
        - at her promotion
        - No error
      solution: One congratulates a person ‘on’ an achievement, so the phrase should be ‘on her promotion’.
  - id: english-grammar-086
    topicId: sentence-improvement
    level: hard
    reserved: true
    en:
      stem: |-
        Select the best replacement for the quoted part.
        Let us take a short break, ‘do we’?
      options:
        - shall we
        - don’t we
        - aren’t we
        - haven’t we
      solution: A suggestion beginning with ‘let us’ takes the tag ‘shall we’.
