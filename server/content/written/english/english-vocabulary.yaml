id: english-vocabulary
subjectId: english
title:
  en: Vocabulary
  hi: अंग्रेज़ी शब्द-भंडार
topics:
  - id: synonyms
    title:
      en: Synonyms
      hi: समानार्थी शब्द
  - id: antonyms
    title:
      en: Antonyms
      hi: विपरीतार्थी शब्द
  - id: spelling
    title:
      en: Spelling
      hi: वर्तनी
questions:
  - id: english-vocabulary-001
    topicId: synonyms
    level: easy
    en:
      stem: Select the synonym of ‘rapid’.
      options:
        - Swift
        - Steady
        - Rough
        - Silent
      solution: ‘Rapid’ and ‘swift’ both mean very fast. ‘Steady’ describes an even pace, not a high one.
  - id: english-vocabulary-002
    topicId: synonyms
    level: easy
    en:
      stem: Select the synonym of ‘weary’.
      options:
        - Tired
        - Careful
        - Angry
        - Hungry
      solution: A weary person is tired after long effort. Do not confuse it with ‘wary’, which means careful.
  - id: english-vocabulary-003
    topicId: synonyms
    level: easy
    en:
      stem: Select the synonym of ‘mend’.
      options:
        - Repair
        - Measure
        - Borrow
        - Throw
      solution: To mend something is to repair it, as in ‘mend a torn shirt’. To ‘mend your ways’ is to improve your behaviour.
  - id: english-vocabulary-004
    topicId: synonyms
    level: easy
    en:
      stem: Select the synonym of ‘enormous’.
      options:
        - Huge
        - Ordinary
        - Hollow
        - Ugly
      solution: ‘Enormous’ means very large in size or amount. ‘Immense’ and ‘gigantic’ have the same sense.
  - id: english-vocabulary-005
    topicId: synonyms
    level: easy
    en:
      stem: Select the synonym of ‘assist’.
      options:
        - Help
        - Demand
        - Oppose
        - Judge
      solution: To assist someone is to help them; the noun is ‘assistance’. To demand firmly is to ‘insist’.
  - id: english-vocabulary-006
    topicId: synonyms
    level: easy
    en:
      stem: Select the synonym of ‘vacant’.
      options:
        - Empty
        - Distant
        - Costly
        - Dirty
      solution: A vacant seat or house is empty. An unfilled post is likewise called a vacancy.
  - id: english-vocabulary-007
    topicId: synonyms
    level: easy
    en:
      stem: Select the synonym of ‘courteous’.
      options:
        - Polite
        - Fearless
        - Lawful
        - Curious
      solution: A courteous person shows courtesy, or good manners. The similar-looking ‘courageous’ means fearless.
  - id: english-vocabulary-008
    topicId: antonyms
    level: easy
    en:
      stem: Select the antonym of ‘ancient’.
      options:
        - Modern
        - Historic
        - Ruined
        - Famous
      solution: ‘Ancient’ means belonging to the distant past, while ‘modern’ means belonging to the present time.
  - id: english-vocabulary-009
    topicId: antonyms
    level: easy
    en:
      stem: Select the antonym of ‘shallow’.
      options:
        - Deep
        - Narrow
        - Muddy
        - Flat
      solution: Shallow water has little depth, so the opposite is ‘deep’. ‘Narrow’ concerns width.
  - id: english-vocabulary-010
    topicId: antonyms
    level: easy
    en:
      stem: Select the antonym of ‘expand’.
      options:
        - Shrink
        - Stretch
        - Spread
        - Explain
      solution: To expand is to grow larger and to shrink is to grow smaller. ‘Contract’ is another opposite.
  - id: english-vocabulary-011
    topicId: antonyms
    level: easy
    en:
      stem: Select the antonym of ‘guilty’.
      options:
        - Innocent
        - Ashamed
        - Dishonest
        - Nervous
      solution: A guilty person has done wrong; an innocent one has not. The nouns are ‘guilt’ and ‘innocence’.
  - id: english-vocabulary-012
    topicId: antonyms
    level: easy
    en:
      stem: Select the antonym of ‘victory’.
      options:
        - Defeat
        - Triumph
        - Battle
        - Reward
      solution: Victory is winning and defeat is losing. ‘Triumph’ is a synonym of victory.
  - id: english-vocabulary-013
    topicId: antonyms
    level: easy
    en:
      stem: Select the antonym of ‘temporary’.
      options:
        - Permanent
        - Momentary
        - Occasional
        - Punctual
      solution: What is temporary lasts a short time; what is permanent lasts indefinitely. ‘Momentary’ means lasting only a moment.
  - id: english-vocabulary-014
    topicId: antonyms
    level: easy
    en:
      stem: Select the antonym of ‘humble’.
      options:
        - Proud
        - Modest
        - Gentle
        - Simple
      solution: A humble person does not think too highly of himself, unlike a proud one. ‘Modest’ is a synonym.
  - id: english-vocabulary-015
    topicId: spelling
    level: easy
    en:
      stem: |-
        Select the correct spelling to fill in the blank.
        Did you ____ my letter?
      options:
        - receive
        - recieve
        - receeve
        - riceive
      solution: ‘Receive’ has ‘ei’ after the c, like ‘deceive’ and ‘ceiling’.
  - id: english-vocabulary-016
    topicId: spelling
    level: easy
    en:
      stem: |-
        Select the correct spelling to fill in the blank.
        The shop will reopen ____.
      options:
        - tomorrow
        - tommorow
        - tommorrow
        - tomorow
      solution: ‘Tomorrow’ is ‘to’ + ‘morrow’, so it has one m and a double r.
  - id: english-vocabulary-017
    topicId: spelling
    level: easy
    en:
      stem: |-
        Select the correct spelling to fill in the blank.
        I missed the ____ of the film.
      options:
        - beginning
        - begining
        - beggining
        - beginninng
      solution: The final n of ‘begin’ doubles before -ing because the last syllable is stressed. The g stays single.
  - id: english-vocabulary-018
    topicId: spelling
    level: easy
    en:
      stem: |-
        Select the correct spelling to fill in the blank.
        She borrowed a novel from the ____.
      options:
        - library
        - libary
        - liberary
        - librery
      solution: ‘Library’ has an r on each side of the a and no e. Compare ‘librarian’.
  - id: english-vocabulary-019
    topicId: spelling
    level: easy
    en:
      stem: |-
        Select the correct spelling to fill in the blank.
        His uncle runs a small ____.
      options:
        - business
        - buisness
        - bussiness
        - busyness
      solution: The word for a trade or firm is ‘business’, with a silent i after a single s. ‘Busyness’ is the state of being busy.
  - id: english-vocabulary-020
    topicId: spelling
    level: easy
    en:
      stem: |-
        Select the correct spelling to fill in the blank.
        The ____ has opened a new hospital.
      options:
        - government
        - goverment
        - governmant
        - govarnment
      solution: ‘Government’ is ‘govern’ + ‘ment’. The n is often dropped in speech but is always written.
  - id: english-vocabulary-021
    topicId: synonyms
    level: medium
    en:
      stem: Select the most appropriate synonym of ‘diligent’.
      options:
        - Industrious
        - Intelligent
        - Sympathetic
        - Influential
      solution: ‘Diligent’ and ‘industrious’ both describe steady, careful hard work. They praise effort rather than cleverness.
  - id: english-vocabulary-022
    topicId: synonyms
    level: medium
    en:
      stem: Select the most appropriate synonym of ‘candid’.
      options:
        - Frank
        - Sweet
        - Cautious
        - Eligible
      solution: A candid remark is frank and truthful, even when unwelcome. The noun is ‘candour’.
  - id: english-vocabulary-023
    topicId: synonyms
    level: medium
    en:
      stem: Select the most appropriate synonym of ‘hinder’.
      options:
        - Obstruct
        - Follow
        - Encourage
        - Disguise
      solution: To hinder is to obstruct or delay progress. Something that does so is a hindrance.
  - id: english-vocabulary-024
    topicId: synonyms
    level: medium
    en:
      stem: Select the most appropriate synonym of ‘obsolete’.
      options:
        - Outdated
        - Stubborn
        - Complete
        - Essential
      solution: An obsolete thing is no longer used because something newer has replaced it. ‘Obstinate’ is the word for stubborn.
  - id: english-vocabulary-025
    topicId: synonyms
    level: medium
    en:
      stem: Select the most appropriate synonym of ‘peril’.
      options:
        - Danger
        - Treasure
        - Journey
        - Sorrow
      solution: Peril is serious danger, and a perilous journey is a dangerous one.
  - id: english-vocabulary-026
    topicId: synonyms
    level: medium
    en:
      stem: Select the most appropriate synonym of ‘reluctant’.
      options:
        - Unwilling
        - Dependable
        - Impatient
        - Unrelated
      solution: Someone reluctant is unwilling and therefore slow to act. Its opposite is ‘eager’.
  - id: english-vocabulary-027
    topicId: synonyms
    level: medium
    en:
      stem: Select the most appropriate synonym of ‘lucid’.
      options:
        - Clear
        - Fortunate
        - Profitable
        - Loose
      solution: A lucid explanation is clear and easy to follow. ‘Lucrative’ is the word for profitable.
  - id: english-vocabulary-028
    topicId: antonyms
    level: medium
    en:
      stem: Select the most appropriate antonym of ‘scarce’.
      options:
        - Abundant
        - Fearless
        - Inadequate
        - Valuable
      solution: ‘Scarce’ means in short supply and ‘abundant’ means plentiful. The word has nothing to do with ‘scare’.
  - id: english-vocabulary-029
    topicId: antonyms
    level: medium
    en:
      stem: Select the most appropriate antonym of ‘hostile’.
      options:
        - Friendly
        - Aggressive
        - Homeless
        - Cowardly
      solution: A hostile person behaves like an enemy, so the opposite is ‘friendly’. ‘Aggressive’ is close to hostile in meaning.
  - id: english-vocabulary-030
    topicId: antonyms
    level: medium
    en:
      stem: Select the most appropriate antonym of ‘conceal’.
      options:
        - Reveal
        - Disguise
        - Confuse
        - Cancel
      solution: To conceal is to hide; to reveal is to make known. Disguising is one way of concealing.
  - id: english-vocabulary-031
    topicId: antonyms
    level: medium
    en:
      stem: Select the most appropriate antonym of ‘barren’.
      options:
        - Fertile
        - Deserted
        - Uneven
        - Sterile
      solution: Barren land grows nothing, whereas fertile land gives good crops. ‘Sterile’ is a synonym of barren.
  - id: english-vocabulary-032
    topicId: antonyms
    level: medium
    en:
      stem: Select the most appropriate antonym of ‘frugal’.
      options:
        - Wasteful
        - Economical
        - Sturdy
        - Truthful
      solution: A frugal person spends sparingly, so ‘wasteful’ is the opposite. ‘Economical’ and ‘thrifty’ are synonyms.
  - id: english-vocabulary-033
    topicId: antonyms
    level: medium
    en:
      stem: Select the most appropriate antonym of ‘voluntary’.
      options:
        - Compulsory
        - Intentional
        - Charitable
        - Optional
      solution: A voluntary act is done by free choice; a compulsory one is required by a rule.
  - id: english-vocabulary-034
    topicId: antonyms
    level: medium
    en:
      stem: Select the most appropriate antonym of ‘trivial’.
      options:
        - Important
        - Negligible
        - Civilised
        - Frequent
      solution: A trivial matter has little importance. ‘Negligible’ and ‘petty’ are near synonyms, not opposites.
  - id: english-vocabulary-035
    topicId: spelling
    level: medium
    en:
      stem: |-
        Select the correct spelling to fill in the blank.
        The hostel can ____ ninety students.
      options:
        - accommodate
        - accomodate
        - acommodate
        - accommadate
      solution: ‘Accommodate’ doubles both the c and the m, and each pair is followed by o.
  - id: english-vocabulary-036
    topicId: spelling
    level: medium
    en:
      stem: |-
        Select the correct spelling to fill in the blank.
        It is a ____ to serve the country.
      options:
        - privilege
        - priviledge
        - privelege
        - previlege
      solution: ‘Privilege’ has i twice and then e twice. Unlike ‘knowledge’, it has no d.
  - id: english-vocabulary-037
    topicId: spelling
    level: medium
    en:
      stem: |-
        Select the correct spelling to fill in the blank.
        The lift is closed for ____.
      options:
        - maintenance
        - maintainance
        - maintenence
        - maintanance
      solution: The ‘tain’ of the verb ‘maintain’ becomes ‘ten’ in the noun, which ends in -ance.
  - id: english-vocabulary-038
    topicId: spelling
    level: medium
    en:
      stem: |-
        Select the correct spelling to fill in the blank.
        Do not ____ him in front of the guests.
      options:
        - embarrass
        - embarass
        - embarras
        - emberrass
      solution: ‘Embarrass’ has a double r and a double s. ‘Harass’, by contrast, has a single r.
  - id: english-vocabulary-039
    topicId: spelling
    level: medium
    en:
      stem: |-
        Select the correct spelling to fill in the blank.
        Fog is a common ____ in January.
      options:
        - occurrence
        - occurence
        - occurrance
        - ocurrence
      solution: ‘Occur’ doubles its r before the ending -ence, just as it does in ‘occurred’.
  - id: english-vocabulary-040
    topicId: spelling
    level: medium
    en:
      stem: |-
        Select the correct spelling to fill in the blank.
        The ____ will meet on Friday.
      options:
        - committee
        - commitee
        - comittee
        - committie
      solution: "‘Committee’ has three doubled letters: m, t and e."
  - id: english-vocabulary-041
    topicId: synonyms
    level: hard
    en:
      stem: Select the most appropriate synonym of ‘ephemeral’.
      options:
        - Fleeting
        - Heavenly
        - Delicate
        - Imaginary
      solution: ‘Ephemeral’ means lasting a very short time. ‘Ethereal’ is the word for heavenly or delicate.
  - id: english-vocabulary-042
    topicId: synonyms
    level: hard
    en:
      stem: Select the most appropriate synonym of ‘obdurate’.
      options:
        - Stubborn
        - Long-lived
        - Obscure
        - Submissive
      solution: An obdurate person refuses to change despite persuasion. The root ‘dur’ means hard.
  - id: english-vocabulary-043
    topicId: synonyms
    level: hard
    en:
      stem: Select the most appropriate synonym of ‘castigate’.
      options:
        - Rebuke
        - Classify
        - Imprison
        - Provoke
      solution: To castigate is to criticise or rebuke severely. ‘Instigate’ is the word for provoke.
  - id: english-vocabulary-044
    topicId: synonyms
    level: hard
    en:
      stem: Select the most appropriate synonym of ‘penury’.
      options:
        - Poverty
        - Repentance
        - Punishment
        - Solitude
      solution: Penury is extreme poverty. It is easily confused with ‘penitence’ (repentance) and ‘penalty’ (punishment).
  - id: english-vocabulary-045
    topicId: synonyms
    level: hard
    en:
      stem: Select the most appropriate synonym of ‘clandestine’.
      options:
        - Covert
        - Fated
        - Tribal
        - Violent
      solution: A clandestine meeting is kept secret, usually because it is not allowed. The opposite of ‘covert’ is ‘overt’.
  - id: english-vocabulary-046
    topicId: synonyms
    level: hard
    en:
      stem: Select the most appropriate synonym of ‘corroborate’.
      options:
        - Confirm
        - Cooperate
        - Corrode
        - Complicate
      solution: To corroborate a statement is to confirm it with evidence. To work together is to ‘collaborate’.
  - id: english-vocabulary-047
    topicId: synonyms
    level: hard
    en:
      stem: Select the most appropriate synonym of ‘sagacious’.
      options:
        - Wise
        - Legendary
        - Greedy
        - Drooping
      solution: A sagacious person shows sound judgement. The noun is ‘sagacity’; ‘rapacious’ means greedy.
  - id: english-vocabulary-048
    topicId: antonyms
    level: hard
    en:
      stem: Select the most appropriate antonym of ‘taciturn’.
      options:
        - Garrulous
        - Reticent
        - Tactless
        - Melancholy
      solution: A taciturn person says little, while a garrulous one talks too much. ‘Reticent’ is a near synonym of taciturn.
  - id: english-vocabulary-049
    topicId: antonyms
    level: hard
    en:
      stem: Select the most appropriate antonym of ‘exacerbate’.
      options:
        - Alleviate
        - Aggravate
        - Exaggerate
        - Investigate
      solution: To exacerbate a problem is to make it worse; to alleviate it is to ease it. ‘Aggravate’ is a synonym.
  - id: english-vocabulary-050
    topicId: antonyms
    level: hard
    en:
      stem: Select the most appropriate antonym of ‘zenith’.
      options:
        - Nadir
        - Pinnacle
        - Horizon
        - Meridian
      solution: The zenith is the highest point and the nadir the lowest. Both terms come from astronomy.
  - id: english-vocabulary-051
    topicId: antonyms
    level: hard
    en:
      stem: Select the most appropriate antonym of ‘exonerate’.
      options:
        - Convict
        - Absolve
        - Inherit
        - Summon
      solution: To exonerate is to clear of blame; to convict is to declare guilty. ‘Absolve’ is a synonym of exonerate.
  - id: english-vocabulary-052
    topicId: antonyms
    level: hard
    en:
      stem: Select the most appropriate antonym of ‘innocuous’.
      options:
        - Harmful
        - Ignorant
        - Invisible
        - Harmless
      solution: ‘Innocuous’ means causing no harm. It shares a Latin root with ‘noxious’, another of its opposites.
  - id: english-vocabulary-053
    topicId: antonyms
    level: hard
    en:
      stem: Select the most appropriate antonym of ‘sporadic’.
      options:
        - Constant
        - Scattered
        - Athletic
        - Contagious
      solution: Sporadic events happen now and then, at irregular intervals. Constant ones go on without a break.
  - id: english-vocabulary-054
    topicId: antonyms
    level: hard
    en:
      stem: Select the most appropriate antonym of ‘disparage’.
      options:
        - Praise
        - Belittle
        - Assemble
        - Equalise
      solution: To disparage is to speak of something as having little worth. It is not the verb of ‘disparity’, so ‘equalise’ is a trap.
  - id: english-vocabulary-055
    topicId: spelling
    level: hard
    en:
      stem: |-
        Select the incorrectly spelt word in the sentence.
        The lieutenant kept the warehouse under surveilance after a suspicious consignment arrived.
      options:
        - surveilance
        - lieutenant
        - suspicious
        - consignment
      solution: The correct form is ‘surveillance’, with a double l. It means close watch.
  - id: english-vocabulary-056
    topicId: spelling
    level: hard
    en:
      stem: |-
        Select the incorrectly spelt word in the sentence.
        A conscientious entrepreneur had the questionaire checked for discrepancies.
      options:
        - questionaire
        - conscientious
        - entrepreneur
        - discrepancies
      solution: ‘Questionnaire’ takes a double n, unlike ‘millionaire’.
  - id: english-vocabulary-057
    topicId: spelling
    level: hard
    en:
      stem: |-
        Select the incorrectly spelt word in the sentence.
        The mischievous child mimicked the pronounciation of the distinguished correspondent.
      options:
        - pronounciation
        - mischievous
        - mimicked
        - distinguished
      solution: "The verb is ‘pronounce’, but the noun drops an o: ‘pronunciation’. ‘Mimicked’ rightly adds k before -ed."
  - id: english-vocabulary-058
    topicId: spelling
    level: hard
    en:
      stem: |-
        Select the incorrectly spelt word in the sentence.
        The bureaucracy reached a concensus on miscellaneous rules of hygiene.
      options:
        - concensus
        - bureaucracy
        - miscellaneous
        - hygiene
      solution: ‘Consensus’ is related to ‘consent’, not to ‘census’, so its only c is the first letter.
  - id: english-vocabulary-059
    topicId: spelling
    level: hard
    en:
      stem: |-
        Select the incorrectly spelt word in the sentence.
        Her perseverence made her an indispensable liaison officer in the hierarchy.
      options:
        - perseverence
        - indispensable
        - liaison
        - hierarchy
      solution: ‘Perseverance’ ends in -ance. ‘Indispensable’ and ‘liaison’ are often misspelt but are correct here.
  - id: english-vocabulary-060
    topicId: spelling
    level: hard
    en:
      stem: |-
        Select the incorrectly spelt word in the sentence.
        The millenium celebrations commemorated a renaissance in rhythm and dance.
      options:
        - millenium
        - commemorated
        - renaissance
        - rhythm
      solution: ‘Millennium’ has a double l and a double n, from Latin ‘mille’ (thousand) and ‘annus’ (year).
  - id: english-vocabulary-061
    topicId: synonyms
    level: advanced
    en:
      stem: |-
        Select the word closest in meaning to ‘qualified’ as used here.
        The auditors gave the plan qualified approval, listing several doubts.
      options:
        - Conditional
        - Professional
        - Certified
        - Enthusiastic
      solution: Qualified approval is limited by reservations, as the listed doubts show. ‘Unqualified’ approval would be complete.
  - id: english-vocabulary-062
    topicId: synonyms
    level: advanced
    en:
      stem: |-
        Select the word closest in meaning to ‘brook’ as used here.
        The new director would brook no delay in the inquiry.
      options:
        - Tolerate
        - Announce
        - Channel
        - Anticipate
      solution: As a verb, ‘brook’ means tolerate and is nearly always used with a negative. The noun means a small stream.
  - id: english-vocabulary-063
    topicId: synonyms
    level: advanced
    en:
      stem: |-
        Select the word closest in meaning to ‘pedestrian’ as used here.
        After so much publicity, the speech turned out to be pedestrian.
      options:
        - Uninspired
        - Provocative
        - Hurried
        - Scholarly
      solution: As an adjective for speech or writing, ‘pedestrian’ means dull and unimaginative.
  - id: english-vocabulary-064
    topicId: synonyms
    level: advanced
    en:
      stem: |-
        Select the word closest in meaning to ‘precipitated’ as used here.
        The bank’s collapse precipitated a crisis across the region.
      options:
        - Triggered
        - Moderated
        - Predicted
        - Accompanied
      solution: To precipitate an event is to make it happen suddenly or sooner than expected.
  - id: english-vocabulary-065
    topicId: synonyms
    level: advanced
    en:
      stem: Select the pair in which the two words are synonyms.
      options:
        - Mendacious – untruthful
        - Indigent – resentful
        - Officious – authorised
        - Noisome – thunderous
      solution: ‘Mendacious’ means lying. ‘Indigent’ means poor, ‘officious’ interfering and ‘noisome’ foul-smelling.
  - id: english-vocabulary-066
    topicId: synonyms
    level: advanced
    en:
      stem: |-
        Which two of these words are synonyms?
        P. Perfunctory
        Q. Peremptory
        R. Cursory
        S. Compensatory
      options:
        - P and R
        - P and Q
        - Q and R
        - Q and S
      solution: ‘Perfunctory’ and ‘cursory’ both describe something done hastily and with little care. ‘Peremptory’ means commanding and allowing no refusal.
  - id: english-vocabulary-067
    topicId: synonyms
    level: advanced
    en:
      stem: |-
        Select the word that can replace ‘temper’ in the first sentence and ‘chair’ in the second.
        I. You should temper your criticism.
        II. A retired judge will chair the debate.
      options:
        - Moderate
        - Supervise
        - Soften
        - Conduct
      solution: ‘Moderate’ means both to make less harsh and to preside over a discussion. ‘Soften’ fits only the first sentence and ‘conduct’ only the second.
  - id: english-vocabulary-068
    topicId: antonyms
    level: advanced
    en:
      stem: |-
        Select the word opposite in meaning to ‘flagged’ as used here.
        The volunteers’ enthusiasm flagged in the third week.
      options:
        - Revived
        - Dwindled
        - Signalled
        - Wavered
      solution: Here ‘flagged’ means grew weak, so its opposite is ‘revived’. Effort that never weakens is ‘unflagging’.
  - id: english-vocabulary-069
    topicId: antonyms
    level: advanced
    en:
      stem: |-
        Select the word opposite in meaning to ‘disinterested’ as used here.
        The dispute needs a disinterested arbitrator.
      options:
        - Partisan
        - Attentive
        - Impartial
        - Experienced
      solution: A disinterested arbitrator has no stake in the result; a partisan one favours a side. ‘Attentive’ would oppose ‘uninterested’.
  - id: english-vocabulary-070
    topicId: antonyms
    level: advanced
    en:
      stem: |-
        Select the word opposite in meaning to ‘enervated’ as used here.
        The climb left the trekkers enervated.
      options:
        - Invigorated
        - Debilitated
        - Disappointed
        - Bewildered
      solution: Although it resembles ‘energised’, ‘enervated’ means drained of strength. ‘Invigorated’ means filled with strength.
  - id: english-vocabulary-071
    topicId: antonyms
    level: advanced
    en:
      stem: |-
        Select the word opposite in meaning to ‘sanguine’ as used here.
        Exporters remain sanguine about next year’s orders.
      options:
        - Pessimistic
        - Bloodthirsty
        - Confident
        - Outspoken
      solution: ‘Sanguine’ means hopeful, especially in a difficult situation. ‘Sanguinary’ is the word connected with bloodshed.
  - id: english-vocabulary-072
    topicId: antonyms
    level: advanced
    en:
      stem: Select the pair in which the two words are antonyms.
      options:
        - Laconic – verbose
        - Flammable – inflammable
        - Prodigal – lavish
        - Abstruse – recondite
      solution: A laconic speaker uses few words and a verbose one too many. The other pairs are synonyms; even ‘inflammable’ means easily set on fire.
  - id: english-vocabulary-073
    topicId: antonyms
    level: advanced
    en:
      stem: |-
        Which two of these words are antonyms?
        P. Proscribe
        Q. Transcribe
        R. Ascribe
        S. Permit
      options:
        - P and S
        - P and Q
        - Q and R
        - P and R
      solution: To proscribe is to forbid officially, the opposite of permitting. To ascribe is to attribute, and to transcribe is to write out.
  - id: english-vocabulary-074
    topicId: antonyms
    level: advanced
    en:
      stem: |-
        Select the word opposite in meaning to ‘tractable’ as used here.
        The trainer found the older horse surprisingly tractable.
      options:
        - Recalcitrant
        - Accommodating
        - Unattractive
        - Lethargic
      solution: A tractable animal is easy to control, while a recalcitrant one resists control. ‘Accommodating’ is close to tractable.
  - id: english-vocabulary-075
    topicId: spelling
    level: advanced
    en:
      stem: Select the pair in which both verbs are correctly spelt.
      options:
        - supersede, precede
        - supersede, preceed
        - superseed, precede
        - superceed, preceed
      solution: ‘Supersede’ ends in -sede and ‘precede’ in -cede. The common verbs in -ceed are ‘exceed’, ‘proceed’ and ‘succeed’.
  - id: english-vocabulary-076
    topicId: spelling
    level: advanced
    en:
      stem: |-
        Which of these words are correctly spelt?
        P. Sacrilegious
        Q. Innoculate
        R. Idiosyncrasy
        S. Dessicate
      options:
        - P and R
        - P and Q
        - Q and S
        - R and S
      solution: ‘Sacrilegious’ and ‘idiosyncrasy’ are correct. The others should be ‘inoculate’ (one n) and ‘desiccate’ (one s, double c).
  - id: english-vocabulary-077
    topicId: spelling
    level: advanced
    en:
      stem: |-
        Select the correctly spelt words for the blanks.
        The ____ reason for the delay was a ____ truck on the bridge.
      options:
        - principal, stationary
        - principle, stationary
        - principal, stationery
        - principle, stationery
      solution: ‘Principal’ means main and ‘stationary’ means not moving. A principle is a rule, and stationery is writing material.
  - id: english-vocabulary-078
    topicId: spelling
    level: advanced
    en:
      stem: |-
        How many words are misspelt in this sentence?
        The connoisseur was ecstatic about the exhilerating performance but found the accompaniment irresistable too.
      options:
        - Two
        - One
        - Three
        - Four
      solution: ‘Exhilarating’ and ‘irresistible’ are the two that need correcting. ‘Connoisseur’, ‘ecstatic’ and ‘accompaniment’ are right.
  - id: english-vocabulary-079
    topicId: spelling
    level: advanced
    en:
      stem: |-
        Select the correctly spelt words for the blanks.
        A few ____ enquiries, made without attracting notice, helped to ____ the truth from the clerk.
      options:
        - discreet, elicit
        - discrete, elicit
        - discreet, illicit
        - discrete, illicit
      solution: ‘Discreet’ means careful not to attract notice, and ‘elicit’ means draw out. ‘Discrete’ means separate and ‘illicit’ unlawful.
  - id: english-vocabulary-080
    topicId: spelling
    level: advanced
    en:
      stem: Select the group in which every word is correctly spelt.
      options:
        - camaraderie, vacillate, fuchsia
        - camaraderie, vaccilate, fuschia
        - cameraderie, vacillate, fuschia
        - cameraderie, vaccilate, fuchsia
      solution: ‘Camaraderie’ begins with ‘camara’, ‘vacillate’ has one c and a double l, and ‘fuchsia’ keeps the name of the botanist Fuchs.
  - id: english-vocabulary-081
    topicId: synonyms
    level: easy
    reserved: true
    en:
      stem: Select the synonym of ‘commence’.
      options:
        - Begin
        - Remark
        - Finish
        - Trade
      solution: ‘Commence’ is a formal word for begin. Its opposite is ‘conclude’.
  - id: english-vocabulary-082
    topicId: spelling
    level: easy
    reserved: true
    en:
      stem: |-
        Select the correct spelling to fill in the blank.
        A ticket is ____ for entry.
      options:
        - necessary
        - neccessary
        - necesary
        - necessery
      solution: ‘Necessary’ has one c and a double s, and ends in -ary.
  - id: english-vocabulary-083
    topicId: antonyms
    level: medium
    reserved: true
    en:
      stem: Select the most appropriate antonym of ‘rigid’.
      options:
        - Flexible
        - Straight
        - Unbending
        - Frozen
      solution: A rigid thing cannot be bent or changed, whereas a flexible one can. Both words also describe rules.
  - id: english-vocabulary-084
    topicId: synonyms
    level: medium
    reserved: true
    en:
      stem: Select the most appropriate synonym of ‘tranquil’.
      options:
        - Serene
        - Transparent
        - Restless
        - Remote
      solution: ‘Tranquil’ and ‘serene’ both mean calm and peaceful. A tranquilliser is a calming drug.
  - id: english-vocabulary-085
    topicId: spelling
    level: medium
    reserved: true
    en:
      stem: |-
        Select the correct spelling to fill in the blank.
        Anglers often ____ the size of their catch.
      options:
        - exaggerate
        - exagerate
        - exaggarate
        - exxagerate
      solution: ‘Exaggerate’ has a single x and a double g followed by e.
  - id: english-vocabulary-086
    topicId: antonyms
    level: hard
    reserved: true
    en:
      stem: Select the most appropriate antonym of ‘dearth’.
      options:
        - Glut
        - Paucity
        - Birth
        - Hatred
      solution: A dearth is a shortage and a glut is an oversupply. ‘Paucity’ is a synonym of dearth.
