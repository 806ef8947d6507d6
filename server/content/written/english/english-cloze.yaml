id: english-cloze
subjectId: english
title:
  en: Cloze test
  hi: क्लोज़ टेस्ट
topics:
  - id: cloze-passages
    title:
      en: Cloze passages
      hi: रिक्त स्थान वाले गद्यांश
groups:
  - id: english-cloze-set-01
    passage:
      en: Every Sunday, Imran goes to the market (1) ____ his grandfather. They leave early, (2) ____ the vegetables are freshest in the morning. Imran (3) ____ the cloth bag while his grandfather chooses the tomatoes. Last Sunday they (4) ____ a large pumpkin as well. It was so (5) ____ that neither of them could carry it far, and they came home in a rickshaw.
  - id: english-cloze-set-02
    passage:
      en: The camel is (1) ____ animal that is well suited to the desert. Its broad feet do not (2) ____ into the soft sand. Its long eyelashes protect its eyes (3) ____ dust. It can also live for many days (4) ____ drinking water. For these reasons, people have (5) ____ it to carry loads across the desert for centuries.
  - id: english-cloze-set-03
    passage:
      en: Our school opened a new library last month. There (1) ____ more than two thousand books in it now. Each student may (2) ____ two books and keep them for a week. We must speak (3) ____ so that others are not disturbed. The librarian, (4) ____ knows every shelf, helps us to find what we need. I think it is the (5) ____ room in the whole school.
  - id: english-cloze-set-04
    passage:
      en: Kavita was walking home when it (1) ____ to rain. She had no umbrella, (2) ____ she ran into a bus shelter. There she saw a wet puppy hiding (3) ____ the bench. It was (4) ____ with cold. She wrapped it in her scarf and took it home. Now the two of (5) ____ are the best of friends.
  - id: english-cloze-set-05
    passage:
      en: Many people treat sleep as time that can be (1) ____ for extra study. In fact, the brain remains busy at night, storing (2) ____ was learnt during the day. A student who stays awake until dawn may therefore find it hard to (3) ____ even simple facts. Lack of sleep also has a bad (4) ____ on mood. Doctors advise going to bed at a fixed hour and (5) ____ bright screens late in the evening.
  - id: english-cloze-set-06
    passage:
      en: Stepwells were built in regions where water was (1) ____ for much of the year. Long flights of steps allowed people to reach the water (2) ____ low its level fell. With the arrival of taps, many of these wells fell into (3) ____. In recent years, volunteers have (4) ____ out the task of clearing them of rubbish. Some of the restored wells now provide nearby homes (5) ____ water once again.
  - id: english-cloze-set-07
    passage:
      en: Paying by phone is convenient, but it (1) ____ for some care. Cheats often (2) ____ to be bank officials and ask for a secret code. They create a sense of (3) ____, warning that the account will be closed within minutes. No genuine bank asks for such details, (4) ____ does it threaten its customers in this way. Anyone who has been cheated should (5) ____ the matter to the police at once.
  - id: english-cloze-set-08
    passage:
      en: When Joseph first took (1) ____ running, he could barely finish one lap. (2) ____ his friends laughed at him, he turned up at the ground every morning. His stamina improved (3) ____, a little each week. By the time the district meet was announced, he (4) ____ for two full years. He won no medal that day, but he (5) ____ the respect of everyone who had doubted him.
  - id: english-cloze-set-09
    passage:
      en: Wetlands were long (1) ____ as wasteland, fit only to be drained and built upon. Cities are now paying the price for that view. A marsh acts as a sponge, (2) ____ the force of a flood by holding water and releasing it slowly. Once it is paved over, even moderate rain can bring traffic to a (3) ____. Engineers can build drains, but these are a poor (4) ____ for what nature supplied free. Only after repeated disasters (5) ____ begun to protect the marshes that remain.
  - id: english-cloze-set-10
    passage:
      en: Inflation is sometimes called a hidden tax because it (1) ____ the value of savings without any law being passed. Its burden falls (2) ____ on the poor, who spend a far larger share of their income on essentials than the rich do. Central banks try to (3) ____ it in by raising interest rates. Costlier loans, (4) ____, also discourage investment. Policymakers must therefore (5) ____ a balance between stable prices and growth.
  - id: english-cloze-set-11
    passage:
      en: "A false story often travels faster than the correction that seeks to (1) ____ it. Readers are especially (2) ____ to claims that confirm what they already believe. Few pause to check the source, (3) ____ read the original report. Repetition makes matters worse, for it (4) ____ credence even to an absurd claim. The best defence is a healthy (5) ____: a habit of asking for evidence before believing."
  - id: english-cloze-set-12
    passage:
      en: Handloom weavers cannot hope to compete with mills on price. Their strength (1) ____ in designs that no machine can match. For generations, however, they have been at the (2) ____ of middlemen, who pocket most of the profit. Cooperatives allow them to (3) ____ such agents and sell directly to buyers. (4) ____ it not been for these societies, many looms would have fallen silent. Even so, the craft will remain (5) ____ unless young people see a future in it.
  - id: english-cloze-set-13
    passage:
      en: An archive is never the (1) ____ witness that it appears to be, for someone with interests of his own decided what was worth keeping. The powerful left (2) ____ records, shelf upon shelf of them, whereas the poor appear only when they fell (3) ____ of the law. The historian must therefore read against the grain, (4) ____ from stray remarks what the clerk never meant to disclose. Such conclusions are necessarily (5) ____, and a single new document may overturn them.
  - id: english-cloze-set-14
    passage:
      en: Long spells of financial calm tend to breed (1) ____. Lenders who have never seen a default relax their standards, and warnings are given short (2) ____. Far from (3) ____ risk, then, stability quietly adds to it. When the crash comes, regulators respond with (4) ____ rules, which bankers find painfully tight. These are diluted as memories fade, (5) ____ the cycle begins afresh.
  - id: english-cloze-set-15
    passage:
      en: "The ease of good prose (1) ____ the labour that went into it; the reader never suspects the ten discarded drafts. Beginners, anxious to impress, are given to (2) ____, using twenty words where five would do. The mature writer (3) ____ such display and cuts whatever is not needed. This is not to say that brevity is a virtue in (4) ____: a sentence may be short and still obscure. Clarity is the aim, and all else is (5) ____ to it."
  - id: english-cloze-set-16
    passage:
      en: Science advances less by proving theories than by trying to (1) ____ them. A hypothesis that is (2) ____ with every conceivable result tells us nothing, since no experiment could count against it. Yet researchers, being human, are (3) ____ to abandon ideas on which their careers rest. Awkward findings are explained away until their (4) ____ weight, built up over years, becomes too great to ignore. The method works, such failings (5) ____, because rivals have every reason to expose an error.
  - id: english-cloze-set-17
    passage:
      en: Millets were once the (1) ____ food of many dry regions, eaten at almost every meal. They gradually gave (2) ____ to rice and wheat, which were easier to cook. Today they are (3) ____ a comeback. They need far (4) ____ water than paddy and can grow in poor soil. They are also rich (5) ____ fibre, which makes them popular with city buyers.
