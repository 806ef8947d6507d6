id: english-sentences
subjectId: english
title:
  en: Voice, narration and sentence order
  hi: वाच्य, कथन एवं वाक्य-क्रम
topics:
  - id: voice
    title:
      en: Active and passive voice
      hi: अंग्रेज़ी वाच्य
  - id: narration
    title:
      en: Direct and indirect speech
      hi: प्रत्यक्ष एवं अप्रत्यक्ष कथन
  - id: sentence-order
    title:
      en: Sentence order
      hi: वाक्य-क्रम
questions:
  - id: english-sentences-001
    topicId: voice
    level: easy
    en:
      stem: |-
        Select the passive form of the sentence.
        The gardener waters the plants.
      options:
        - The plants are watered by the gardener.
        - The plants were watered by the gardener.
        - The plants is watered by the gardener.
        - The plants are watering the gardener.
      solution: The simple present passive is ‘is/are + past participle’. The new subject ‘plants’ is plural, so it takes ‘are’.
  - id: english-sentences-002
    topicId: voice
    level: easy
    en:
      stem: |-
        Select the passive form of the sentence.
        Neha broke the jug.
      options:
        - The jug was broken by Neha.
        - The jug is broken by Neha.
        - The jug was broke by Neha.
        - The jug has been broken by Neha.
      solution: The simple past passive is ‘was/were + past participle’. The participle of ‘break’ is ‘broken’.
  - id: english-sentences-003
    topicId: voice
    level: easy
    en:
      stem: |-
        Select the passive form of the sentence.
        The mayor will open the park.
      options:
        - The park will be opened by the mayor.
        - The park would be opened by the mayor.
        - The park will opened by the mayor.
        - The park is being opened by the mayor.
      solution: ‘Will + verb’ becomes ‘will be + past participle’. A change of voice never changes the tense.
  - id: english-sentences-004
    topicId: voice
    level: easy
    en:
      stem: |-
        Select the active form of the sentence.
        The thief was caught by the villagers.
      options:
        - The villagers caught the thief.
        - The villagers catch the thief.
        - The thief caught the villagers.
        - The villagers had caught the thief.
      solution: The doer after ‘by’ becomes the subject, and ‘was caught’ becomes the simple past ‘caught’.
  - id: english-sentences-005
    topicId: voice
    level: easy
    en:
      stem: |-
        Select the passive form of the sentence.
        She helps me.
      options:
        - I am helped by her.
        - Me is helped by she.
        - I was helped by her.
        - She is helped by me.
      solution: "The pronouns change form as they change places: ‘me’ becomes ‘I’ and ‘she’ becomes ‘her’. The tense stays present."
  - id: english-sentences-006
    topicId: voice
    level: easy
    en:
      stem: |-
        Select the active form of the sentence.
        This box can be lifted by a child.
      options:
        - A child can lift this box.
        - A child could lift this box.
        - A child can lifted this box.
        - A child is lifting this box.
      solution: ‘Can be lifted’ becomes ‘can lift’. The modal itself does not change.
  - id: english-sentences-007
    topicId: narration
    level: easy
    en:
      stem: |-
        Select the indirect form of the sentence.
        Raju said, “I am hungry.”
      options:
        - Raju said that he was hungry.
        - Raju said that I am hungry.
        - Raju told that he was hungry.
        - Raju said that he has been hungry.
      solution: After a past reporting verb, ‘am’ becomes ‘was’, and ‘I’ changes to match the speaker. ‘Told’ would need an object.
  - id: english-sentences-008
    topicId: narration
    level: easy
    en:
      stem: |-
        Select the indirect form of the sentence.
        The teacher said to us, “Stand up.”
      options:
        - The teacher told us to stand up.
        - The teacher said us to stand up.
        - The teacher told us that stand up.
        - The teacher told to us stand up.
      solution: A command is reported with ‘told + object + to + verb’. ‘Said’ cannot take the listener as a direct object.
  - id: english-sentences-009
    topicId: narration
    level: easy
    en:
      stem: |-
        Select the indirect form of the sentence.
        Sita said, “I can swim.”
      options:
        - Sita said that she could swim.
        - Sita said that I could swim.
        - Sita asked if she could swim.
        - Sita said that she could swam.
      solution: ‘Can’ becomes ‘could’ and is still followed by the base verb. ‘I’ refers to Sita and becomes ‘she’.
  - id: english-sentences-010
    topicId: narration
    level: easy
    en:
      stem: |-
        Select the indirect form of the sentence.
        The boys said, “We are playing chess.”
      options:
        - The boys said that they were playing chess.
        - The boys said that we are playing chess.
        - The boys said that they had played chess.
        - The boys said that they would be playing chess.
      solution: The present continuous becomes the past continuous, and ‘we’ becomes ‘they’.
  - id: english-sentences-011
    topicId: narration
    level: easy
    en:
      stem: |-
        Select the indirect form of the sentence.
        Anil says, “I like mangoes.”
      options:
        - Anil says that he likes mangoes.
        - Anil said that he liked mangoes.
        - Anil says that he liked mangoes.
        - Anil says that I like mangoes.
      solution: When the reporting verb is in the present, the tense of the reported words stays the same. Only the pronoun changes.
  - id: english-sentences-012
    topicId: narration
    level: easy
    en:
      stem: |-
        Select the direct form of the sentence.
        Mala said that she would pay the bill.
      options:
        - Mala said, “I will pay the bill.”
        - Mala said, “I have paid the bill.”
        - Mala said, “She pays the bill.”
        - Mala said, “I am paying the bill.”
      solution: ‘Would’ in reported speech goes back to ‘will’, and ‘she’ goes back to the speaker’s ‘I’.
  - id: english-sentences-013
    topicId: sentence-order
    level: easy
    en:
      stem: |-
        Arrange the parts to form a meaningful sentence.
        P. a letter
        Q. my sister
        R. to our uncle
        S. is writing
      options:
        - QSPR
        - SQRP
        - PSQR
        - SQPR
      solution: "The order is subject, verb, object, receiver: ‘My sister is writing a letter to our uncle.’"
  - id: english-sentences-014
    topicId: sentence-order
    level: easy
    en:
      stem: |-
        Arrange the parts to form a meaningful sentence.
        P. the largest animal
        Q. in the world
        R. the blue whale
        S. is
      options:
        - RSPQ
        - RPSQ
        - PQRS
        - SQRP
      solution: "The subject comes first and the verb links it to its description: ‘The blue whale is the largest animal in the world.’"
  - id: english-sentences-015
    topicId: sentence-order
    level: easy
    en:
      stem: |-
        Arrange the parts to form a meaningful sentence.
        P. wash your hands
        Q. your food
        R. before eating
        S. you must
      options:
        - SPRQ
        - PSQR
        - SQRP
        - PSRQ
      solution: "‘Must’ needs the verb ‘wash’, and ‘eating’ needs the object ‘your food’: ‘You must wash your hands before eating your food.’"
  - id: english-sentences-016
    topicId: sentence-order
    level: easy
    en:
      stem: |-
        Arrange the parts to form a meaningful sentence.
        P. the old man was
        Q. to walk
        R. too weak
        S. without a stick
      options:
        - PRQS
        - RPQS
        - RQPS
        - PSQR
      solution: "The pattern is ‘too + adjective + to + verb’: ‘The old man was too weak to walk without a stick.’"
  - id: english-sentences-017
    topicId: sentence-order
    level: easy
    en:
      stem: |-
        Arrange the sentences in a logical order.
        P. Soon a tiny shoot appeared.
        Q. Gita sowed a seed in a pot.
        R. In a month the shoot grew into a leafy plant.
        S. She watered the seed every day.
      options:
        - QSPR
        - QPRS
        - SQPR
        - PQSR
      solution: Q names Gita and the seed. Watering (S) leads to the shoot (P), which then becomes a plant (R).
  - id: english-sentences-018
    topicId: sentence-order
    level: easy
    en:
      stem: |-
        Arrange the sentences in a logical order.
        P. The doctor there gave him some medicine.
        Q. So his mother took him to a clinic.
        R. After taking it, he felt much better.
        S. Amit woke up with a fever.
      options:
        - SQPR
        - SPQR
        - QSRP
        - SRQP
      solution: The fever (S) causes the visit (Q). ‘There’ in P means the clinic, and ‘it’ in R means the medicine.
  - id: english-sentences-019
    topicId: sentence-order
    level: easy
    en:
      stem: |-
        Arrange the sentences in a logical order.
        P. Then add tea leaves to the boiling water.
        Q. Finally, strain the tea into a cup.
        R. First, boil some water in a pan.
        S. Once the leaves have given their colour, add milk.
      options:
        - RPSQ
        - RSPQ
        - PRSQ
        - RSQP
      solution: ‘First’ opens and ‘finally’ closes. The leaves must be added (P) before they can give their colour (S).
  - id: english-sentences-020
    topicId: sentence-order
    level: easy
    en:
      stem: |-
        Arrange the sentences in a logical order.
        P. Inside it was a card with an address.
        Q. The owner, who lived there, thanked her warmly.
        R. Zoya found a purse on the road.
        S. She took the purse to that address.
      options:
        - RPSQ
        - RSPQ
        - PRQS
        - RQPS
      solution: ‘It’ in P is the purse found in R. ‘That address’ in S follows P, and the thanks come last.
  - id: english-sentences-021
    topicId: voice
    level: medium
    en:
      stem: |-
        Select the passive form of the sentence.
        The workers are repairing the bridge.
      options:
        - The bridge is being repaired by the workers.
        - The bridge has been repaired by the workers.
        - The bridge was being repaired by the workers.
        - The bridge is repaired by the workers.
      solution: The present continuous passive is ‘is/are being + past participle’. ‘Being’ keeps the sense of work in progress.
  - id: english-sentences-022
    topicId: voice
    level: medium
    en:
      stem: |-
        Select the passive form of the sentence.
        The board has declared the results.
      options:
        - The results have been declared by the board.
        - The results has been declared by the board.
        - The results had been declared by the board.
        - The results are being declared by the board.
      solution: The present perfect passive is ‘has/have been + past participle’. ‘Results’ is plural, so ‘has’ becomes ‘have’.
  - id: english-sentences-023
    topicId: voice
    level: medium
    en:
      stem: |-
        Select the passive form of the sentence.
        Did the postman deliver the parcel?
      options:
        - Was the parcel delivered by the postman?
        - Is the parcel delivered by the postman?
        - Did the parcel delivered by the postman?
        - Had the parcel been delivered by the postman?
      solution: A simple past question with ‘did’ becomes ‘was/were + subject + past participle’.
  - id: english-sentences-024
    topicId: voice
    level: medium
    en:
      stem: |-
        Select the passive form of the sentence.
        Switch off the lights.
      options:
        - Let the lights be switched off.
        - Let the lights switch off.
        - The lights are switched off.
        - Let the lights been switched off.
      solution: A command becomes passive with ‘let + object + be + past participle’.
  - id: english-sentences-025
    topicId: voice
    level: medium
    en:
      stem: |-
        Select the active form of the sentence.
        The tickets had been booked by my cousin.
      options:
        - My cousin had booked the tickets.
        - My cousin has booked the tickets.
        - My cousin was booking the tickets.
        - My cousin had been booking the tickets.
      solution: ‘Had been booked’ is the past perfect passive. Dropping ‘been’ gives the active ‘had booked’.
  - id: english-sentences-026
    topicId: voice
    level: medium
    en:
      stem: |-
        Select the passive form of the sentence.
        Who painted this picture?
      options:
        - By whom was this picture painted?
        - By whom is this picture painted?
        - Who was painted by this picture?
        - By whom this picture was painted?
      solution: ‘Who’ becomes ‘by whom’, and the auxiliary stays before the subject because it is still a question.
  - id: english-sentences-027
    topicId: narration
    level: medium
    en:
      stem: |-
        Select the indirect form of the sentence.
        She said to me, “Where do you live?”
      options:
        - She asked me where I lived.
        - She asked me where did I live.
        - She told me where I lived.
        - She asked me that where I lived.
      solution: A reported question uses statement order and drops ‘do’. The question word joins the clauses, so ‘that’ is not used.
  - id: english-sentences-028
    topicId: narration
    level: medium
    en:
      stem: |-
        Select the indirect form of the sentence.
        Father said to Arun, “Have you finished your work?”
      options:
        - Father asked Arun if he had finished his work.
        - Father asked Arun had he finished your work.
        - Father told Arun that he had finished his work.
        - Father asked Arun if he has finished your work.
      solution: A yes/no question is reported with ‘if’ or ‘whether’. The present perfect becomes the past perfect.
  - id: english-sentences-029
    topicId: narration
    level: medium
    en:
      stem: |-
        Select the indirect form of the sentence.
        The teacher said, “Water expands when it freezes.”
      options:
        - The teacher said that water expands when it freezes.
        - The teacher said that water had expanded when it froze.
        - The teacher asked if water expands when it freezes.
        - The teacher said that water expanded when it freezes.
      solution: A general truth keeps the present tense even after a past reporting verb.
  - id: english-sentences-030
    topicId: narration
    level: medium
    en:
      stem: |-
        Select the indirect form of the sentence.
        Vikas said, “I sold my scooter yesterday.”
      options:
        - Vikas said that he had sold his scooter the day before.
        - Vikas said that he had sold his scooter the next day.
        - Vikas said that he has sold his scooter the day before.
        - Vikas said that he was selling his scooter the day before.
      solution: The simple past becomes the past perfect, and ‘yesterday’ becomes ‘the day before’ or ‘the previous day’.
  - id: english-sentences-031
    topicId: narration
    level: medium
    en:
      stem: |-
        Select the indirect form of the sentence.
        The old woman said to the boy, “Please carry my bag.”
      options:
        - The old woman requested the boy to carry her bag.
        - The old woman ordered the boy to carry her bag.
        - The old woman requested the boy to carry his bag.
        - The old woman requested the boy that carry her bag.
      solution: ‘Please’ is conveyed by ‘requested’, followed by an infinitive. ‘My’ refers to the woman and becomes ‘her’.
  - id: english-sentences-032
    topicId: narration
    level: medium
    en:
      stem: |-
        Select the direct form of the sentence.
        The guard warned us not to touch the wire.
      options:
        - The guard said to us, “Do not touch the wire.”
        - The guard said to us, “You did not touch the wire.”
        - The guard said to us, “Not to touch the wire.”
        - The guard said to us, “I will not touch the wire.”
      solution: ‘Not to + verb’ reports a negative command, which begins with ‘Do not’ in direct speech.
  - id: english-sentences-033
    topicId: sentence-order
    level: medium
    en:
      stem: |-
        Arrange the sentences to form a coherent paragraph.
        P. As a result, waves cannot easily wash the shore away.
        Q. These roots hold the mud together.
        R. They have thick, tangled roots.
        S. Mangroves grow along tropical coasts.
      options:
        - SRQP
        - SQRP
        - RSQP
        - SPRQ
      solution: S introduces mangroves and R their roots. ‘These roots’ (Q) must follow R, and P states the result.
  - id: english-sentences-034
    topicId: sentence-order
    level: medium
    en:
      stem: |-
        Arrange the sentences to form a coherent paragraph.
        P. To end this hardship, the villagers dug a pond.
        Q. It filled up in the very first monsoon.
        R. The village once had no source of water.
        S. Women therefore walked miles to fetch it.
      options:
        - RSPQ
        - RPSQ
        - SRQP
        - RPQS
      solution: The lack of water (R) causes the long walk (S), which is ‘this hardship’ in P. ‘It’ in Q is the pond.
  - id: english-sentences-035
    topicId: sentence-order
    level: medium
    en:
      stem: |-
        Arrange the parts to form a meaningful sentence.
        P. that even the judges
        Q. so movingly
        R. had tears in their eyes
        S. the young girl sang
      options:
        - SQPR
        - SPQR
        - QSRP
        - SRQP
      solution: "‘So’ must lead into ‘that’: ‘The young girl sang so movingly that even the judges had tears in their eyes.’"
  - id: english-sentences-036
    topicId: sentence-order
    level: medium
    en:
      stem: |-
        Arrange the sentences to form a coherent paragraph.
        P. Long ago, people exchanged goods for other goods.
        Q. But it was hard to find someone who wanted what you had.
        R. Later still, paper notes replaced the heavier coins.
        S. Coins solved this problem because everyone accepted them.
      options:
        - PQSR
        - PSQR
        - PRQS
        - QPRS
      solution: Barter (P) has a difficulty (Q), which is ‘this problem’ in S. ‘Later still’ places R at the end.
  - id: english-sentences-037
    topicId: sentence-order
    level: medium
    en:
      stem: |-
        Arrange the sentences to form a coherent paragraph.
        P. One is to earn more.
        Q. The other is to spend less.
        R. There are two ways to save more money.
        S. Of the two, the second is usually easier.
      options:
        - RPQS
        - RQPS
        - PQRS
        - RSQP
      solution: R announces two ways, ‘one’ (P) comes before ‘the other’ (Q), and S compares them.
  - id: english-sentences-038
    topicId: sentence-order
    level: medium
    en:
      stem: |-
        Arrange the parts to form a meaningful sentence.
        P. will not be allowed
        Q. to enter the hall
        R. who arrive after the bell
        S. those candidates
      options:
        - SRPQ
        - SPRQ
        - RSPQ
        - SQRP
      solution: "The who-clause follows the noun that it describes: ‘Those candidates who arrive after the bell will not be allowed to enter the hall.’"
  - id: english-sentences-039
    topicId: sentence-order
    level: medium
    en:
      stem: |-
        Arrange the sentences to form a coherent paragraph.
        P. This dance tells the others where the flowers are.
        Q. When she finds some, she flies back to the hive.
        R. A scout bee sets out to look for flowers.
        S. There she performs a kind of dance.
      options:
        - RQSP
        - RSQP
        - QRSP
        - RSPQ
      solution: ‘Some’ in Q means the flowers of R, ‘there’ in S is the hive, and ‘this dance’ in P follows S.
  - id: english-sentences-040
    topicId: sentence-order
    level: medium
    en:
      stem: |-
        Arrange the sentences to form a coherent paragraph.
        P. Instead of giving up, she studied her mistakes.
        Q. Farah failed her first driving test.
        R. A month of such practice earned her the licence.
        S. Most of them were in parking, so she practised it daily.
      options:
        - QPSR
        - QSPR
        - PQRS
        - QRPS
      solution: The failure (Q) leads to a review (P). ‘Them’ in S means the mistakes, and ‘such practice’ in R follows S.
  - id: english-sentences-041
    topicId: voice
    level: hard
    en:
      stem: |-
        Select the passive form of the sentence.
        The neighbours were looking after the children.
      options:
        - The children were being looked after by the neighbours.
        - The children were being looked by the neighbours.
        - The children had been looked after by the neighbours.
        - The children were been looked after by the neighbours.
      solution: The past continuous passive is ‘were being + past participle’. A phrasal verb keeps its particle, even just before ‘by’.
  - id: english-sentences-042
    topicId: voice
    level: hard
    en:
      stem: |-
        Select the passive form of the sentence.
        The officer made the recruits clean the barracks.
      options:
        - The recruits were made to clean the barracks by the officer.
        - The recruits were made clean the barracks by the officer.
        - The recruits had been made to clean the barracks by the officer.
        - The officer was made to clean the barracks by the recruits.
      solution: ‘Make’ takes a bare infinitive in the active voice but needs ‘to’ in the passive.
  - id: english-sentences-043
    topicId: voice
    level: hard
    en:
      stem: |-
        Select the passive form of the sentence.
        You should have informed the police.
      options:
        - The police should have been informed.
        - The police should be informed.
        - The police should have informed you.
        - The police should have being informed.
      solution: A perfect modal becomes ‘modal + have been + past participle’. ‘Should be informed’ loses the past meaning.
  - id: english-sentences-044
    topicId: voice
    level: hard
    en:
      stem: |-
        Select the passive form of the sentence.
        It is time to ring the bell.
      options:
        - It is time for the bell to be rung.
        - It is time for the bell to be rang.
        - It was time for the bell to be rung.
        - It is time for the bell being rung.
      solution: The pattern is ‘it is time for + object + to be + past participle’. The forms are ring, rang, rung.
  - id: english-sentences-045
    topicId: voice
    level: hard
    en:
      stem: |-
        Select the active form of the sentence.
        Why was the loan not sanctioned by the manager?
      options:
        - Why did the manager not sanction the loan?
        - Why has the manager not sanctioned the loan?
        - Why the manager did not sanction the loan?
        - Why was the manager not sanctioning the loan?
      solution: A simple past passive question becomes ‘did + subject + base verb’, with ‘did’ kept before the subject.
  - id: english-sentences-046
    topicId: voice
    level: hard
    en:
      stem: |-
        Select the passive form of the sentence.
        The contractor will have completed the flyover by May.
      options:
        - The flyover will have been completed by May.
        - The flyover would have been completed by May.
        - The flyover will be being completed by May.
        - The flyover will have being completed by May.
      solution: The future perfect passive is ‘will have been + past participle’. The doer may be left out when it is obvious.
  - id: english-sentences-047
    topicId: narration
    level: hard
    en:
      stem: |-
        Select the indirect form of the sentence.
        The tourist said, “What a tall tower this is!”
      options:
        - The tourist exclaimed that it was a very tall tower.
        - The tourist asked what kind of tall tower it was.
        - The tourist exclaimed that what a tall tower it was.
        - The tourist exclaimed that it had been a tall tower.
      solution: An exclamation is reported as a statement after ‘exclaimed that’. ‘What a’ is replaced by an intensifier such as ‘very’.
  - id: english-sentences-048
    topicId: narration
    level: hard
    en:
      stem: |-
        Select the indirect form of the sentence.
        Rina said to us, “Let us start a reading club.”
      options:
        - Rina suggested that we should start a reading club.
        - Rina requested us to let her start a reading club.
        - Rina suggested us to start a reading club.
        - Rina told us that we had started a reading club.
      solution: ‘Let us’ makes a proposal and is reported with ‘suggested that … should’. ‘Suggest’ cannot take an object plus an infinitive.
  - id: english-sentences-049
    topicId: narration
    level: hard
    en:
      stem: |-
        Select the indirect form of the sentence.
        Grandmother said to me, “May you live long!”
      options:
        - Grandmother wished that I might live long.
        - Grandmother asked whether I might live long.
        - Grandmother wished that she might live long.
        - Grandmother told me that I would live long.
      solution: A blessing is reported with ‘wished’ or ‘prayed’, and ‘may’ becomes ‘might’. ‘You’ refers to the listener.
  - id: english-sentences-050
    topicId: narration
    level: hard
    en:
      stem: |-
        Select the indirect form of the sentence.
        The witness said, “I was waiting here at noon.”
      options:
        - The witness said that he had been waiting there at noon.
        - The witness said that he has been waiting there at noon.
        - The witness said that he would be waiting there at noon.
        - The witness said that he had to be waiting here at noon.
      solution: The past continuous becomes the past perfect continuous, and ‘here’ becomes ‘there’.
  - id: english-sentences-051
    topicId: narration
    level: hard
    en:
      stem: |-
        Select the direct form of the sentence.
        The clerk asked me whether I had received the notice the previous week.
      options:
        - The clerk said to me, “Did you receive the notice last week?”
        - The clerk said to me, “Will you receive the notice next week?”
        - The clerk said to me, “Had I received the notice last week?”
        - The clerk said to me, “Whether you received the notice last week?”
      solution: ‘Whether’ signals a yes/no question. The past perfect returns to the simple past and ‘the previous week’ to ‘last week’.
  - id: english-sentences-052
    topicId: narration
    level: hard
    en:
      stem: |-
        Select the indirect form of the sentence.
        The porter said to me, “Shall I carry your trunk?”
      options:
        - The porter asked me whether he should carry my trunk.
        - The porter asked me whether I should carry his trunk.
        - The porter asked me whether should he carry my trunk.
        - The porter informed me that he would carry my trunk.
      solution: When ‘shall I’ makes an offer or asks for instructions, it is reported with ‘should’, in statement order.
  - id: english-sentences-053
    topicId: sentence-order
    level: hard
    en:
      stem: |-
        Arrange the sentences to form a coherent paragraph.
        P. Widening a congested road seems an obvious cure for jams.
        Q. With these newcomers, the road is soon as crowded as before.
        R. That relief, however, draws in people who earlier avoided driving.
        S. For a few months, traffic does move faster.
      options:
        - PSRQ
        - PRSQ
        - SPQR
        - PQSR
      solution: S concedes the gain promised in P. ‘That relief’ (R) refers to S, and ‘these newcomers’ (Q) to the people in R.
  - id: english-sentences-054
    topicId: sentence-order
    level: hard
    en:
      stem: |-
        Arrange the sentences to form a coherent paragraph.
        P. A narrow one, by contrast, records a dry year.
        Q. By reading such sequences, scientists reconstruct past climates.
        R. A wide ring shows that the year was wet.
        S. Many trees add one ring of wood each year.
      options:
        - SRPQ
        - SPRQ
        - RPSQ
        - SQRP
      solution: S introduces rings. ‘A narrow one, by contrast’ (P) needs the wide ring of R before it, and Q draws the conclusion.
  - id: english-sentences-055
    topicId: sentence-order
    level: hard
    en:
      stem: |-
        Arrange the sentences to form a coherent paragraph.
        P. Nor could they afford the fees of the distant town school.
        Q. It was for such families that Savita opened her evening class.
        R. The brick-kiln workers could not spare their children during the day.
        S. Within a year, it had forty pupils.
      options:
        - RPQS
        - RQPS
        - PRQS
        - QSPR
      solution: ‘Nor’ (P) adds to the negative in R. ‘Such families’ (Q) sums up both, and ‘it’ in S is the class.
  - id: english-sentences-056
    topicId: sentence-order
    level: hard
    en:
      stem: |-
        Arrange the parts to form a meaningful sentence.
        P. as the habit of questioning them
        Q. what marks a good scientist
        R. a store of accepted facts
        S. is not so much
      options:
        - QSRP
        - QRSP
        - RSQP
        - QRPS
      solution: "‘Not so much’ pairs with ‘as’, and ‘them’ must follow ‘facts’: ‘What marks a good scientist is not so much a store of accepted facts as the habit of questioning them.’"
  - id: english-sentences-057
    topicId: sentence-order
    level: hard
    en:
      stem: |-
        Arrange the sentences to form a coherent paragraph.
        P. An antibiotic kills most of the bacteria that it meets.
        Q. These survivors multiply and pass on their resistance.
        R. In time, therefore, the same drug stops working.
        S. A few, though, happen to withstand it.
      options:
        - PSQR
        - PQSR
        - PRSQ
        - SPQR
      solution: ‘Most’ in P is answered by ‘a few’ in S. They are ‘these survivors’ in Q, and R gives the outcome.
  - id: english-sentences-058
    topicId: sentence-order
    level: hard
    en:
      stem: |-
        Arrange the sentences to form a coherent paragraph.
        P. Recording the elders who hold it is thus an urgent task.
        Q. The former can wait in a library for centuries.
        R. The latter, being unwritten, dies with its last speaker.
        S. A community has both written and oral knowledge.
      options:
        - SQRP
        - SPQR
        - QRSP
        - SQPR
      solution: S names two kinds of knowledge, taken up as ‘the former’ (Q) and ‘the latter’ (R). P concludes from the danger described in R.
  - id: english-sentences-059
    topicId: sentence-order
    level: hard
    en:
      stem: |-
        Arrange the sentences to form a coherent paragraph.
        P. A poor harvest pushes onions to a record price.
        Q. Having burnt their fingers, they sow less, and the price climbs again.
        R. Tempted by it, thousands of farmers switch to the crop.
        S. The glut that follows sends the price crashing.
      options:
        - PRSQ
        - PSRQ
        - RPQS
        - PSQR
      solution: The record price (P) tempts farmers (R), whose planting causes the glut (S). Their losses explain Q.
  - id: english-sentences-060
    topicId: sentence-order
    level: hard
    en:
      stem: |-
        Arrange the sentences to form a coherent paragraph.
        P. Nobody in all those years gave it a second glance.
        Q. Only when it was cleaned did a signature emerge.
        R. The name was that of a celebrated artist.
        S. For decades a grimy painting hung in the school corridor.
      options:
        - SPQR
        - SQPR
        - PSRQ
        - PQSR
      solution: ‘All those years’ (P) refers to the decades of S. The signature appears in Q, and ‘the name’ in R explains it.
  - id: english-sentences-061
    topicId: voice
    level: advanced
    en:
      stem: |-
        Select the passive form of the sentence.
        People believe that the sculptor left the city years ago.
      options:
        - The sculptor is believed to have left the city years ago.
        - The sculptor was believed to leave the city years ago.
        - The sculptor is believed to have been left the city years ago.
        - The sculptor is believed to be leaving the city years ago.
      solution: The belief is present, so ‘is believed’ is used. The leaving came earlier, which needs the perfect infinitive ‘to have left’.
  - id: english-sentences-062
    topicId: voice
    level: advanced
    en:
      stem: |-
        Select the passive form of the sentence.
        She resents people telling her what to do.
      options:
        - She resents being told what to do.
        - She is resented for telling what to do.
        - She resents to be told what to do.
        - She is being resented and told what to do.
      solution: The passive of an -ing form is ‘being + past participle’. ‘Resent’ does not take an infinitive.
  - id: english-sentences-063
    topicId: voice
    level: advanced
    en:
      stem: |-
        Select the form in which both clauses are correctly made passive.
        They had sealed the shop before they questioned the owner.
      options:
        - The shop had been sealed before the owner was questioned.
        - The shop was sealed before the owner had been questioning.
        - The shop has been sealed before the owner is questioned.
        - The shop had been sealed before they questioned the owner.
      solution: "Each clause keeps its own tense: ‘had sealed’ becomes ‘had been sealed’ and ‘questioned’ becomes ‘was questioned’."
  - id: english-sentences-064
    topicId: voice
    level: advanced
    en:
      stem: |-
        Which of these sentences can be changed into the passive voice?
        I. The accident occurred at dawn.
        II. The crowd laughed at the clown.
        III. The trust gave her a scholarship.
      options:
        - II and III only
        - I and III only
        - III only
        - I, II and III
      solution: ‘The clown was laughed at’ and ‘She was given a scholarship’ are both possible. ‘Occur’ takes no object and has no passive.
  - id: english-sentences-065
    topicId: voice
    level: advanced
    en:
      stem: |-
        Select the active form of the sentence.
        Had the warning been heeded by the captain, the cargo would have been saved by the crew.
      options:
        - Had the captain heeded the warning, the crew would have saved the cargo.
        - Had the captain been heeding the warning, the crew would save the cargo.
        - If the captain heeded the warning, the crew would save the cargo.
        - If the captain heeded the warning, the crew will have saved the cargo.
      solution: Removing ‘been’ from each clause gives ‘had heeded’ and ‘would have saved’. The unreal past condition is unchanged.
  - id: english-sentences-066
    topicId: voice
    level: advanced
    en:
      stem: |-
        Select the passive form of the sentence.
        Nobody has ever taken any notice of her complaints.
      options:
        - No notice has ever been taken of her complaints.
        - No notice has never been taken of her complaints.
        - Her complaints have never been taken any notice.
        - No notice had ever been taken of her complaints.
      solution: The negative moves from ‘nobody’ to ‘no notice’, so ‘ever’ stays. The preposition ‘of’ and the present perfect must both be kept.
  - id: english-sentences-067
    topicId: narration
    level: advanced
    en:
      stem: |-
        Select the indirect form of the sentence.
        Lata said to me, “I have lost my key. Can you lend me yours?”
      options:
        - Lata told me that she had lost her key and asked if I could lend her mine.
        - Lata told me that she had lost her key and that I could lend her mine.
        - Lata told me that she had lost my key and asked if I could lend her hers.
        - Lata asked me if she had lost her key and whether I could lend her mine.
      solution: A statement and a question need separate reporting verbs, ‘told’ and ‘asked’. ‘Yours’ refers to the listener and becomes ‘mine’.
  - id: english-sentences-068
    topicId: narration
    level: advanced
    en:
      stem: |-
        Select the indirect form of the sentence.
        He said, “If I had left earlier, I would have caught the train.”
      options:
        - He said that if he had left earlier, he would have caught the train.
        - He said that if he would have left earlier, he would have caught the train.
        - He said that if he had left earlier, he had caught the train.
        - He said that if he would have left earlier, he had caught the train.
      solution: The past perfect and ‘would have’ cannot move further back, so only the pronouns change.
  - id: english-sentences-069
    topicId: narration
    level: advanced
    en:
      stem: |-
        Select the sentence that best reports the exchange.
        “You leaked the file,” said the editor. “No, I did not,” said Mohan.
      options:
        - The editor accused Mohan of leaking the file, but he denied doing so.
        - The editor accused Mohan for leaking the file, but he denied doing so.
        - The editor accused Mohan of leaking the file, but he refused to do so.
        - The editor accused Mohan for leaking the file, but he refused to do so.
      solution: ‘Accuse’ takes ‘of’, and ‘deny’ takes an -ing form. One denies a charge but refuses a request.
  - id: english-sentences-070
    topicId: narration
    level: advanced
    en:
      stem: |-
        Select the direct form of the sentence.
        The student respectfully asked the principal if he might leave early that day.
      options:
        - The student said to the principal, “Sir, may I leave early today?”
        - The student said to the principal, “Sir, may you leave early today?”
        - The student said to the principal, “Sir, I might leave early today.”
        - The student said to the principal, “Sir, did I leave early that day?”
      solution: ‘Respectfully’ stands for ‘Sir’, and ‘asked if he might’ reports the request ‘may I’. ‘That day’ returns to ‘today’.
  - id: english-sentences-071
    topicId: narration
    level: advanced
    en:
      stem: |-
        Which sentences are correctly reported?
        I. “Don’t forget to vote,” she said. → She reminded me to vote.
        II. “I’m sorry I shouted,” he said. → He apologised to shout.
        III. “You really must stay,” she said. → She insisted me to stay.
      options:
        - I only
        - I and II only
        - I and III only
        - II and III only
      solution: ‘Remind someone to’ is a correct pattern. ‘Apologise’ needs ‘for shouting’, and ‘insist’ needs ‘on my staying’ or ‘that I stay’.
  - id: english-sentences-072
    topicId: narration
    level: advanced
    en:
      stem: |-
        Select the indirect form of the sentence.
        The detective said, “The intruder must have known where the safe is.”
      options:
        - The detective said that the intruder must have known where the safe was.
        - The detective said that the intruder was obliged to know where the safe was.
        - The detective said that the intruder must had known where the safe was.
        - The detective said that the intruder must have known where was the safe.
      solution: ‘Must have’ expresses a deduction and stays unchanged. Only ‘must’ of obligation can become ‘had to’.
  - id: english-sentences-073
    topicId: sentence-order
    level: advanced
    en:
      stem: |-
        Arrange the sentences to form a coherent paragraph.
        P. Once rewards depend on it, however, people learn to raise the number alone.
        Q. A statistic is usually chosen because it reflects something we value.
        R. The school then looks better although its pupils know no more.
        S. A school judged by pass rates, for instance, may hold back weak candidates.
        T. A measure, in short, is spoilt by being made a target.
      options:
        - QPSRT
        - QSPRT
        - QPRST
        - TSQPR
      solution: Q states the purpose and P the twist. S illustrates P, ‘the school then’ (R) continues S, and ‘in short’ (T) concludes.
  - id: english-sentences-074
    topicId: sentence-order
    level: advanced
    en:
      stem: |-
        Arrange the sentences to form a coherent paragraph.
        P. This inference overlooks the flimsy ones, which fell down long ago.
        Q. Old buildings often strike us as remarkably solid.
        R. What we are admiring is thus a filtered sample.
        S. From this we infer that our ancestors always built well.
        T. A similar filtering makes old songs seem better than new ones.
      options:
        - QSPRT
        - QPSRT
        - SQPTR
        - QPRST
      solution: The impression (Q) leads to an inference (S), which P attacks. R names the filter, and ‘a similar filtering’ (T) must follow it.
  - id: english-sentences-075
    topicId: sentence-order
    level: advanced
    en:
      stem: |-
        The first and last sentences are given. Arrange the rest.
        First: Every map distorts the earth.
        P. Navigators gladly accept that price, since angles matter most at sea.
        Q. The mapmaker must therefore choose what to preserve.
        R. The reason is that a globe cannot be flattened without stretching.
        S. One who keeps angles true has to sacrifice area.
        Last: A geographer comparing the sizes of countries would not.
      options:
        - RQSP
        - RQPS
        - RSPQ
        - SPRQ
      solution: R explains the opening, Q draws the consequence and S gives a case. ‘That price’ (P) is the loss of area, and the last sentence contrasts with P.
  - id: english-sentences-076
    topicId: sentence-order
    level: advanced
    en:
      stem: |-
        When these sentences form a coherent paragraph, which comes third?
        P. That very withdrawal drains its cash.
        Q. A rumour spreads that a sound bank is in trouble.
        R. The rumour has thus made itself true.
        S. Alarmed by it, depositors rush to withdraw their savings.
        T. With no cash left, the bank really does fail.
      options:
        - P
        - S
        - T
        - R
      solution: "The order is QSPTR: rumour, rush, drained cash, failure and conclusion. ‘That very withdrawal’ ties P to S."
  - id: english-sentences-077
    topicId: sentence-order
    level: advanced
    en:
      stem: |-
        Arrange the sentences to form a coherent paragraph.
        P. The unburnt litter piled up year after year.
        Q. Foresters once put out every small fire in the belief that they were protecting the woods.
        R. Chastened by such disasters, many now light controlled fires themselves.
        S. Those fires, it turned out, had been clearing the forest floor of litter.
        T. When it finally caught, the blaze destroyed even the tallest trees.
      options:
        - QSPTR
        - QPTRS
        - QSTPR
        - SQPRT
      solution: ‘Those fires’ (S) follows Q and introduces the litter that piles up in P. ‘It’ catches fire in T, and ‘such disasters’ (R) ends the account.
  - id: english-sentences-078
    topicId: sentence-order
    level: advanced
    en:
      stem: |-
        Three of these sentences form a coherent paragraph. Select them in the right order.
        P. A translator who keeps the first often loses the second.
        Q. Poetry books seldom sell as well as novels.
        R. A poem has both a meaning and a music.
        S. Faced with this loss, some prefer to write a fresh poem altogether.
      options:
        - RPS
        - RQS
        - QRP
        - RSP
      solution: ‘The first’ and ‘the second’ in P are the meaning and music of R, and ‘this loss’ in S follows P. Q, about sales, does not belong.
  - id: english-sentences-079
    topicId: sentence-order
    level: advanced
    en:
      stem: |-
        The first and last sentences are given. Arrange the rest.
        First: A village pasture is open to every herder.
        P. Its cost, in lost grass, is shared by all.
        Q. But when everyone reasons in this way, the grass disappears.
        R. The profit from an extra cow goes to its owner alone.
        S. Weighing the two, each herder sensibly adds another animal.
        Last: Sensible private choices have produced a public ruin.
      options:
        - RPSQ
        - RSPQ
        - PRQS
        - SRPQ
      solution: The profit (R) and ‘its cost’ (P) are ‘the two’ weighed in S. Q extends that reasoning to everyone and leads to the last sentence.
  - id: english-sentences-080
    topicId: sentence-order
    level: advanced
    en:
      stem: |-
        Arrange the sentences to form a coherent paragraph.
        P. Neither objection survived the first year of operation.
        Q. Others feared that its fares would keep the poor away.
        R. The proposed ferry service had many critics.
        S. The boats ran full, and mostly with daily-wage workers.
        T. Some predicted that it would find no passengers at all.
      options:
        - RTQPS
        - RQTPS
        - RTPQS
        - TQRSP
      solution: ‘Some’ (T) precedes ‘others’ (Q), and both expand R. ‘Neither objection’ (P) needs the two, and S gives the proof.
  - id: english-sentences-081
    topicId: voice
    level: easy
    reserved: true
    en:
      stem: |-
        Select the passive form of the sentence.
        The cat did not drink the milk.
      options:
        - The milk was not drunk by the cat.
        - The milk is not drunk by the cat.
        - The milk did not drunk by the cat.
        - The milk had not been drunk by the cat.
      solution: ‘Did not + verb’ becomes ‘was not + past participle’. The forms are drink, drank, drunk.
  - id: english-sentences-082
    topicId: narration
    level: medium
    reserved: true
    en:
      stem: |-
        Select the indirect form of the sentence.
        The tailor said to me, “I will stitch your shirt tomorrow.”
      options:
        - The tailor told me that he would stitch my shirt the next day.
        - The tailor told me that I would stitch his shirt the next day.
        - The tailor told me that he would stitch my shirt the day before.
        - The tailor said me that he would stitch my shirt the next day.
      solution: ‘Said to’ becomes ‘told’, ‘will’ becomes ‘would’ and ‘tomorrow’ becomes ‘the next day’.
  - id: english-sentences-083
    topicId: sentence-order
    level: medium
    reserved: true
    en:
      stem: |-
        Arrange the sentences to form a coherent paragraph.
        P. The shreds are soaked until they turn into pulp.
        Q. Waste paper is first sorted and shredded.
        R. The pulp is then pressed into thin sheets.
        S. Once dry, these are rolled up for sale.
      options:
        - QPRS
        - QRPS
        - PQSR
        - QPSR
      solution: "Each step picks up the product of the one before: shreds (Q, P), pulp (P, R) and sheets (R, S)."
  - id: english-sentences-084
    topicId: sentence-order
    level: hard
    reserved: true
    en:
      stem: |-
        Arrange the sentences to form a coherent paragraph.
        P. Such familiarity is easily mistaken for knowledge.
        Q. Rereading a chapter makes its sentences look familiar.
        R. It is wiser, then, to test oneself well before that day.
        S. The mistake comes to light only on the day of the examination.
      options:
        - QPSR
        - QSPR
        - PQRS
        - QPRS
      solution: ‘Such familiarity’ (P) follows Q, ‘the mistake’ (S) follows P, and ‘that day’ (R) refers to the examination in S.
