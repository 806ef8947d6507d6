id: english-pedagogy
subjectId: english
title:
  en: Pedagogy of English
  hi: अंग्रेजी का शिक्षाशास्त्र
topics:
  - id: english-acquisition-and-methods
    title:
      en: Acquisition and methods
      hi: भाषा अर्जन एवं विधियाँ
  - id: english-language-skills
    title:
      en: Teaching language skills
      hi: भाषा कौशलों का शिक्षण
  - id: english-materials-and-assessment
    title:
      en: Materials and assessment
      hi: सामग्री एवं आकलन
questions:
  - id: english-pedagogy-001
    topicId: english-acquisition-and-methods
    level: easy
    en:
      stem: Picking up a language naturally, without formal teaching, is called
      options: [acquisition, translation, memorisation, transcription]
      solution: Acquisition happens subconsciously through meaningful use. Learning, in the narrow sense, is the conscious study of rules.
  - id: english-pedagogy-002
    topicId: english-acquisition-and-methods
    level: easy
    en:
      stem: Who proposed that children are born with a Language Acquisition Device?
      options: [Noam Chomsky, B. F. Skinner, Lev Vygotsky, Michael Halliday]
      solution: Chomsky argued that children master grammar too quickly, and from too little evidence, for imitation alone to explain it.
  - id: english-pedagogy-003
    topicId: english-acquisition-and-methods
    level: easy
    en:
      stem: Which method teaches English through rules and rendering passages into the mother tongue?
      options: [Grammar-translation method, Direct method, Audio-lingual method, Communicative language teaching]
      solution: This method came from the teaching of classical languages. It stresses reading and writing and gives little practice in speech.
  - id: english-pedagogy-004
    topicId: english-acquisition-and-methods
    level: easy
    en:
      stem: The communicative approach gives the most importance to
      options: [conveying meaning, reciting rules, copying model essays, translating sentences]
      solution: Learners use English for real purposes such as asking, describing and persuading. Grammar serves those purposes.
  - id: english-pedagogy-005
    topicId: english-acquisition-and-methods
    level: easy
    en:
      stem: Children act out commands such as ‘Stand up’ and ‘Touch your nose’. This method is
      options: [Total Physical Response, the Silent Way, Suggestopedia, Community Language Learning]
      solution: James Asher's method links language with movement. Beginners can show understanding before they are ready to speak.
  - id: english-pedagogy-006
    topicId: english-acquisition-and-methods
    level: easy
    en:
      stem: A teacher uses only English and conveys meaning through objects and actions, with no translation. She follows the
      options: [direct method, bilingual method, reading method, grammar-translation method]
      solution: The direct method seeks an immediate bond between an English expression and its meaning, and puts speech first.
  - id: english-pedagogy-007
    topicId: english-acquisition-and-methods
    level: easy
    en:
      stem: The language that a learner is trying to learn is called the
      options: [target language, source language, first language, home language]
      solution: In an English class, English is the target language, whatever languages the children speak at home.
  - id: english-pedagogy-008
    topicId: english-acquisition-and-methods
    level: easy
    en:
      stem: Behaviourists explain language learning mainly as
      options: [habit formation, rule discovery, biological maturation, negotiation of meaning]
      solution: In this view children imitate what they hear, and correct forms are fixed by practice and reinforcement.
  - id: english-pedagogy-009
    topicId: english-language-skills
    level: easy
    en:
      stem: Which pair consists of the receptive language skills?
      options: [Listening and reading, Speaking and writing, Listening and speaking, Reading and writing]
      solution: In listening and reading we take in language and make sense of it. Speaking and writing are the productive skills.
  - id: english-pedagogy-010
    topicId: english-language-skills
    level: easy
    en:
      stem: Running one's eyes down a timetable to find a particular train is
      options: [scanning, skimming, intensive reading, critical reading]
      solution: Scanning is a quick search for one specific detail. The rest of the text is ignored.
  - id: english-pedagogy-011
    topicId: english-language-skills
    level: easy
    en:
      stem: Teaching reading through the links between letters and sounds is called
      options: [phonics, semantics, syntax, calligraphy]
      solution: Phonics lets children work out unfamiliar printed words by sounding out and blending their letters.
  - id: english-pedagogy-012
    topicId: english-language-skills
    level: easy
    en:
      stem: Rhymes are used in early English classes mainly to
      options: [attune children to sounds and rhythm, explain the rules of sentence grammar, introduce the lives of famous poets, improve the speed of handwriting]
      solution: Enjoyable repetition gives children the sounds and beat of English, along with ready-made phrases.
  - id: english-pedagogy-013
    topicId: english-language-skills
    level: easy
    en:
      stem: Which activity gives the best practice in speaking?
      options: [Role play, Dictation, Silent reading, Transcription]
      solution: Role play gives children a situation, a partner and a reason to talk. The other activities need no speech from them.
  - id: english-pedagogy-014
    topicId: english-language-skills
    level: easy
    en:
      stem: Reading many easy storybooks for pleasure is called
      options: [extensive reading, intensive reading, choral reading, proofreading]
      solution: Extensive reading builds fluency and vocabulary. Intensive reading is the close study of a short text.
  - id: english-pedagogy-015
    topicId: english-language-skills
    level: easy
    en:
      stem: Common words such as ‘the’ and ‘said’, which a reader recognises at a glance, are called
      options: [sight words, compound words, loan words, root words]
      solution: Recognising frequent words instantly frees a young reader's attention for meaning.
  - id: english-pedagogy-016
    topicId: english-language-skills
    level: easy
    en:
      stem: Asking children to guess a story from its title and cover is a
      options: [pre-reading activity, post-reading activity, while-reading activity, proofreading activity]
      solution: Predicting brings prior knowledge to mind and gives children a reason to read on.
  - id: english-pedagogy-017
    topicId: english-materials-and-assessment
    level: easy
    en:
      stem: Real objects brought into the language class as teaching aids are called
      options: [realia, flashcards, cut-outs, graphics]
      solution: A real key, fruit or umbrella makes a word's meaning clear at once and gives children something to talk about.
  - id: english-pedagogy-018
    topicId: english-materials-and-assessment
    level: easy
    en:
      stem: A classroom with labels, charts, storybooks and children's writing on display is called
      options: [print-rich, teacher-centred, multigrade, self-contained]
      solution: Meaningful print at eye level shows children what writing is for and invites them to read throughout the day.
  - id: english-pedagogy-019
    topicId: english-materials-and-assessment
    level: easy
    en:
      stem: Which of these is an audio-visual aid?
      options: [A cartoon film, A radio programme, A wall chart, A set of flashcards]
      solution: A film supplies sound and pictures together, so the action helps children to understand the speech.
  - id: english-pedagogy-020
    topicId: english-materials-and-assessment
    level: easy
    en:
      stem: Children hear a description and draw what is described. This mainly assesses
      options: [listening comprehension, reading comprehension, pronunciation and stress, creative writing]
      solution: The drawing shows what was understood without requiring the child to speak, read or write.
  - id: english-pedagogy-021
    topicId: english-materials-and-assessment
    level: easy
    en:
      stem: Which reference book is chiefly meant for finding synonyms?
      options: [A thesaurus, An atlas, An almanac, An encyclopaedia]
      solution: A thesaurus groups words of similar meaning. A dictionary should then be used to check which one fits the context.
  - id: english-pedagogy-022
    topicId: english-materials-and-assessment
    level: easy
    en:
      stem: Which is the most important consideration in choosing a story for young learners?
      options: [Their interest and language level, The fame of the story's author, The number of new words in it, The grammar points that it covers]
      solution: Children learn from a story when they can follow it and want to know what happens next.
  - id: english-pedagogy-023
    topicId: english-materials-and-assessment
    level: easy
    en:
      stem: Which of these is an objective-type test item?
      options: [Matching words with pictures, Writing a letter to a friend, Describing a village fair, Narrating a personal experience]
      solution: An objective item has a fixed answer, so any examiner gives the same score. The other tasks need judgement.
  - id: english-pedagogy-024
    topicId: english-acquisition-and-methods
    level: medium
    en:
      stem: A child who says ‘goed’ and ‘mouses’ is showing
      options: [overgeneralisation, mother-tongue influence, direct imitation, code-switching]
      solution: The child has worked out a regular rule and applied it to exceptions. Adults do not model these forms, so they are not imitated.
  - id: english-pedagogy-025
    topicId: english-acquisition-and-methods
    level: medium
    en:
      stem: In Krashen's theory, ‘i + 1’ stands for input that is
      options: [slightly above the learner's level, exactly at the learner's level, repeated once after the teacher, limited to one new word in a day]
      solution: Learners acquire new language when context helps them to understand messages a little beyond their present competence.
  - id: english-pedagogy-026
    topicId: english-acquisition-and-methods
    level: medium
    en:
      stem: Pattern drills and the memorising of dialogues are central to the
      options: [audio-lingual method, natural approach, task-based approach, whole language approach]
      solution: The audio-lingual method tries to make structures automatic. Its weakness is that drilled patterns may not carry over to conversation.
  - id: english-pedagogy-027
    topicId: english-acquisition-and-methods
    level: medium
    en:
      stem: A newcomer follows instructions in English but hardly speaks for some weeks. She is most likely in the
      options: [silent period, babbling stage, telegraphic stage, fluency stage]
      solution: Comprehension develops before production. Rich input and non-verbal ways of responding help more than pressure to speak.
  - id: english-pedagogy-028
    topicId: english-acquisition-and-methods
    level: medium
    en:
      stem: Children notice the past-tense verbs in a story and work out the rule themselves. Grammar is being taught
      options: [inductively, deductively, prescriptively, contrastively]
      solution: Inductive teaching moves from examples in context to the rule. Deductive teaching states the rule first.
  - id: english-pedagogy-029
    topicId: english-acquisition-and-methods
    level: medium
    en:
      stem: A teacher combines techniques from several methods to suit her class. Her approach is
      options: [eclectic, structural, lexical, situational]
      solution: An eclectic teacher chooses techniques by the aim and the learners, since no single method suits every situation.
  - id: english-pedagogy-030
    topicId: english-acquisition-and-methods
    level: medium
    en:
      stem: Which approach is built on selecting and grading sentence patterns?
      options: [Structural, Communicative, Humanistic, Whole language]
      solution: The structural approach introduces patterns one at a time, from simple to complex, with a controlled vocabulary.
  - id: english-pedagogy-031
    topicId: english-acquisition-and-methods
    level: medium
    en:
      stem: Anxiety and low confidence can block language acquisition. Krashen explains this through the
      options: [affective filter, monitor, natural order, critical period]
      solution: When the filter is high, even understandable input is not taken in. A relaxed classroom lowers it.
  - id: english-pedagogy-032
    topicId: english-language-skills
    level: medium
    en:
      stem: Which task develops phonemic awareness?
      options: [Saying the three sounds in ‘cat’, Copying the word ‘cat’ three times, Naming the three letters in ‘cat’, Matching ‘cat’ with its picture]
      solution: Phonemic awareness is hearing and handling the individual sounds of spoken words. It can be practised with no print at all.
  - id: english-pedagogy-033
    topicId: english-language-skills
    level: medium
    en:
      stem: Which of these is a minimal pair?
      options: [ship – sheep, sea – see, big – large, walk – walking]
      solution: The words of a minimal pair differ in exactly one sound. ‘Sea’ and ‘see’ sound the same and are homophones.
  - id: english-pedagogy-034
    topicId: english-language-skills
    level: medium
    en:
      stem: Two children hold slightly different pictures and must talk to find the differences. This is
      options: [an information-gap task, a substitution drill, a controlled composition, a transformation exercise]
      solution: Each child knows something that the other does not, which creates a real need to ask and explain.
  - id: english-pedagogy-035
    topicId: english-language-skills
    level: medium
    en:
      stem: A reader goes quickly through headings and opening lines to get the gist of an article. This is
      options: [skimming, scanning, decoding, paraphrasing]
      solution: Skimming gives an overall idea of a text and helps the reader to decide whether to read it closely.
  - id: english-pedagogy-036
    topicId: english-language-skills
    level: medium
    en:
      stem: Words that a learner understands but does not yet use form her
      options: [passive vocabulary, active vocabulary, productive vocabulary, technical vocabulary]
      solution: Passive, or receptive, vocabulary is normally the larger store. Words become active through chances to use them.
  - id: english-pedagogy-037
    topicId: english-language-skills
    level: medium
    en:
      stem: A text says, ‘Ravi came in and shook his dripping umbrella.’ Which question requires inference?
      options: [What was the weather like?, What did Ravi shake?, Who came into the room?, What was it that was dripping?]
      solution: Rain is never mentioned; the reader combines a clue with knowledge of the world. The other answers are stated.
  - id: english-pedagogy-038
    topicId: english-language-skills
    level: medium
    en:
      stem: A beginner writes ‘frend’ and ‘skool’ in her own story. This is best seen as
      options: [invented spelling based on sounds, a clear symptom of dyslexia, carelessness in copying words, interference from the home script]
      solution: She is applying sound–letter knowledge, a normal stage of early writing. Conventional spelling follows with reading and teaching.
  - id: english-pedagogy-039
    topicId: english-language-skills
    level: medium
    en:
      stem: The teacher points to the words of a big book while the children see the text and join in. This is
      options: [shared reading, independent reading, silent reading, speed reading]
      solution: Shared reading lets beginners behave like readers with support, and shows how print matches speech.
  - id: english-pedagogy-040
    topicId: english-materials-and-assessment
    level: medium
    en:
      stem: Which of these is an authentic material?
      options: [A restaurant's menu card, A graded grammar worksheet, A dialogue written for a textbook, A substitution table]
      solution: Authentic materials were made for real use, not for teaching. They show language as it occurs outside the classroom.
  - id: english-pedagogy-041
    topicId: english-materials-and-assessment
    level: medium
    en:
      stem: A passage in which words are deleted at regular intervals for learners to supply is a
      options: [cloze test, dictation test, précis test, matching test]
      solution: Filling the gaps draws on grammar, vocabulary and understanding of the whole passage together.
  - id: english-pedagogy-042
    topicId: english-materials-and-assessment
    level: medium
    en:
      stem: A child says, ‘He go to market yesterday.’ The teacher replies, ‘Oh, he went to the market!’ This feedback is
      options: [a recast, an elicitation, a metalinguistic clue, a clarification request]
      solution: A recast supplies the correct form within a natural reply, so the conversation is not broken.
  - id: english-pedagogy-043
    topicId: english-materials-and-assessment
    level: medium
    en:
      stem: Why is an unseen passage better than a taught lesson for testing reading comprehension?
      options: [It rules out memorised answers, It is quicker for teachers to mark, It contains more difficult words, It needs no background knowledge]
      solution: With a new text, children must actually read to answer. Questions on a taught lesson may test only memory.
  - id: english-pedagogy-044
    topicId: english-materials-and-assessment
    level: medium
    en:
      stem: Storybooks written at successive levels of vocabulary and structure are called
      options: [graded readers, anthologies, workbooks, reference books]
      solution: They let each child read at a comfortable level and move up gradually.
  - id: english-pedagogy-045
    topicId: english-materials-and-assessment
    level: medium
    en:
      stem: During a fluency activity, a teacher hears several grammatical errors. She should preferably
      options: [note them and take them up later, correct each one as it occurs, stop and reteach the grammar rule, ask the speakers to write instead]
      solution: The aim of the activity is to keep meaning flowing. Delayed feedback deals with form without interrupting speakers.
  - id: english-pedagogy-046
    topicId: english-materials-and-assessment
    level: medium
    en:
      stem: Which task best shows that a child knows the word ‘borrow’?
      options: [Using it to ask a friend for a pencil, Spelling it aloud without a mistake, Finding it quickly in a dictionary, Underlining it in a given paragraph]
      solution: Appropriate use shows a grasp of both meaning and grammar. The other tasks can be done without knowing the meaning.
  - id: english-pedagogy-047
    topicId: english-acquisition-and-methods
    level: hard
    en:
      stem: A learner's evolving system, which differs from both the first and the target language, is called
      options: [interlanguage, metalanguage, paralanguage, protolanguage]
      solution: Selinker's term stresses that learner language has rules of its own, which change as learning proceeds.
  - id: english-pedagogy-048
    topicId: english-acquisition-and-methods
    level: hard
    en:
      stem: A child chats easily in English at play but struggles with textbook explanations. In Cummins's terms she has
      options: [BICS but limited CALP, CALP but limited BICS, neither BICS nor CALP, both BICS and CALP]
      solution: Basic interpersonal communicative skills develop in a couple of years. Cognitive academic language proficiency takes much longer.
  - id: english-pedagogy-049
    topicId: english-acquisition-and-methods
    level: hard
    en:
      stem: N. S. Prabhu's Bangalore Project is a landmark in
      options: [task-based teaching, audio-lingual teaching, phonics-based teaching, literature-based teaching]
      solution: Its pupils solved problems with maps and timetables in English, on the view that form is best learnt while attending to meaning.
  - id: english-pedagogy-050
    topicId: english-acquisition-and-methods
    level: hard
    en:
      stem: Some errors remain in a fluent adult's English despite years of exposure and correction. This is
      options: [fossilisation, attrition, simplification, accommodation]
      solution: In fossilisation a non-target form stops developing. Attrition is the loss of language that was once known.
  - id: english-pedagogy-051
    topicId: english-acquisition-and-methods
    level: hard
    en:
      stem: Who argued that producing language pushes learners to notice gaps in their knowledge?
      options: [Merrill Swain, Stephen Krashen, Eric Lenneberg, Leonard Bloomfield]
      solution: Swain's output hypothesis arose from immersion pupils who understood French well but still spoke it inaccurately.
  - id: english-pedagogy-052
    topicId: english-acquisition-and-methods
    level: hard
    en:
      stem: Who introduced the term ‘communicative competence’?
      options: [Dell Hymes, Noam Chomsky, Harold Palmer, Ferdinand de Saussure]
      solution: Hymes held that knowing a language includes knowing what to say, to whom and when, beyond grammatical competence.
  - id: english-pedagogy-053
    topicId: english-acquisition-and-methods
    level: hard
    en:
      stem: By design, children read a text in English, discuss it in Marathi and then write about it in English. This is
      options: [translanguaging, transliteration, submersion, back-translation]
      solution: Translanguaging lets learners draw on all their languages to make meaning. Transliteration is only a change of script.
  - id: english-pedagogy-054
    topicId: english-language-skills
    level: hard
    en:
      stem: A reader uses knowledge of weddings to anticipate what a text will say. This processing is
      options: [top-down, bottom-up, phonological, orthographic]
      solution: Top-down processing starts from the reader's schemas. Bottom-up processing builds from letters and words; skilled readers use both.
  - id: english-pedagogy-055
    topicId: english-language-skills
    level: hard
    en:
      stem: We say ‘heavy rain’ and ‘strong tea’, but not ‘strong rain’. Teaching such pairs is teaching
      options: [collocation, connotation, derivation, inflection]
      solution: Collocations are words that habitually occur together. Learning them as chunks makes speech more natural.
  - id: english-pedagogy-056
    topicId: english-language-skills
    level: hard
    en:
      stem: Learners hear a short text, note key words and rebuild it in groups. This technique is
      options: [dictogloss, shadowing, back-chaining, jigsaw reading]
      solution: Unlike dictation, dictogloss needs reconstruction, so learners discuss grammar and meaning as they write.
  - id: english-pedagogy-057
    topicId: english-language-skills
    level: hard
    en:
      stem: How many morphemes are there in ‘unkindness’?
      options: [Three, Two, Four, Five]
      solution: The meaningful parts are un-, kind and -ness. Spotting such parts helps children to work out new words.
  - id: english-pedagogy-058
    topicId: english-language-skills
    level: hard
    en:
      stem: Children describe their picnic, the teacher writes down their words, and the class reads that text. This is the
      options: [language experience approach, synthetic phonics approach, look-and-say approach, structural-situational approach]
      solution: The text uses the children's own language and experience, so they can predict it and see that print records speech.
  - id: english-pedagogy-059
    topicId: english-language-skills
    level: hard
    en:
      stem: A pupil answers ‘Yes’ to ‘Could you open the window?’ and stays seated. He has missed the sentence's
      options: [pragmatic meaning, literal meaning, grammatical structure, sound pattern]
      solution: The form is a question, but its function is a request. Pragmatics deals with meaning in context.
  - id: english-pedagogy-060
    topicId: english-language-skills
    level: hard
    en:
      stem: In the word ‘stop’, the onset and the rime are
      options: [st and op, s and top, sto and p, so and tp]
      solution: The onset is all the consonants before the vowel, and the rime is the rest. Shared rimes give word families such as hop, top and shop.
  - id: english-pedagogy-061
    topicId: english-language-skills
    level: hard
    en:
      stem: A child reads accurately and quickly but in a flat voice, ignoring punctuation. Which part of fluency is weak?
      options: [Prosody, Rate, Decoding, Automaticity]
      solution: Prosody is phrasing, stress and intonation. Modelled reading and performing scripts help to develop it.
  - id: english-pedagogy-062
    topicId: english-materials-and-assessment
    level: hard
    en:
      stem: Teachers stop doing oral work because the examination tests only writing. This effect is called
      options: [washback, feedback, transfer, backsliding]
      solution: Washback is the influence of a test on teaching and learning. Assessing speech would make it positive here.
  - id: english-pedagogy-063
    topicId: english-materials-and-assessment
    level: hard
    en:
      stem: A child reads ‘The boy ran to his house’ as ‘The boy ran to his home’. This miscue shows that she is
      options: [attending to meaning, ignoring the grammar, guessing at random, sounding out each letter]
      solution: The substitute keeps both sense and sentence structure. She now needs to check the whole printed word as well.
  - id: english-pedagogy-064
    topicId: english-materials-and-assessment
    level: hard
    en:
      stem: Which test measures general ability in English, independent of any particular course?
      options: [Proficiency test, Achievement test, Progress test, Unit test]
      solution: A proficiency test asks what a person can do in the language. The others are tied to a syllabus that has been taught.
  - id: english-pedagogy-065
    topicId: english-materials-and-assessment
    level: hard
    en:
      stem: In Corder's distinction, a ‘mistake’ differs from an ‘error’ in that the learner
      options: [can correct it unaided, makes it systematically, has never met the rule, makes it only in writing]
      solution: A mistake is a slip in performance. An error reflects a gap in knowledge and so recurs.
  - id: english-pedagogy-066
    topicId: english-materials-and-assessment
    level: hard
    en:
      stem: A teacher gives separate scores for content, organisation, vocabulary and grammar in a composition. This scoring is
      options: [analytic, holistic, impressionistic, norm-referenced]
      solution: Analytic scoring gives a profile of strengths and weaknesses. Holistic scoring gives one overall judgement.
  - id: english-pedagogy-067
    topicId: english-materials-and-assessment
    level: hard
    en:
      stem: Why does an early reading assessment include made-up words such as ‘mip’ and ‘fot’?
      options: [To check decoding apart from memory, To check the breadth of vocabulary, To check the use of context clues, To check creativity with language]
      solution: A made-up word cannot be recognised by sight or guessed from context. It can be read only through letter–sound knowledge.
  - id: english-pedagogy-068
    topicId: english-materials-and-assessment
    level: hard
    en:
      stem: Holding up a pen that everyone can see, a teacher asks, ‘What is this?’ This is a
      options: [display question, referential question, rhetorical question, tag question]
      solution: The teacher already knows the answer. Referential questions seek unknown information and usually draw longer replies.
  - id: english-pedagogy-069
    topicId: english-materials-and-assessment
    level: hard
    en:
      stem: A syllabus has units called ‘Apologising’, ‘Inviting’ and ‘Asking the way’. It is
      options: [functional, structural, lexical, phonological]
      solution: A functional syllabus is organised by what people do with language, not by grammatical forms.
  - id: english-pedagogy-070
    topicId: english-acquisition-and-methods
    level: advanced
    en:
      stem: |-
        Match the methods with their proponents.
        1. Silent Way
        2. Suggestopedia
        3. Bilingual method
        a. Dodson
        b. Lozanov
        c. Gattegno
      options: ["1-c, 2-b, 3-a", "1-c, 2-a, 3-b", "1-a, 2-c, 3-b", "1-b, 2-a, 3-c"]
      solution: Gattegno minimised teacher talk, Lozanov used music and relaxation, and Dodson let the teacher use the mother tongue to convey meaning.
  - id: english-pedagogy-071
    topicId: english-acquisition-and-methods
    level: advanced
    en:
      stem: |-
        Assertion (A): Time spent on literacy in the home language harms later reading in English.
        Reason (R): Concepts and reading strategies can transfer from one language to another.
      options: [A is false; R is true, A is true; R is false, Both are true; R explains A, Both are true; R does not explain A]
      solution: Languages share a common underlying proficiency. A strong base in the home language therefore supports English.
  - id: english-pedagogy-072
    topicId: english-acquisition-and-methods
    level: advanced
    en:
      stem: |-
        According to Krashen, which conditions are needed for a learner to use the ‘monitor’?
        1. Enough time
        2. Attention to form
        3. Knowledge of the rule
      options: ["1, 2 and 3", 1 and 2 only, 1 and 3 only, 2 and 3 only]
      solution: Consciously learnt rules can edit output only when all three are present. That is common in writing but rare in conversation.
  - id: english-pedagogy-073
    topicId: english-acquisition-and-methods
    level: advanced
    en:
      stem: |-
        Match the behaviours with the kinds of competence.
        1. Saying ‘the thing for cutting’ on forgetting ‘scissors’
        2. Greeting a friend and the principal differently
        3. Linking sentences into a clear story
        a. Strategic
        b. Discourse
        c. Sociolinguistic
      options: ["1-a, 2-c, 3-b", "1-b, 2-c, 3-a", "1-c, 2-b, 3-a", "1-a, 2-b, 3-c"]
      solution: Strategic competence repairs gaps, sociolinguistic competence suits language to the situation, and discourse competence connects utterances.
  - id: english-pedagogy-074
    topicId: english-acquisition-and-methods
    level: advanced
    en:
      stem: |-
        Arrange these steps of a PPP lesson in order.
        1. Pupils interview each other freely about their hobbies.
        2. The teacher introduces ‘I like …’ through a short dialogue.
        3. Pupils complete and repeat ‘I like …’ with picture cues.
      options: ["2, 3, 1", "3, 2, 1", "2, 1, 3", "1, 2, 3"]
      solution: Presentation is followed by controlled practice and then free production. The teacher's control reduces at each step.
  - id: english-pedagogy-075
    topicId: english-acquisition-and-methods
    level: advanced
    en:
      stem: |-
        Which statements agree with the National Education Policy 2020?
        1. The home language should be the medium in the early years wherever possible.
        2. At least two of the three languages studied should be native to India.
        3. English should be the compulsory medium from the first class.
      options: [1 and 2 only, 2 and 3 only, 1 and 3 only, 1 only]
      solution: The policy favours the home language as medium until at least Grade 5 and a flexible three-language formula. English can be learnt well as a subject.
  - id: english-pedagogy-076
    topicId: english-acquisition-and-methods
    level: advanced
    en:
      stem: Nisha learns English to qualify for a job. Tenzin learns it because he wants to belong to an English-speaking community. Their motivations are, respectively,
      options: [instrumental and integrative, integrative and instrumental, intrinsic and instrumental, integrative and intrinsic]
      solution: Gardner and Lambert called a practical goal instrumental and the wish to join a community integrative. Either can lead to success.
  - id: english-pedagogy-077
    topicId: english-acquisition-and-methods
    level: advanced
    en:
      stem: |-
        Which errors of a Hindi-speaking learner are most likely due to first-language transfer?
        1. I mango eat.
        2. She teached us.
        3. He is sitting the chair on.
      options: [1 and 3 only, 1 and 2 only, 2 and 3 only, 2 only]
      solution: Hindi puts the verb last and uses postpositions, which explains the word order. ‘Teached’ comes from a rule of English itself.
  - id: english-pedagogy-078
    topicId: english-language-skills
    level: advanced
    en:
      stem: |-
        Arrange these stages of process writing in their usual order.
        1. Correcting spelling and punctuation
        2. Gathering ideas
        3. Reorganising the content
        4. Writing a first version
      options: ["2, 4, 3, 1", "2, 4, 1, 3", "4, 2, 3, 1", "4, 2, 1, 3"]
      solution: The stages are pre-writing, drafting, revising and editing. Surface corrections come last because revision may change whole sentences.
  - id: english-pedagogy-079
    topicId: english-language-skills
    level: advanced
    en:
      stem: Anil understands stories read to him but cannot read the words himself. Beena reads words accurately but understands little even when listening. By the Simple View of Reading, they chiefly need
      options: [decoding for Anil; oral language for Beena, oral language for Anil; decoding for Beena, decoding practice for both Anil and Beena, oral language work for both Anil and Beena]
      solution: Reading comprehension is the product of decoding and language comprehension. Each child is weak in a different factor.
  - id: english-pedagogy-080
    topicId: english-language-skills
    level: advanced
    en:
      stem: |-
        Arrange these writing tasks from the most controlled to the freest.
        1. Writing a paragraph from picture cues
        2. Writing a diary entry on any topic
        3. Copying a sentence
        4. Making sentences from a substitution table
      options: ["3, 4, 1, 2", "4, 3, 1, 2", "3, 1, 4, 2", "4, 1, 3, 2"]
      solution: Copying allows no choice and a table allows a little. Cues guide only the content, while a diary leaves both content and language open.
  - id: english-pedagogy-081
    topicId: english-language-skills
    level: advanced
    en:
      stem: |-
        Assertion (A): English spelling cannot be mastered by learning one sound for each letter.
        Reason (R): English has more phonemes than letters, and a sound may be spelt in several ways.
      options: [Both are true; R explains A, Both are true; R does not explain A, A is true; R is false, A is false; R is true]
      solution: About 44 phonemes are written with 26 letters. Children therefore also need letter groups, word families and irregular words.
  - id: english-pedagogy-082
    topicId: english-language-skills
    level: advanced
    en:
      stem: |-
        Match the utterances with Halliday's functions of language.
        1. I want some water.
        2. Why do leaves fall?
        3. Let's pretend that we are tigers.
        a. Heuristic
        b. Instrumental
        c. Imaginative
      options: ["1-b, 2-a, 3-c", "1-b, 2-c, 3-a", "1-c, 2-b, 3-a", "1-a, 2-b, 3-c"]
      solution: Instrumental language meets needs, heuristic language finds things out, and imaginative language creates a make-believe world.
  - id: english-pedagogy-083
    topicId: english-language-skills
    level: advanced
    en:
      stem: |-
        Which statements about listening are correct?
        1. It needs no teaching because it is passive.
        2. Setting a question beforehand helps learners to focus.
        3. Learners must catch every word to get the gist.
      options: [2 only, 1 and 2 only, 2 and 3 only, 3 only]
      solution: Listeners actively predict and select, and these skills can be taught. Gist is often clear from key words and context.
  - id: english-pedagogy-084
    topicId: english-language-skills
    level: advanced
    en:
      stem: A pupil writes, ‘I have a cat. Cats drink milk. Milk is white. White is my uniform's colour.’ The paragraph has
      options: [cohesion but little coherence, coherence but little cohesion, both cohesion and coherence, neither cohesion nor coherence]
      solution: Repeated words tie each sentence to the last, which is lexical cohesion. There is no single main idea, so coherence is weak.
  - id: english-pedagogy-085
    topicId: english-language-skills
    level: advanced
    en:
      stem: |-
        Arrange the steps of the SQ3R strategy that follow ‘Survey’.
        1. Saying the main points from memory
        2. Turning headings into questions
        3. Going over the whole material again
        4. Reading to find answers
      options: ["2, 4, 1, 3", "4, 2, 3, 1", "2, 4, 3, 1", "4, 2, 1, 3"]
      solution: The steps are Survey, Question, Read, Recite and Review. Questions framed in advance make the reading purposeful.
  - id: english-pedagogy-086
    topicId: english-materials-and-assessment
    level: advanced
    en:
      stem: |-
        Which of these are integrative rather than discrete-point tests?
        1. Writing a summary of a talk
        2. Choosing the right preposition in an isolated sentence
        3. Taking part in an oral interview
      options: [1 and 3 only, 1 and 2 only, 2 and 3 only, 3 only]
      solution: Integrative tasks call on several skills and elements together. A discrete-point item tests one element at a time.
  - id: english-pedagogy-087
    topicId: english-materials-and-assessment
    level: advanced
    en:
      stem: In a running record, a child reads a passage of 150 words and makes 12 uncorrected errors. She also corrects 3 other slips herself. What is her accuracy rate?
      options: [92%, 90%, 94%, 88%]
      solution: Self-corrections are not counted as errors, so accuracy is 138 ÷ 150 = 92%. A text at this level suits reading with a teacher's support.
  - id: english-pedagogy-088
    topicId: english-materials-and-assessment
    level: advanced
    en:
      stem: |-
        Assertion (A): Marking every error in red may discourage a beginner from writing.
        Reason (R): Errors play no part in language development.
      options: [A is true; R is false, A is false; R is true, Both are true; R explains A, Both are true; R does not explain A]
      solution: Errors show the hypotheses that a learner is testing. Responding to the message and to a few chosen errors works better than marking all.
  - id: english-pedagogy-089
    topicId: english-materials-and-assessment
    level: advanced
    en:
      stem: |-
        Match the problems in a speaking test with the qualities that they reduce.
        1. Two examiners give very different scores.
        2. Pupils only recite a memorised passage.
        3. Each pupil takes an hour to test.
        a. Practicality
        b. Reliability
        c. Validity
      options: ["1-b, 2-c, 3-a", "1-c, 2-a, 3-b", "1-a, 2-b, 3-c", "1-c, 2-b, 3-a"]
      solution: Inconsistent scores lower reliability, testing memory instead of speech lowers validity, and excessive time lowers practicality.
  - id: english-pedagogy-090
    topicId: english-materials-and-assessment
    level: advanced
    en:
      stem: |-
        Which features make a picture book suitable for beginners in English?
        1. A repeated, predictable refrain
        2. Pictures that support the text
        3. Several unfamiliar idioms on each page
      options: [1 and 2 only, 2 and 3 only, 1 and 3 only, "1, 2 and 3"]
      solution: Repetition and pictures let children understand and join in. Idioms cannot be worked out from their words and overload beginners.
  - id: english-pedagogy-091
    topicId: english-materials-and-assessment
    level: advanced
    en:
      stem: |-
        Match the difficulties with suitable remedial work.
        1. Says ‘west’ for ‘vest’
        2. Reads haltingly, word by word
        3. Writes only short, unconnected sentences
        a. Repeated reading
        b. Sentence combining
        c. Sound discrimination
      options: ["1-c, 2-a, 3-b", "1-a, 2-c, 3-b", "1-a, 2-b, 3-c", "1-b, 2-c, 3-a"]
      solution: A sound contrast must be heard before it is produced. Rereading builds fluency, and combining sentences teaches connectors.
  - id: english-pedagogy-092
    topicId: english-materials-and-assessment
    level: advanced
    en:
      stem: |-
        Match the questions on a story with the levels of comprehension.
        1. Was the ending fair to the fox?
        2. Where does the story say the fox lived?
        3. What does the fox's silence suggest?
        a. Inferential
        b. Literal
        c. Evaluative
      options: ["1-c, 2-b, 3-a", "1-a, 2-b, 3-c", "1-b, 2-c, 3-a", "1-a, 2-c, 3-b"]
      solution: Evaluative questions ask for a judgement, literal questions for stated facts, and inferential questions for what is implied.