questions:
  - id: english-cloze-001
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-01
    en:
      stem: Select the best option for blank 1.
      options:
        - with
        - among
        - along
        - into
      solution: ‘With’ shows that two people go together. ‘Along’ would itself need ‘with’ after it.
  - id: english-cloze-002
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-01
    en:
      stem: Select the best option for blank 2.
      options:
        - because
        - although
        - unless
        - until
      solution: The freshness of the vegetables is the reason for leaving early, and ‘because’ introduces a reason.
  - id: english-cloze-003
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-01
    en:
      stem: Select the best option for blank 3.
      options:
        - holds
        - hold
        - holding
        - have held
      solution: A weekly habit takes the simple present, and the singular subject ‘Imran’ needs -s.
  - id: english-cloze-004
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-01
    en:
      stem: Select the best option for blank 4.
      options:
        - bought
        - buy
        - will buy
        - are buying
      solution: ‘Last Sunday’ places the action in the past, so the simple past is needed.
  - id: english-cloze-005
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-01
    en:
      stem: Select the best option for blank 5.
      options:
        - heavy
        - cheap
        - tasty
        - yellow
      solution: Only its weight explains why neither of them could carry the pumpkin far.
  - id: english-cloze-006
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-02
    en:
      stem: Select the best option for blank 1.
      options:
        - an
        - a
        - any
        - many
      solution: ‘Animal’ is a singular countable noun beginning with a vowel sound, so it takes ‘an’.
  - id: english-cloze-007
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-02
    en:
      stem: Select the best option for blank 2.
      options:
        - sink
        - float
        - melt
        - pour
      solution: Broad feet spread the weight, so they do not sink, or go down, into sand.
  - id: english-cloze-008
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-02
    en:
      stem: Select the best option for blank 3.
      options:
        - from
        - of
        - for
        - into
      solution: We protect something ‘from’ or ‘against’ a danger.
  - id: english-cloze-009
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-02
    en:
      stem: Select the best option for blank 4.
      options:
        - without
        - except
        - unless
        - instead
      solution: The point is that the camel manages with no water. ‘Without’ is followed by an -ing form.
  - id: english-cloze-010
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-02
    en:
      stem: Select the best option for blank 5.
      options:
        - used
        - use
        - using
        - uses
      solution: ‘Have’ takes a past participle to form the present perfect, which suits ‘for centuries’.
  - id: english-cloze-011
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-03
    en:
      stem: Select the best option for blank 1.
      options:
        - are
        - is
        - was
        - has
      solution: ‘Books’ is plural and ‘now’ shows the present, so the sentence needs ‘there are’.
  - id: english-cloze-012
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-03
    en:
      stem: Select the best option for blank 2.
      options:
        - borrow
        - lend
        - owe
        - donate
      solution: A reader borrows books, taking them for a time. It is the library that lends them.
  - id: english-cloze-013
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-03
    en:
      stem: Select the best option for blank 3.
      options:
        - softly
        - loudly
        - proudly
        - angrily
      solution: Speaking softly, in a low voice, is what keeps others from being disturbed.
  - id: english-cloze-014
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-03
    en:
      stem: Select the best option for blank 4.
      options:
        - who
        - which
        - whose
        - whom
      solution: The librarian is a person and is the subject of ‘knows’, so the pronoun is ‘who’.
  - id: english-cloze-015
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-03
    en:
      stem: Select the best option for blank 5.
      options:
        - best
        - better
        - well
        - most good
      solution: "One room is compared with all the rest, which needs the superlative: good, better, best."
  - id: english-cloze-016
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-04
    en:
      stem: Select the best option for blank 1.
      options:
        - began
        - begins
        - begun
        - beginning
      solution: The story is in the past, and the simple past of ‘begin’ is ‘began’. ‘Begun’ needs ‘has’ or ‘had’.
  - id: english-cloze-017
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-04
    en:
      stem: Select the best option for blank 2.
      options:
        - so
        - or
        - if
        - unless
      solution: Running for shelter is the result of having no umbrella, and ‘so’ introduces a result.
  - id: english-cloze-018
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-04
    en:
      stem: Select the best option for blank 3.
      options:
        - under
        - between
        - among
        - through
      solution: A puppy can hide under one bench. ‘Between’ and ‘among’ need two or more things.
  - id: english-cloze-019
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-04
    en:
      stem: Select the best option for blank 4.
      options:
        - shivering
        - sweating
        - shining
        - whispering
      solution: To shiver is to shake slightly because of cold or fear.
  - id: english-cloze-020
    topicId: cloze-passages
    level: easy
    groupId: english-cloze-set-04
    en:
      stem: Select the best option for blank 5.
      options:
        - them
        - they
        - their
        - theirs
      solution: "After the preposition ‘of’, the pronoun takes its object form: ‘the two of them’."
  - id: english-cloze-021
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-05
    en:
      stem: Select the best option for blank 1.
      options:
        - sacrificed
        - surrounded
        - celebrated
        - manufactured
      solution: To sacrifice something is to give it up for another purpose, here for study.
  - id: english-cloze-022
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-05
    en:
      stem: Select the best option for blank 2.
      options:
        - what
        - that
        - which
        - whom
      solution: No noun comes before the blank, so it needs ‘what’, meaning ‘the things that’.
  - id: english-cloze-023
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-05
    en:
      stem: Select the best option for blank 3.
      options:
        - recall
        - remind
        - forget
        - repeal
      solution: To recall is to bring back to mind. ‘Remind’ needs a person as its object.
  - id: english-cloze-024
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-05
    en:
      stem: Select the best option for blank 4.
      options:
        - effect
        - affect
        - effort
        - result
      solution: The phrase is ‘have an effect on’. ‘Affect’ is normally the verb.
  - id: english-cloze-025
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-05
    en:
      stem: Select the best option for blank 5.
      options:
        - avoiding
        - avoided
        - avoids
        - to avoiding
      solution: The word is joined by ‘and’ to ‘going’, so it must take the same -ing form.
  - id: english-cloze-026
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-06
    en:
      stem: Select the best option for blank 1.
      options:
        - scarce
        - plentiful
        - seldom
        - vacant
      solution: Deep wells are needed where water is scarce, or in short supply. ‘Seldom’ is an adverb of frequency.
  - id: english-cloze-027
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-06
    en:
      stem: Select the best option for blank 2.
      options:
        - however
        - whatever
        - whichever
        - although
      solution: ‘However’ before an adjective or adverb means ‘no matter how’.
  - id: english-cloze-028
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-06
    en:
      stem: Select the best option for blank 3.
      options:
        - disuse
        - dislike
        - disguise
        - disbelief
      solution: To ‘fall into disuse’ is to stop being used, which is what happened once taps arrived.
  - id: english-cloze-029
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-06
    en:
      stem: Select the best option for blank 4.
      options:
        - carried
        - brought
        - broken
        - turned
      solution: To ‘carry out’ a task is to perform it. To ‘bring out’ is to publish or reveal.
  - id: english-cloze-030
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-06
    en:
      stem: Select the best option for blank 5.
      options:
        - with
        - for
        - to
        - by
      solution: The pattern is ‘provide someone with something’, or ‘provide something for someone’.
  - id: english-cloze-031
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-07
    en:
      stem: Select the best option for blank 1.
      options:
        - calls
        - stands
        - falls
        - passes
      solution: To ‘call for’ something is to require it. To ‘stand for’ is to represent.
  - id: english-cloze-032
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-07
    en:
      stem: Select the best option for blank 2.
      options:
        - pretend
        - imitate
        - disguise
        - resemble
      solution: ‘Pretend’ is followed by ‘to be’. The other verbs need a direct object.
  - id: english-cloze-033
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-07
    en:
      stem: Select the best option for blank 3.
      options:
        - urgency
        - humour
        - comfort
        - belonging
      solution: A threat to close the account within minutes makes the victim feel that action is needed at once.
  - id: english-cloze-034
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-07
    en:
      stem: Select the best option for blank 4.
      options:
        - nor
        - so
        - either
        - but
      solution: ‘Nor’ adds a second negative statement and is followed by the inverted order ‘does it’.
  - id: english-cloze-035
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-07
    en:
      stem: Select the best option for blank 5.
      options:
        - report
        - inform
        - complain
        - accuse
      solution: We report a matter to the police, but inform the police of a matter. ‘Complain’ needs ‘about’.
  - id: english-cloze-036
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-08
    en:
      stem: Select the best option for blank 1.
      options:
        - up
        - after
        - down
        - over
      solution: To ‘take up’ an activity is to begin it. To ‘take after’ someone is to resemble them.
  - id: english-cloze-037
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-08
    en:
      stem: Select the best option for blank 2.
      options:
        - Although
        - Despite
        - Unless
        - In spite of
      solution: A contrast expressed by a full clause takes ‘although’. ‘Despite’ and ‘in spite of’ take a noun phrase.
  - id: english-cloze-038
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-08
    en:
      stem: Select the best option for blank 3.
      options:
        - gradually
        - abruptly
        - instantly
        - formerly
      solution: ‘A little each week’ describes slow, step-by-step change.
  - id: english-cloze-039
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-08
    en:
      stem: Select the best option for blank 4.
      options:
        - had been training
        - has been training
        - is training
        - will have trained
      solution: An activity that continued up to a point in the past takes the past perfect continuous.
  - id: english-cloze-040
    topicId: cloze-passages
    level: medium
    groupId: english-cloze-set-08
    en:
      stem: Select the best option for blank 5.
      options:
        - earned
        - paid
        - lost
        - refused
      solution: One earns respect through effort. ‘But’ signals a gain to set against the missing medal.
  - id: english-cloze-041
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-09
    en:
      stem: Select the best option for blank 1.
      options:
        - dismissed
        - cherished
        - dispersed
        - discharged
      solution: To dismiss something as wasteland is to treat it as unworthy of attention, which fits ‘fit only to be drained’.
  - id: english-cloze-042
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-09
    en:
      stem: Select the best option for blank 2.
      options:
        - mitigating
        - militating
        - magnifying
        - mediating
      solution: To mitigate is to make less severe. ‘Militate’ is used with ‘against’ and means to work against.
  - id: english-cloze-043
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-09
    en:
      stem: Select the best option for blank 3.
      options:
        - standstill
        - standpoint
        - standby
        - showdown
      solution: To ‘bring to a standstill’ is to stop completely. A standpoint is a point of view.
  - id: english-cloze-044
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-09
    en:
      stem: Select the best option for blank 4.
      options:
        - substitute
        - successor
        - imitation
        - duplicate
      solution: ‘A poor substitute for’ is the set phrase. ‘Successor’ takes ‘to’, and the other two take ‘of’.
  - id: english-cloze-045
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-09
    en:
      stem: Select the best option for blank 5.
      options:
        - have planners
        - planners have
        - did planners
        - planners having
      solution: An opening ‘only after’ phrase requires inversion, and the participle ‘begun’ requires ‘have’.
  - id: english-cloze-046
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-10
    en:
      stem: Select the best option for blank 1.
      options:
        - erodes
        - evades
        - enhances
        - exudes
      solution: To erode is to wear away gradually, as rising prices do to the value of money.
  - id: english-cloze-047
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-10
    en:
      stem: Select the best option for blank 2.
      options:
        - disproportionately
        - dispassionately
        - impartially
        - interchangeably
      solution: The poor bear more than their share of the burden, so it falls on them out of proportion.
  - id: english-cloze-048
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-10
    en:
      stem: Select the best option for blank 3.
      options:
        - rein
        - reign
        - usher
        - cash
      solution: To ‘rein in’ is to control, as a rider checks a horse. To ‘reign’ is to rule.
  - id: english-cloze-049
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-10
    en:
      stem: Select the best option for blank 4.
      options:
        - however
        - namely
        - otherwise
        - for example
      solution: The sentence turns from the benefit of higher rates to their drawback, so it needs a word of contrast.
  - id: english-cloze-050
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-10
    en:
      stem: Select the best option for blank 5.
      options:
        - strike
        - beat
        - knock
        - stroke
      solution: The fixed expression is ‘strike a balance’, meaning to find a fair middle course.
  - id: english-cloze-051
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-11
    en:
      stem: Select the best option for blank 1.
      options:
        - debunk
        - endorse
        - fabricate
        - propagate
      solution: A correction aims to debunk a story, that is, to show it to be false.
  - id: english-cloze-052
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-11
    en:
      stem: Select the best option for blank 2.
      options:
        - susceptible
        - impervious
        - indifferent
        - antagonistic
      solution: ‘Susceptible to’ means easily influenced by. ‘Impervious to’ means the opposite.
  - id: english-cloze-053
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-11
    en:
      stem: Select the best option for blank 3.
      options:
        - let alone
        - as well
        - in case
        - so long as
      solution: After a negative idea such as ‘few’, ‘let alone’ introduces something even less likely.
  - id: english-cloze-054
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-11
    en:
      stem: Select the best option for blank 4.
      options:
        - lends
        - borrows
        - owes
        - denies
      solution: To ‘lend credence to’ a claim is to make it seem believable.
  - id: english-cloze-055
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-11
    en:
      stem: Select the best option for blank 5.
      options:
        - scepticism
        - credulity
        - dogmatism
        - nostalgia
      solution: Asking for evidence before believing is scepticism. Credulity is a readiness to believe anything.
  - id: english-cloze-056
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-12
    en:
      stem: Select the best option for blank 1.
      options:
        - lies
        - lays
        - comprises
        - contains
      solution: ‘Lies in’ means ‘is found in’. The other verbs need a direct object.
  - id: english-cloze-057
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-12
    en:
      stem: Select the best option for blank 2.
      options:
        - mercy
        - pity
        - expense
        - favour
      solution: To be ‘at the mercy of’ someone is to be in their power. ‘At the expense of’ would make the middlemen the losers.
  - id: english-cloze-058
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-12
    en:
      stem: Select the best option for blank 3.
      options:
        - bypass
        - surpass
        - trespass
        - encompass
      solution: Selling directly means going round the agents, or bypassing them. To surpass is to do better than.
  - id: english-cloze-059
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-12
    en:
      stem: Select the best option for blank 4.
      options:
        - Had
        - Were
        - Should
        - If
      solution: ‘Had it not been for’ is the inverted form of ‘if it had not been for’ and pairs with ‘would have’.
  - id: english-cloze-060
    topicId: cloze-passages
    level: hard
    groupId: english-cloze-set-12
    en:
      stem: Select the best option for blank 5.
      options:
        - vulnerable
        - venerable
        - lucrative
        - invincible
      solution: ‘Even so’ and ‘unless’ point to continuing danger. ‘Venerable’ means respected because of age.
  - id: english-cloze-061
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-13
    en:
      stem: Select the best option for blank 1.
      options:
        - dispassionate
        - tendentious
        - impassioned
        - disingenuous
      solution: The archive only appears neutral, since interested people shaped it. ‘Dispassionate’ means impartial; ‘tendentious’ means biased.
  - id: english-cloze-062
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-13
    en:
      stem: Select the best option for blank 2.
      options:
        - copious
        - meagre
        - sporadic
        - succinct
      solution: ‘Shelf upon shelf’ signals abundance, which is the meaning of ‘copious’.
  - id: english-cloze-063
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-13
    en:
      stem: Select the best option for blank 3.
      options:
        - foul
        - prey
        - victim
        - back
      solution: To ‘fall foul of’ the law is to get into trouble with it. ‘Fall prey’ and ‘fall victim’ take ‘to’.
  - id: english-cloze-064
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-13
    en:
      stem: Select the best option for blank 4.
      options:
        - inferring
        - implying
        - conferring
        - deferring
      solution: A reader infers a conclusion from evidence, whereas a writer implies it.
  - id: english-cloze-065
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-13
    en:
      stem: Select the best option for blank 5.
      options:
        - provisional
        - providential
        - irrefutable
        - definitive
      solution: Conclusions that one document may overturn are provisional, held only for the time being. ‘Providential’ means lucky.
  - id: english-cloze-066
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-14
    en:
      stem: Select the best option for blank 1.
      options:
        - complacency
        - circumspection
        - trepidation
        - austerity
      solution: Relaxed standards show complacency, an uncritical sense of security. Circumspection is caution.
  - id: english-cloze-067
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-14
    en:
      stem: Select the best option for blank 2.
      options:
        - shrift
        - shift
        - thrift
        - drift
      solution: To give something ‘short shrift’ is to dismiss it with little attention.
  - id: english-cloze-068
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-14
    en:
      stem: Select the best option for blank 3.
      options:
        - curbing
        - compounding
        - fostering
        - courting
      solution: ‘Far from’ introduces the opposite of what really happens. Stability adds to risk, so the blank must mean reducing it.
  - id: english-cloze-069
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-14
    en:
      stem: Select the best option for blank 4.
      options:
        - stringent
        - permissive
        - nominal
        - indulgent
      solution: Rules that feel painfully tight are stringent. The other words suggest lenient or token control.
  - id: english-cloze-070
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-14
    en:
      stem: Select the best option for blank 5.
      options:
        - whereupon
        - whereas
        - albeit
        - inasmuch as
      solution: ‘Whereupon’ means ‘after which’ and marks the next step in a sequence. ‘Whereas’ marks a contrast.
  - id: english-cloze-071
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-15
    en:
      stem: Select the best option for blank 1.
      options:
        - belies
        - betrays
        - bespeaks
        - proclaims
      solution: To belie is to give a false impression of something. The other verbs mean reveal, yet the reader ‘never suspects’.
  - id: english-cloze-072
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-15
    en:
      stem: Select the best option for blank 2.
      options:
        - prolixity
        - reticence
        - terseness
        - parsimony
      solution: Prolixity is the use of too many words. The other three all suggest using or saying little.
  - id: english-cloze-073
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-15
    en:
      stem: Select the best option for blank 3.
      options:
        - eschews
        - espouses
        - flaunts
        - emulates
      solution: To eschew is to avoid deliberately. To espouse is to adopt or support.
  - id: english-cloze-074
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-15
    en:
      stem: Select the best option for blank 4.
      options:
        - itself
        - lieu
        - vain
        - earnest
      solution: ‘In itself’ means considered alone. The writer denies that shortness has value apart from clarity.
  - id: english-cloze-075
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-15
    en:
      stem: Select the best option for blank 5.
      options:
        - subordinate
        - tantamount
        - preferable
        - impervious
      solution: If clarity is the aim, everything else ranks below it. ‘Tantamount to’ means equivalent to.
  - id: english-cloze-076
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-16
    en:
      stem: Select the best option for blank 1.
      options:
        - refute
        - vindicate
        - substantiate
        - corroborate
      solution: ‘Less by … than by’ sets the blank against ‘proving’. To refute is to disprove; the others mean support.
  - id: english-cloze-077
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-16
    en:
      stem: Select the best option for blank 2.
      options:
        - compatible
        - incongruous
        - irreconcilable
        - contemporary
      solution: If no experiment can count against a hypothesis, it must fit, or be compatible with, every result.
  - id: english-cloze-078
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-16
    en:
      stem: Select the best option for blank 3.
      options:
        - loath
        - loathe
        - prone
        - wont
      solution: The adjective ‘loath’ means reluctant; ‘loathe’ is a verb meaning hate. ‘Prone’ and ‘wont’ would reverse the sense.
  - id: english-cloze-079
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-16
    en:
      stem: Select the best option for blank 4.
      options:
        - cumulative
        - negligible
        - transitory
        - putative
      solution: A weight ‘built up over years’ is cumulative. ‘Putative’ means supposed.
  - id: english-cloze-080
    topicId: cloze-passages
    level: advanced
    groupId: english-cloze-set-16
    en:
      stem: Select the best option for blank 5.
      options:
        - notwithstanding
        - nevertheless
        - despite
        - accordingly
      solution: ‘Notwithstanding’ means ‘in spite of’ and may follow its noun. ‘Despite’ must come before the noun.
  - id: english-cloze-081
    topicId: cloze-passages
    level: medium
    reserved: true
    groupId: english-cloze-set-17
    en:
      stem: Select the best option for blank 1.
      options:
        - staple
        - festive
        - foreign
        - occasional
      solution: A staple food is the main, everyday food of a people, which fits ‘almost every meal’.
  - id: english-cloze-082
    topicId: cloze-passages
    level: medium
    reserved: true
    groupId: english-cloze-set-17
    en:
      stem: Select the best option for blank 2.
      options:
        - way
        - rise
        - birth
        - ear
      solution: To ‘give way to’ is to be replaced by. To ‘give rise to’ is to cause.
  - id: english-cloze-083
    topicId: cloze-passages
    level: medium
    reserved: true
    groupId: english-cloze-set-17
    en:
      stem: Select the best option for blank 3.
      options:
        - making
        - doing
        - putting
        - bringing
      solution: The usual expression is ‘make a comeback’, meaning to become popular again.
  - id: english-cloze-084
    topicId: cloze-passages
    level: medium
    reserved: true
    groupId: english-cloze-set-17
    en:
      stem: Select the best option for blank 4.
      options:
        - less
        - fewer
        - least
        - little
      solution: ‘Than’ requires a comparative, and uncountable ‘water’ takes ‘less’ rather than ‘fewer’.
  - id: english-cloze-085
    topicId: cloze-passages
    level: medium
    reserved: true
    groupId: english-cloze-set-17
    en:
      stem: Select the best option for blank 5.
      options:
        - in
        - of
        - at
        - by
      solution: A food is ‘rich in’ a nutrient, but ‘full of’ it.
