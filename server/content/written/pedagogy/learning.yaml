id: learning
subjectId: pedagogy
title:
  en: Learning and pedagogy
  hi: अधिगम एवं शिक्षाशास्त्र
topics:
  - id: learning-theories
    title:
      en: Theories of learning
      hi: अधिगम के सिद्धांत
  - id: thinking-and-memory
    title:
      en: Thinking and memory
      hi: चिंतन एवं स्मृति
  - id: motivation-and-emotion
    title:
      en: Motivation and emotion
      hi: अभिप्रेरणा एवं संवेग
questions:
  - id: learning-001
    topicId: learning-theories
    level: easy
    en:
      stem: Who demonstrated classical conditioning through experiments on dogs?
      options: [Pavlov, Skinner, Köhler, Thorndike]
      solution: Pavlov's dogs learnt to salivate at a sound that had repeatedly come just before food.
    hi:
      stem: कुत्तों पर प्रयोग करके शास्त्रीय अनुबंधन किसने प्रदर्शित किया?
      options: [पावलोव, स्किनर, कोहलर, थॉर्नडाइक]
      solution: पावलोव के कुत्ते उस ध्वनि पर लार टपकाना सीख गए जो बार-बार भोजन से ठीक पहले सुनाई देती थी।
  - id: learning-002
    topicId: learning-theories
    level: easy
    en:
      stem: Learning is a relatively permanent change in behaviour that results from
      options: [experience, fatigue, maturation, medication]
      solution: Changes due to tiredness or drugs are temporary, and those due to maturation need no practice. Neither counts as learning.
    hi:
      stem: अधिगम व्यवहार में अपेक्षाकृत स्थायी परिवर्तन है, जो किससे होता है?
      options: [अनुभव, थकान, परिपक्वता, औषधि]
      solution: थकान या दवा से हुए परिवर्तन अस्थायी हैं और परिपक्वता के लिए अभ्यास नहीं चाहिए। इन्हें अधिगम नहीं कहते।
  - id: learning-003
    topicId: learning-theories
    level: easy
    en:
      stem: Constructivism views the learner as a
      options: [maker of meaning, receiver of facts, follower of models, responder to stimuli]
      solution: Learners build knowledge by connecting new experience with what they already understand.
    hi:
      stem: रचनावाद शिक्षार्थी को किस रूप में देखता है?
      options: [अर्थ का निर्माता, तथ्यों का ग्रहणकर्ता, आदर्शों का अनुकरणकर्ता, उद्दीपकों का उत्तरदाता]
      solution: शिक्षार्थी नए अनुभव को अपनी पहले की समझ से जोड़कर ज्ञान रचते हैं।
  - id: learning-004
    topicId: learning-theories
    level: easy
    en:
      stem: Bandura's Bobo doll experiment showed that children learn through
      options: [observation, trial and error, sudden insight, repetition]
      solution: Children who watched an adult hit the doll later copied the acts, without being rewarded themselves.
    hi:
      stem: बंडूरा के बोबो गुड़िया प्रयोग के अनुसार बच्चे किससे सीखते हैं?
      options: [अवलोकन से, प्रयास एवं त्रुटि से, अचानक सूझ से, दोहराव से]
      solution: जिन बच्चों ने वयस्क को गुड़िया पीटते देखा, उन्होंने बिना कोई पुरस्कार पाए वैसा ही किया।
  - id: learning-005
    topicId: learning-theories
    level: easy
    en:
      stem: A chimpanzee suddenly sees that two sticks can be joined to reach a banana. This is learning by
      options: [insight, imitation, conditioning, habituation]
      solution: Köhler explained insight as a sudden grasp of the relations within the whole situation.
    hi:
      stem: चिंपैंज़ी को अचानक समझ आता है कि दो छड़ियाँ जोड़कर केले तक पहुँचा जा सकता है। यह किस प्रकार का अधिगम है?
      options: [अंतर्दृष्टि, अनुकरण, अनुबंधन, अभ्यस्तीकरण]
      solution: कोहलर के अनुसार पूरी परिस्थिति के संबंधों को अचानक समझ लेना अंतर्दृष्टि या सूझ है।
  - id: learning-006
    topicId: learning-theories
    level: easy
    en:
      stem: In operant conditioning, behaviour is controlled mainly by its
      options: [consequences, unconscious causes, genetic basis, personal meaning]
      solution: Skinner showed that reinforced behaviour becomes more frequent and punished behaviour less frequent.
    hi:
      stem: क्रियाप्रसूत अनुबंधन में व्यवहार मुख्यतः किससे नियंत्रित होता है?
      options: [परिणामों से, अचेतन कारणों से, आनुवंशिक आधार से, निजी अर्थ से]
      solution: स्किनर ने दिखाया कि पुनर्बलन पाने वाला व्यवहार बढ़ता है और दंड पाने वाला घटता है।
  - id: learning-007
    topicId: learning-theories
    level: easy
    en:
      stem: Knowing the Devanagari script from Hindi helps a child to read Marathi. This is
      options: [positive transfer, negative transfer, zero transfer, bilateral transfer]
      solution: Earlier learning helps new learning when the two share elements, here a common script.
    hi:
      stem: हिंदी से सीखी देवनागरी लिपि बच्चे को मराठी पढ़ने में मदद करती है। यह क्या है?
      options: [धनात्मक अंतरण, ऋणात्मक अंतरण, शून्य अंतरण, द्विपार्श्विक अंतरण]
      solution: दो कार्यों में समान तत्व हों, जैसे यहाँ लिपि, तो पिछला अधिगम नए अधिगम में सहायक होता है।
  - id: learning-008
    topicId: thinking-and-memory
    level: easy
    en:
      stem: Awareness and control of one's own thinking is called
      options: [metacognition, perception, recognition, socialisation]
      solution: A child who notices that she has not understood a paragraph and rereads it is using metacognition.
    hi:
      stem: अपने ही चिंतन के प्रति जागरूकता और उस पर नियंत्रण क्या कहलाता है?
      options: [अधिसंज्ञान, प्रत्यक्षण, प्रत्यभिज्ञान, समाजीकरण]
      solution: जो बच्ची भाँप लेती है कि अनुच्छेद समझ नहीं आया और उसे दोबारा पढ़ती है, वह अधिसंज्ञान का उपयोग कर रही है।
  - id: learning-009
    topicId: thinking-and-memory
    level: easy
    en:
      stem: Using ‘VIBGYOR’ to remember the colours of the rainbow is an example of
      options: [a mnemonic, an analogy, an algorithm, hypothesis testing]
      solution: A mnemonic supplies a cue for recall. It helps with order but does not by itself give understanding.
    hi:
      stem: इंद्रधनुष के रंग याद रखने के लिए ‘बैंजानीहपीनाला’ का प्रयोग किसका उदाहरण है?
      options: [स्मृति-सहायक युक्ति, सादृश्य, कलन विधि, परिकल्पना-परीक्षण]
      solution: स्मृति-सहायक युक्ति याद करने का संकेत देती है। इससे क्रम याद रहता है, पर समझ अपने आप नहीं बनती।
  - id: learning-010
    topicId: thinking-and-memory
    level: easy
    en:
      stem: What is the first step in solving a problem?
      options: [Identifying the problem, Forming a hypothesis, Collecting the relevant data, Evaluating a solution]
      solution: Until the problem is recognised and defined, one cannot tell which guesses or data are relevant.
    hi:
      stem: समस्या-समाधान का पहला चरण क्या है?
      options: [समस्या की पहचान, परिकल्पना बनाना, आँकड़े एकत्र करना, हल का मूल्यांकन]
      solution: समस्या को पहचाने और परिभाषित किए बिना यह तय नहीं होता कि कौन-से अनुमान या आँकड़े काम के हैं।
  - id: learning-011
    topicId: thinking-and-memory
    level: easy
    en:
      stem: Children's errors are most useful to a teacher as evidence of their
      options: [way of thinking, level of obedience, inborn ability, rank in the class]
      solution: Errors often follow a logic of their own. Finding that logic shows the teacher what to address next.
    hi:
      stem: बच्चों की त्रुटियाँ शिक्षक के लिए सबसे अधिक किसका साक्ष्य हैं?
      options: [सोचने के ढंग का, आज्ञाकारिता के स्तर का, जन्मजात योग्यता का, कक्षा में स्थान का]
      solution: त्रुटियों के पीछे प्रायः अपना तर्क होता है। उसे समझकर शिक्षक जान पाता है कि आगे किस पर काम करना है।
  - id: learning-012
    topicId: thinking-and-memory
    level: easy
    en:
      stem: Who first plotted the curve of forgetting?
      options: [Ebbinghaus, Bartlett, Wertheimer, Tolman]
      solution: Using nonsense syllables, Ebbinghaus found that forgetting is rapid at first and then slows down.
    hi:
      stem: विस्मरण वक्र सबसे पहले किसने प्रस्तुत किया?
      options: [एबिंगहॉस, बार्टलेट, वर्दाइमर, टॉलमैन]
      solution: निरर्थक शब्दांशों के प्रयोग से एबिंगहॉस ने पाया कि भूलना शुरू में तेज़ होता है और फिर धीमा पड़ जाता है।
  - id: learning-013
    topicId: thinking-and-memory
    level: easy
    en:
      stem: Memorising by repetition without understanding is called
      options: [rote learning, discovery learning, insight learning, social learning]
      solution: Rote material is poorly linked to existing knowledge, so it is easily forgotten and hard to apply.
    hi:
      stem: बिना समझे दोहराकर याद करना क्या कहलाता है?
      options: [रटंत अधिगम, खोज अधिगम, सूझ अधिगम, सामाजिक अधिगम]
      solution: रटी हुई बात पूर्वज्ञान से नहीं जुड़ती, इसलिए जल्दी भूलती है और उसका प्रयोग कठिन होता है।
  - id: learning-014
    topicId: thinking-and-memory
    level: easy
    en:
      stem: A diagram that shows ideas joined by labelled links is a
      options: [concept map, bar graph, learning curve, time line]
      solution: Novak's concept maps show how a learner relates ideas, and so reveal gaps in understanding.
    hi:
      stem: विचारों को नामांकित कड़ियों से जोड़कर दिखाने वाला आरेख क्या कहलाता है?
      options: [अवधारणा मानचित्र, दंड आलेख, अधिगम वक्र, समय-रेखा]
      solution: नोवाक के अवधारणा मानचित्र दिखाते हैं कि बच्चा विचारों को कैसे जोड़ता है। इनसे समझ की कमियाँ पता चलती हैं।
  - id: learning-015
    topicId: motivation-and-emotion
    level: easy
    en:
      stem: Which child is intrinsically motivated?
      options: [One who reads for enjoyment, One who reads to win a prize, One who reads to please a parent, One who reads to avoid a scolding]
      solution: In intrinsic motivation the activity is its own reward. The other children read for an outside result.
    hi:
      stem: कौन-सा बच्चा आंतरिक रूप से अभिप्रेरित है?
      options: [जो आनंद के लिए पढ़ता है, जो इनाम के लिए पढ़ता है, जो पिता की खुशी के लिए पढ़ता है, जो डाँट से बचने के लिए पढ़ता है]
      solution: आंतरिक अभिप्रेरणा में काम स्वयं ही पुरस्कार होता है। शेष बच्चे किसी बाहरी परिणाम के लिए पढ़ते हैं।
  - id: learning-016
    topicId: motivation-and-emotion
    level: easy
    en:
      stem: Who arranged human needs in a hierarchy topped by self-actualisation?
      options: [Abraham Maslow, David McClelland, Bernard Weiner, Clark Hull]
      solution: Maslow was a humanistic psychologist. By self-actualisation he meant realising one's full potential.
    hi:
      stem: आवश्यकताओं का वह पदानुक्रम किसने दिया जिसके शिखर पर आत्मसिद्धि है?
      options: [अब्राहम मैस्लो, डेविड मैक्लीलैंड, बर्नार्ड वाइनर, क्लार्क हल]
      solution: मैस्लो मानवतावादी मनोवैज्ञानिक थे। आत्मसिद्धि से उनका आशय अपनी पूरी क्षमता को साकार करना था।
  - id: learning-017
    topicId: motivation-and-emotion
    level: easy
    en:
      stem: Which of these is a biological motive?
      options: [Thirst, Achievement, Affiliation, Power]
      solution: Thirst arises from a bodily need and is unlearnt. The others are psychosocial motives shaped by experience.
    hi:
      stem: इनमें से कौन-सा जैविक अभिप्रेरक है?
      options: [प्यास, उपलब्धि, संबंधन, शक्ति]
      solution: प्यास शारीरिक आवश्यकता से उपजती है और सीखी नहीं जाती। शेष मनोसामाजिक अभिप्रेरक हैं, जो अनुभव से बनते हैं।
  - id: learning-018
    topicId: motivation-and-emotion
    level: easy
    en:
      stem: Which emotion is most likely to support learning?
      options: [Interest, Boredom, Shame, Hopelessness]
      solution: Interest holds attention and sustains effort. The other emotions lead children to withdraw from a task.
    hi:
      stem: कौन-सा भाव सीखने में सबसे अधिक सहायक है?
      options: [रुचि, ऊब, लज्जा, निराशा]
      solution: रुचि ध्यान और प्रयास को बनाए रखती है। शेष भाव बच्चे को काम से दूर करते हैं।
  - id: learning-019
    topicId: motivation-and-emotion
    level: easy
    en:
      stem: Which is a personal, rather than an environmental, factor in learning?
      options: [The child's aptitude, The classroom lighting, The teaching method, The family's income]
      solution: Personal factors such as aptitude, health and attention lie within the learner. The rest belong to the surroundings.
    hi:
      stem: अधिगम को प्रभावित करने वाला कौन-सा कारक पर्यावरणीय न होकर व्यक्तिगत है?
      options: [बच्चे की अभिक्षमता, कक्षा में प्रकाश की व्यवस्था, शिक्षण की विधि, परिवार की आय]
      solution: अभिक्षमता, स्वास्थ्य और अवधान जैसे व्यक्तिगत कारक शिक्षार्थी के भीतर होते हैं। शेष कारक परिवेश के हैं।
  - id: learning-020
    topicId: motivation-and-emotion
    level: easy
    en:
      stem: Understanding and sharing another person's feelings is called
      options: [empathy, apathy, conformity, self-esteem]
      solution: Empathy underlies helping and cooperation. Stories and role play let children practise it.
    hi:
      stem: दूसरे की भावनाओं को समझना और स्वयं महसूस करना क्या कहलाता है?
      options: [समानुभूति, उदासीनता, अनुरूपता, आत्मसम्मान]
      solution: समानुभूति सहायता और सहयोग का आधार है। कहानियों और भूमिका-निर्वाह से बच्चों को इसका अभ्यास मिलता है।
  - id: learning-021
    topicId: learning-theories
    level: medium
    en:
      stem: Responses followed by satisfaction are strengthened. This is Thorndike's law of
      options: [effect, exercise, readiness, analogy]
      solution: The law of effect concerns the outcome of a response. The law of exercise concerns its repetition.
    hi:
      stem: जिन अनुक्रियाओं के बाद संतोष मिलता है, वे दृढ़ होती हैं। यह थॉर्नडाइक का कौन-सा नियम है?
      options: [प्रभाव का, अभ्यास का, तत्परता का, सादृश्य का]
      solution: प्रभाव का नियम अनुक्रिया के परिणाम से जुड़ा है। अभ्यास का नियम उसके दोहराव से संबंधित है।
  - id: learning-022
    topicId: learning-theories
    level: medium
    en:
      stem: Revisiting the same basic ideas in later classes at increasing depth is the
      options: [spiral curriculum, hidden curriculum, linear curriculum, null curriculum]
      solution: Bruner held that key ideas can be introduced simply at an early age and developed each time they return.
    hi:
      stem: मूल विचारों को अगली कक्षाओं में बढ़ती गहराई के साथ बार-बार पढ़ाना क्या है?
      options: [सर्पिल पाठ्यचर्या, प्रच्छन्न पाठ्यचर्या, रैखिक पाठ्यचर्या, शून्य पाठ्यचर्या]
      solution: ब्रूनर के अनुसार मुख्य विचार छोटी आयु में सरल रूप में दिए जा सकते हैं और हर बार आगे बढ़ाए जा सकते हैं।
  - id: learning-023
    topicId: learning-theories
    level: medium
    en:
      stem: A child frightened by one doctor in a white coat now fears anyone in a white coat. This is
      options: [stimulus generalisation, stimulus discrimination, spontaneous recovery, experimental extinction]
      solution: The learnt response has spread to similar stimuli. Fearing only that doctor would show discrimination.
    hi:
      stem: सफ़ेद कोट वाले एक डॉक्टर से डरा बच्चा अब हर सफ़ेद कोट वाले से डरता है। यह क्या है?
      options: [उद्दीपक सामान्यीकरण, उद्दीपक विभेदन, स्वतः पुनर्लाभ, प्रायोगिक विलोपन]
      solution: सीखी हुई अनुक्रिया मिलते-जुलते उद्दीपकों तक फैल गई है। केवल उसी डॉक्टर से डरना विभेदन होता।
  - id: learning-024
    topicId: learning-theories
    level: medium
    en:
      stem: A flat stretch in a learning curve, where practice brings no visible gain, is a
      options: [plateau, spurt, baseline, regression]
      solution: A plateau may come from fatigue, lost interest or an inefficient method. A change of method often restarts progress.
    hi:
      stem: अधिगम वक्र का वह सपाट भाग क्या कहलाता है जहाँ अभ्यास से भी प्रगति नहीं दिखती?
      options: [पठार, उछाल, आधार-रेखा, प्रतिगमन]
      solution: पठार थकान, अरुचि या अनुपयुक्त विधि से आ सकता है। विधि बदलने पर प्रगति अक्सर फिर शुरू हो जाती है।
  - id: learning-025
    topicId: learning-theories
    level: medium
    en:
      stem: Each group member masters one part of a topic and teaches it to the others. This technique is
      options: [jigsaw, brainstorming, team teaching, micro-teaching]
      solution: Jigsaw is cooperative learning in which every member's contribution is needed to complete the whole.
    hi:
      stem: समूह का हर सदस्य विषय का एक भाग सीखकर बाकी सदस्यों को सिखाता है। यह कौन-सी तकनीक है?
      options: [जिगसॉ, विचार-मंथन, दल शिक्षण, सूक्ष्म शिक्षण]
      solution: जिगसॉ सहकारी अधिगम की तकनीक है, जिसमें पूरा विषय समझने के लिए हर सदस्य का योगदान ज़रूरी होता है।
  - id: learning-026
    topicId: learning-theories
    level: medium
    en:
      stem: A teacher praises each closer attempt until a shy child speaks in full sentences. This is
      options: [shaping, modelling, extinction, flooding]
      solution: Shaping reinforces successive approximations, so a behaviour can be built even if it never occurs at first.
    hi:
      stem: शिक्षक संकोची बच्चे के हर बेहतर प्रयास की प्रशंसा करता है, जब तक वह पूरे वाक्य न बोलने लगे। यह क्या है?
      options: [व्यवहार गढ़ना, प्रतिरूपण, विलोपन, उद्दीपक आप्लावन]
      solution: व्यवहार गढ़ने (शेपिंग) में लक्ष्य के निकट जाते हर प्रयास को पुनर्बलन मिलता है। इससे बिल्कुल नया व्यवहार भी सिखाया जा सकता है।
  - id: learning-027
    topicId: learning-theories
    level: medium
    en:
      stem: Which is the highest cognitive process in the revised Bloom's taxonomy?
      options: [Creating, Evaluating, Analysing, Applying]
      solution: The revision by Anderson and Krathwohl puts creating at the top. In the original taxonomy, evaluation was highest.
    hi:
      stem: ब्लूम के संशोधित वर्गीकरण में सर्वोच्च संज्ञानात्मक प्रक्रिया कौन-सी है?
      options: [सृजन, मूल्यांकन, विश्लेषण, अनुप्रयोग]
      solution: एंडरसन और क्रैथवॉल के संशोधन में सृजन सबसे ऊपर है। मूल वर्गीकरण में मूल्यांकन सर्वोच्च था।
  - id: learning-028
    topicId: thinking-and-memory
    level: medium
    en:
      stem: A child remembers a long phone number by splitting it into three groups of digits. This is
      options: [chunking, priming, imagery, overlearning]
      solution: Short-term memory holds only a few units. Grouping makes each unit carry more information.
    hi:
      stem: बच्चा लंबे फ़ोन नंबर को अंकों के तीन समूहों में बाँटकर याद रखता है। यह क्या है?
      options: [खंडीयन, प्राइमिंग, बिंब-निर्माण, अति-अधिगम]
      solution: अल्पकालिक स्मृति में कुछ ही इकाइयाँ टिकती हैं। खंडीयन (चंकिंग) से हर इकाई में अधिक सूचना समा जाती है।
  - id: learning-029
    topicId: thinking-and-memory
    level: medium
    en:
      stem: Remembering what happened on your first day at school uses which memory?
      options: [Episodic, Semantic, Procedural, Sensory]
      solution: Episodic memory stores personally experienced events. General facts belong to semantic memory and skills to procedural memory.
    hi:
      stem: विद्यालय में अपने पहले दिन की घटनाएँ याद करने में कौन-सी स्मृति काम आती है?
      options: [घटनापरक, अर्थपरक, प्रक्रियात्मक, संवेदी]
      solution: घटनापरक स्मृति में निजी अनुभव रहते हैं। सामान्य तथ्य अर्थपरक स्मृति में और कौशल प्रक्रियात्मक स्मृति में रहते हैं।
  - id: learning-030
    topicId: thinking-and-memory
    level: medium
    en:
      stem: A child believes that heavy things always sink. What is most likely to change this idea?
      options: [Testing a big log and a small pin, Copying the correct rule neatly, Hearing the definition of density, Watching a heavy stone sink]
      solution: A floating log and a sinking pin contradict the prediction. Discussing this conflict gives a reason to rebuild the idea.
    hi:
      stem: बच्चा मानता है कि भारी चीज़ें हमेशा डूबती हैं। यह धारणा किससे बदलने की सबसे अधिक संभावना है?
      options: [बड़ा लट्ठा और छोटी पिन पानी में डालकर, सही नियम को साफ़-साफ़ लिखकर, घनत्व की परिभाषा ध्यान से सुनकर, भारी पत्थर को पानी में डूबते देखकर]
      solution: तैरता लट्ठा और डूबती पिन उसके अनुमान को गलत ठहराते हैं। इस द्वंद्व पर चर्चा से धारणा बदलने का कारण मिलता है।
  - id: learning-031
    topicId: thinking-and-memory
    level: medium
    en:
      stem: With the same total study time, which plan gives the best long-term retention?
      options: [Short sessions spread over days, One long session before the test, Two sessions on the same evening, One long session in the morning]
      solution: This is the spacing effect. Massed practice can feel effective, but its gains fade faster.
    hi:
      stem: पढ़ाई का कुल समय समान हो, तो किस योजना से बात सबसे लंबे समय तक याद रहेगी?
      options: [कई दिनों में छोटे-छोटे सत्र, परीक्षा से पहले एक लंबा सत्र, एक ही शाम को दो सत्र, सुबह के समय एक लंबा सत्र]
      solution: यह अंतराल प्रभाव है। एक साथ किया अभ्यास कारगर लगता है, पर उसका लाभ जल्दी मिटता है।
  - id: learning-032
    topicId: thinking-and-memory
    level: medium
    en:
      stem: A rule of thumb that often solves a problem but does not guarantee success is
      options: [a heuristic, an algorithm, a theorem, a prototype]
      solution: Working backwards and trying a simpler case are heuristics. An algorithm, correctly followed, always gives the answer.
    hi:
      stem: वह कामचलाऊ युक्ति क्या कहलाती है जो अक्सर समस्या सुलझा देती है, पर सफलता की गारंटी नहीं देती?
      options: [स्वानुभविक विधि (ह्यूरिस्टिक), कलन विधि (एल्गोरिद्म), प्रमेय (थ्योरम), आद्यरूप (प्रोटोटाइप)]
      solution: उलटी दिशा से सोचना या सरल उदाहरण आज़माना ऐसी युक्तियाँ हैं। कलन विधि का सही पालन हमेशा उत्तर देता है।
  - id: learning-033
    topicId: thinking-and-memory
    level: medium
    en:
      stem: While teaching ‘insect’, a teacher also shows a spider and explains why it is not one. The spider serves as a
      options: [non-example, prototype, reinforcer, superordinate concept]
      solution: A close non-example marks the boundary of a concept and draws attention to its defining features.
    hi:
      stem: ‘कीट’ पढ़ाते समय शिक्षक मकड़ी दिखाकर समझाता है कि वह कीट क्यों नहीं है। यहाँ मकड़ी क्या है?
      options: [गैर-उदाहरण, आद्यरूप, पुनर्बलक, उच्चतर अवधारणा]
      solution: मिलता-जुलता गैर-उदाहरण अवधारणा की सीमा स्पष्ट करता है और उसके आवश्यक लक्षणों पर ध्यान दिलाता है।
  - id: learning-034
    topicId: thinking-and-memory
    level: medium
    en:
      stem: Choosing the right answer from given options relies mainly on
      options: [recognition, free recall, relearning, serial recall]
      solution: In recognition the answer is present and must be identified. It is usually easier than recall without cues.
    hi:
      stem: दिए गए विकल्पों में से सही उत्तर चुनना मुख्यतः किस पर निर्भर है?
      options: [पहचान, मुक्त प्रत्यास्मरण, पुनः अधिगम, क्रमिक प्रत्यास्मरण]
      solution: पहचान (प्रत्यभिज्ञान) में उत्तर सामने होता है। यह प्रायः बिना संकेत के याद करने से आसान है।
  - id: learning-035
    topicId: motivation-and-emotion
    level: medium
    en:
      stem: After repeated failure, a child stops trying even on easy tasks, sure that nothing will help. This is
      options: [learned helplessness, cognitive dissonance, functional fixedness, achievement motivation]
      solution: Seligman linked it to experiencing outcomes as uncontrollable. Success that clearly follows effort helps to reverse it.
    hi:
      stem: बार-बार असफल होकर बच्चा आसान काम में भी प्रयास छोड़ देता है, क्योंकि उसे लगता है कि कुछ नहीं बदलेगा। यह क्या है?
      options: [अर्जित असहायता, संज्ञानात्मक विसंगति, प्रकार्यात्मक स्थिरता, उपलब्धि अभिप्रेरणा]
      solution: सेलिगमैन ने इसे परिणामों पर नियंत्रण न होने के अनुभव से जोड़ा। प्रयास से मिली सफलता इसे दूर करने में सहायक है।
  - id: learning-036
    topicId: motivation-and-emotion
    level: medium
    en:
      stem: Which remark best encourages a growth mindset?
      options: [Your new method worked well, You are naturally brilliant, You are the best in this class, You have a real gift for this]
      solution: Dweck found that praising strategy and effort suggests ability can grow. Praising talent suggests that it is fixed.
    hi:
      stem: कौन-सी टिप्पणी विकासशील मानसिकता को सबसे अधिक बढ़ावा देती है?
      options: [तुम्हारा नया तरीका काम आया, तुम जन्म से ही होशियार हो, तुम इस कक्षा में सबसे अच्छे हो, तुममें इसकी कुदरती प्रतिभा है]
      solution: ड्वेक के अनुसार युक्ति और प्रयास की प्रशंसा बताती है कि योग्यता बढ़ सकती है। प्रतिभा की प्रशंसा उसे स्थिर जताती है।
  - id: learning-037
    topicId: motivation-and-emotion
    level: medium
    en:
      stem: Which statement shows a mastery goal?
      options: [I want to understand fractions, I want to score more than Raju, I want to avoid looking foolish, I want the teacher to call me clever]
      solution: A mastery goal aims at competence itself. Performance goals concern how one looks in comparison with others.
    hi:
      stem: कौन-सा कथन निपुणता लक्ष्य दर्शाता है?
      options: [मैं भिन्न समझना चाहती हूँ, मैं राजू से अधिक अंक चाहती हूँ, मैं मूर्ख नहीं दिखना चाहती, मैं होशियार कहलाना चाहती हूँ]
      solution: निपुणता लक्ष्य में दक्षता पाना ही उद्देश्य है। प्रदर्शन लक्ष्य इस पर टिके हैं कि हम दूसरों की तुलना में कैसे दिखते हैं।
  - id: learning-038
    topicId: motivation-and-emotion
    level: medium
    en:
      stem: A person's belief that she can succeed at a particular task is her
      options: [self-efficacy, self-esteem, self-discipline, self-actualisation]
      solution: Bandura's self-efficacy is specific to a task. Self-esteem is an overall judgement of one's worth.
    hi:
      stem: किसी विशेष कार्य में सफल हो सकने का अपना विश्वास क्या कहलाता है?
      options: [आत्म-सक्षमता, आत्मसम्मान, आत्म-अनुशासन, आत्मसिद्धि]
      solution: बंडूरा की आत्म-सक्षमता कार्य विशेष से जुड़ी है। आत्मसम्मान अपने महत्व का समग्र आकलन है।
  - id: learning-039
    topicId: motivation-and-emotion
    level: medium
    en:
      stem: According to the Yerkes–Dodson law, performance is usually best when arousal is
      options: [moderate, very high, very low, fluctuating]
      solution: The relation is an inverted U. Too little arousal brings inattention and too much disrupts thinking.
    hi:
      stem: यर्क्स–डॉडसन नियम के अनुसार निष्पादन प्रायः किस उत्तेजना-स्तर पर सर्वोत्तम होता है?
      options: [मध्यम, बहुत ऊँचा, बहुत नीचा, घटता-बढ़ता]
      solution: यह संबंध उलटे U जैसा है। बहुत कम उत्तेजना से ध्यान नहीं लगता और बहुत अधिक से चिंतन बिगड़ता है।
  - id: learning-040
    topicId: motivation-and-emotion
    level: medium
    en:
      stem: Scolded by a teacher, a boy goes home and shouts at his younger sister. Which defence mechanism is this?
      options: [Displacement, Projection, Rationalisation, Sublimation]
      solution: In displacement an emotion is shifted from its real source to a safer target.
    hi:
      stem: शिक्षक से डाँट खाकर लड़का घर पर छोटी बहन पर चिल्लाता है। यह कौन-सी रक्षा युक्ति है?
      options: [विस्थापन, प्रक्षेपण, युक्तिकरण, उदात्तीकरण]
      solution: विस्थापन में संवेग अपने वास्तविक स्रोत से हटकर किसी कम खतरनाक लक्ष्य पर निकलता है।
  - id: learning-041
    topicId: learning-theories
    level: hard
    en:
      stem: Pupils who finish classwork are excused from a disliked chore, and more pupils now finish. This is
      options: [negative reinforcement, positive reinforcement, negative punishment, positive punishment]
      solution: Something unpleasant is removed and the behaviour increases. Punishment of either kind would reduce a behaviour.
    hi:
      stem: कक्षा-कार्य पूरा करने वालों को एक नापसंद काम से छूट मिलती है और अब अधिक बच्चे कार्य पूरा करते हैं। यह क्या है?
      options: [ऋणात्मक पुनर्बलन, धनात्मक पुनर्बलन, ऋणात्मक दंड, धनात्मक दंड]
      solution: अप्रिय चीज़ हटाई गई और व्यवहार बढ़ा। दंड किसी भी प्रकार का हो, वह व्यवहार को घटाता है।
  - id: learning-042
    topicId: learning-theories
    level: hard
    en:
      stem: Before a lesson, a teacher gives a broad idea under which the new details can be placed. Ausubel called this
      options: [an advance organiser, a conditioned stimulus, a terminal behaviour, a discrepant event]
      solution: It is more general than the lesson and links it to existing knowledge, making reception learning meaningful.
    hi:
      stem: पाठ से पहले शिक्षक एक व्यापक विचार देता है, जिसके अंतर्गत नए ब्योरे रखे जा सकें। ऑसुबेल ने इसे क्या कहा?
      options: [अग्रिम संगठक, अनुबंधित उद्दीपक, अंत्य व्यवहार, विसंगत घटना]
      solution: यह पाठ से अधिक सामान्य होता है और उसे पूर्वज्ञान से जोड़ता है, जिससे सुनकर सीखना भी अर्थपूर्ण बनता है।
  - id: learning-043
    topicId: learning-theories
    level: hard
    en:
      stem: Rats that explored a maze without reward ran it quickly once food was offered. Tolman called this
      options: [latent learning, avoidance learning, serial learning, discrimination learning]
      solution: The rats had formed a cognitive map but showed it only when there was a reason. Learning thus differs from performance.
    hi:
      stem: बिना पुरस्कार भूलभुलैया में घूमे चूहों ने भोजन रखे जाने पर उसे तेज़ी से पार किया। टॉलमैन ने इसे क्या कहा?
      options: [अव्यक्त अधिगम, परिहार अधिगम, क्रमिक अधिगम, विभेदन अधिगम]
      solution: चूहे संज्ञानात्मक मानचित्र बना चुके थे, पर कारण मिलने पर ही उसे प्रकट किया। अतः अधिगम और निष्पादन अलग हैं।
  - id: learning-044
    topicId: learning-theories
    level: hard
    en:
      stem: Which schedule of reinforcement typically gives a high response rate that strongly resists extinction?
      options: [Variable ratio, Fixed ratio, Fixed interval, Continuous]
      solution: The reward follows an unpredictable number of responses, so its absence is hard to detect and responding persists.
    hi:
      stem: पुनर्बलन की किस अनुसूची से अनुक्रिया की दर ऊँची रहती है और विलोपन सबसे कठिन होता है?
      options: [परिवर्ती अनुपात, निश्चित अनुपात, निश्चित अंतराल, सतत पुनर्बलन]
      solution: पुरस्कार कितनी अनुक्रियाओं के बाद मिलेगा, यह अनिश्चित रहता है। इसलिए उसके बंद होने पर भी अनुक्रिया चलती रहती है।
  - id: learning-045
    topicId: learning-theories
    level: hard
    en:
      stem: ‘Finish the sums, and then you may draw.’ Using a preferred activity in this way applies the
      options: [Premack principle, Zeigarnik effect, law of closure, principle of contiguity]
      solution: A more preferred activity can reinforce a less preferred one, provided that it comes afterwards.
    hi:
      stem: ‘पहले सवाल पूरे करो, फिर चित्र बना सकते हो।’ पसंदीदा गतिविधि का ऐसा उपयोग किस पर आधारित है?
      options: [प्रीमैक सिद्धांत, ज़ाइगार्निक प्रभाव, संवरण का नियम, सान्निध्य का सिद्धांत]
      solution: अधिक पसंद की गतिविधि कम पसंद की गतिविधि का पुनर्बलक बन सकती है, बशर्ते वह बाद में मिले।
  - id: learning-046
    topicId: learning-theories
    level: hard
    en:
      stem: Pupils take turns leading a group in predicting, questioning, clarifying and summarising a text. This is
      options: [reciprocal teaching, programmed learning, mastery learning, expository teaching]
      solution: In Palincsar and Brown's method the teacher models these four strategies and gradually hands them over.
    hi:
      stem: बच्चे बारी-बारी से समूह का नेतृत्व करते हुए पाठ पर अनुमान, प्रश्न, स्पष्टीकरण और सारांश कराते हैं। यह क्या है?
      options: [पारस्परिक शिक्षण, अभिक्रमित अधिगम, निपुणता अधिगम, व्याख्यात्मक शिक्षण]
      solution: पैलिनसार और ब्राउन की इस विधि में शिक्षक चारों युक्तियाँ करके दिखाता है और धीरे-धीरे बच्चों को सौंप देता है।
  - id: learning-047
    topicId: learning-theories
    level: hard
    en:
      stem: A potter's child learns by doing small real jobs in the workshop and slowly taking on more. Lave and Wenger call this
      options: [situated learning, reception learning, signal learning, programmed learning]
      solution: The newcomer moves from the edge of a community of practice to full participation. Knowledge is tied to its context of use.
    hi:
      stem: कुम्हार का बच्चा छोटे-छोटे असली काम करते हुए धीरे-धीरे बड़ी ज़िम्मेदारी लेकर सीखता है। लेव और वेंगर इसे क्या कहते हैं?
      options: [संदर्भ-स्थित अधिगम, ग्रहण अधिगम, संकेत अधिगम, अभिक्रमित अधिगम]
      solution: नौसिखिया काम करने वाले समुदाय के किनारे से पूरी भागीदारी की ओर बढ़ता है। ज्ञान अपने उपयोग के संदर्भ से जुड़ा रहता है।
  - id: learning-048
    topicId: thinking-and-memory
    level: hard
    en:
      stem: A child needs a paperweight but does not think of using the lock lying on the desk. This shows
      options: [functional fixedness, confirmation bias, divergent production, retrieval practice]
      solution: Seeing an object only in its usual role blocks a solution. Duncker showed this with his candle problem.
    hi:
      stem: बच्चे को कागज़ दबाने के लिए कुछ चाहिए, पर मेज़ पर पड़े ताले का यह उपयोग उसे नहीं सूझता। यह क्या दर्शाता है?
      options: [प्रकार्यात्मक स्थिरता, पुष्टि पूर्वाग्रह, अपसारी उत्पादन, पुनःप्राप्ति का अभ्यास]
      solution: वस्तु को केवल उसके सामान्य उपयोग में देखना हल को रोकता है। डंकर ने इसे मोमबत्ती की समस्या से दिखाया।
  - id: learning-049
    topicId: thinking-and-memory
    level: hard
    en:
      stem: After learning a new poem, a child finds it harder to recall last week's poem. This is
      options: [retroactive interference, proactive interference, motivated forgetting, spontaneous recovery]
      solution: New learning acts backwards on the old. In proactive interference, old learning disturbs the new.
    hi:
      stem: नई कविता याद करने के बाद बच्चे को पिछले सप्ताह की कविता याद करने में कठिनाई होती है। यह क्या है?
      options: [पूर्वलक्षी (रेट्रोएक्टिव) अवरोध, अग्रलक्षी (प्रोएक्टिव) अवरोध, अभिप्रेरित विस्मरण, स्वतः पुनर्लाभ]
      solution: यहाँ नया अधिगम पुराने में बाधा डालता है। अग्रलक्षी अवरोध में पुराना अधिगम नए में बाधक होता है।
  - id: learning-050
    topicId: thinking-and-memory
    level: hard
    en:
      stem: Irrelevant animation and music in a lesson mainly increase which cognitive load?
      options: [Extraneous, Intrinsic, Germane, Essential]
      solution: Extraneous load comes from poor presentation and wastes working memory. Intrinsic load comes from the content's own complexity.
    hi:
      stem: पाठ में अप्रासंगिक एनिमेशन और संगीत मुख्यतः कौन-सा संज्ञानात्मक भार बढ़ाते हैं?
      options: [बाह्य, अंतर्निहित, उपयोगी, अनिवार्य]
      solution: बाह्य भार खराब प्रस्तुति से आता है और कार्यकारी स्मृति को व्यर्थ घेरता है। अंतर्निहित भार विषय की अपनी जटिलता से आता है।
  - id: learning-051
    topicId: thinking-and-memory
    level: hard
    en:
      stem: By Craik and Lockhart's levels of processing, which task leads to the best memory for a word?
      options: [Using it in a sentence, Finding a rhyme for it, Counting its letters, Noting the colour of its print]
      solution: Attending to meaning is deep processing. Sound is intermediate, and appearance is shallow.
    hi:
      stem: क्रेक और लॉकहार्ट के प्रक्रमण-स्तर सिद्धांत के अनुसार किस कार्य से शब्द सबसे अच्छा याद रहेगा?
      options: [उससे वाक्य बनाना, उसका तुकांत शब्द खोजना, उसके अक्षर गिनना, उसकी छपाई का रंग देखना]
      solution: अर्थ पर ध्यान देना गहन प्रक्रमण है। ध्वनि मध्यम स्तर का और रूप-रंग सतही स्तर का प्रक्रमण है।
  - id: learning-052
    topicId: thinking-and-memory
    level: hard
    en:
      stem: Just after hearing a long list, children usually recall least from its
      options: [middle, beginning, end, beginning and end]
      solution: Early items gain from rehearsal (primacy) and late items are still in short-term memory (recency). This is the serial position effect.
    hi:
      stem: लंबी सूची सुनने के तुरंत बाद बच्चों को प्रायः उसका कौन-सा भाग सबसे कम याद रहता है?
      options: [मध्य, आरंभ, अंत, आरंभ और अंत]
      solution: आरंभ के शब्द अधिक दोहराए जाते हैं और अंत के शब्द अल्पकालिक स्मृति में ताज़ा रहते हैं। यह क्रमिक स्थिति प्रभाव है।
  - id: learning-053
    topicId: thinking-and-memory
    level: hard
    en:
      stem: Retelling an unfamiliar folk tale, children alter details to fit their own culture. This shows that memory is
      options: [reconstructive, photographic, procedural, mood-dependent]
      solution: Bartlett showed that we rebuild memories using existing schemas instead of replaying an exact copy.
    hi:
      stem: अपरिचित लोककथा दोबारा सुनाते हुए बच्चे ब्योरों को अपनी संस्कृति के अनुसार बदल देते हैं। इससे स्मृति कैसी सिद्ध होती है?
      options: [पुनर्रचनात्मक, छायाचित्र जैसी, प्रक्रियात्मक, मनोदशा पर निर्भर]
      solution: बार्टलेट ने दिखाया कि हम हूबहू प्रति नहीं दोहराते, बल्कि अपने स्कीमा के सहारे स्मृति को फिर से गढ़ते हैं।
  - id: learning-054
    topicId: thinking-and-memory
    level: hard
    en:
      stem: Which theory explains why words paired with relevant pictures are remembered better than words alone?
      options: [Dual coding, Trace decay, Drive reduction, Identical elements]
      solution: Paivio proposed linked verbal and visual codes. Storing an idea in both gives two routes for retrieving it.
    hi:
      stem: संबंधित चित्रों के साथ दिए शब्द अकेले शब्दों से बेहतर याद रहते हैं। इसे कौन-सा सिद्धांत समझाता है?
      options: [द्वि-कूटन, स्मृति-चिह्न ह्रास, अंतर्नोद न्यूनीकरण, समरूप तत्व]
      solution: पाइवियो ने शाब्दिक और दृश्य, दो जुड़े हुए कूट माने। दोनों में संचित बात तक पहुँचने के दो रास्ते होते हैं।
  - id: learning-055
    topicId: motivation-and-emotion
    level: hard
    en:
      stem: Children who loved drawing draw less on their own after a period of promised prizes for it. This is the
      options: [overjustification effect, Pygmalion effect, Hawthorne effect, social facilitation effect]
      solution: The children come to see the prize as their reason for drawing, so interest drops when it is withdrawn.
    hi:
      stem: चित्रकारी के शौकीन बच्चों को कुछ समय उसके लिए तय इनाम मिला। अब वे अपने मन से कम चित्र बनाते हैं। यह क्या है?
      options: [अति-औचित्य प्रभाव, पिग्मेलियन प्रभाव, हॉथॉर्न प्रभाव, सामाजिक सुकरीकरण प्रभाव]
      solution: बच्चे इनाम को ही चित्र बनाने का कारण मानने लगते हैं, इसलिए इनाम हटने पर रुचि घट जाती है।
  - id: learning-056
    topicId: motivation-and-emotion
    level: hard
    en:
      stem: Self-determination theory names which three basic psychological needs?
      options: ["Autonomy, competence, relatedness", "Achievement, affiliation, power", "Existence, relatedness, growth", "Security, recognition, independence"]
      solution: Deci and Ryan hold that motivation thrives when learners have choice, feel capable and feel connected to others.
    hi:
      stem: आत्म-निर्धारण सिद्धांत में कौन-सी तीन मूल मनोवैज्ञानिक आवश्यकताएँ हैं?
      options: ["स्वायत्तता, सक्षमता, जुड़ाव", "उपलब्धि, संबंधन, शक्ति", "अस्तित्व, जुड़ाव, संवृद्धि", "सुरक्षा, मान्यता, आत्मनिर्भरता"]
      solution: डेसी और रायन के अनुसार चुनाव की छूट, सक्षम होने का भाव और दूसरों से जुड़ाव मिलने पर अभिप्रेरणा बढ़ती है।
  - id: learning-057
    topicId: motivation-and-emotion
    level: hard
    en:
      stem: ‘I failed because I did not revise this time.’ In Weiner's terms this cause is
      options: [internal and controllable, internal and uncontrollable, external and controllable, external and uncontrollable]
      solution: Effort lies within the learner and can be changed. Such an attribution keeps hope of future success alive.
    hi:
      stem: ‘इस बार मैंने दोहराया नहीं, इसलिए असफल हुआ।’ वाइनर के अनुसार यह कारण कैसा है?
      options: [आंतरिक और नियंत्रणीय, आंतरिक और अनियंत्रणीय, बाह्य और नियंत्रणीय, बाह्य और अनियंत्रणीय]
      solution: प्रयास शिक्षार्थी के भीतर है और बदला जा सकता है। ऐसा गुणारोपण आगे सफल होने की आशा बनाए रखता है।
  - id: learning-058
    topicId: motivation-and-emotion
    level: hard
    en:
      stem: A pupil deliberately stays up playing before a test so as to have an excuse for low marks. This is
      options: [self-handicapping, self-regulation, self-reinforcement, self-monitoring]
      solution: By creating an obstacle, the pupil can blame failure on it instead of on ability. It protects self-worth at the cost of learning.
    hi:
      stem: छात्र परीक्षा से पहले जानबूझकर देर रात तक खेलता है, ताकि कम अंकों का बहाना रहे। यह क्या है?
      options: [स्व-बाधन, स्व-नियमन, स्व-पुनर्बलन, स्व-निरीक्षण]
      solution: स्वयं बाधा खड़ी करके वह असफलता का दोष योग्यता के बजाय उस बाधा को दे सकता है। इससे आत्मसम्मान बचता है, पर सीखना घटता है।
  - id: learning-059
    topicId: motivation-and-emotion
    level: hard
    en:
      stem: Learners with a high need for achievement typically prefer tasks that are
      options: [moderately difficult, almost sure to succeed, almost sure to fail, decided by chance]
      solution: Moderate challenge makes success both possible and informative. Those who fear failure often pick very easy or very hard tasks.
    hi:
      stem: उच्च उपलब्धि अभिप्रेरणा वाले शिक्षार्थी प्रायः कैसे कार्य चुनते हैं?
      options: [मध्यम कठिनाई वाले, लगभग पक्की सफलता वाले, लगभग पक्की असफलता वाले, संयोग पर निर्भर]
      solution: मध्यम चुनौती में सफलता संभव भी है और अर्थपूर्ण भी। असफलता से डरने वाले अक्सर बहुत आसान या बहुत कठिन कार्य चुनते हैं।
  - id: learning-060
    topicId: motivation-and-emotion
    level: hard
    en:
      stem: A girl longs to act in the school play but dreads being on stage. Her conflict is of which type?
      options: [Approach–avoidance, Approach–approach, Avoidance–avoidance, Double approach–avoidance]
      solution: One and the same goal both attracts and repels her. The other types involve a choice between two goals.
    hi:
      stem: लड़की विद्यालय के नाटक में अभिनय करना चाहती है, पर मंच से डरती भी है। यह कैसा द्वंद्व है?
      options: [उपागम–परिहार, उपागम–उपागम, परिहार–परिहार, दोहरा उपागम–परिहार]
      solution: एक ही लक्ष्य उसे आकर्षित भी करता है और डराता भी है। शेष द्वंद्वों में दो लक्ष्यों के बीच चुनाव होता है।
  - id: learning-061
    topicId: learning-theories
    level: advanced
    en:
      stem: |-
        Arrange Bandura's processes of learning from a model in order.
        1. Retention
        2. Motivation
        3. Attention
        4. Reproduction
      options: ["3, 1, 4, 2", "1, 3, 4, 2", "3, 4, 1, 2", "3, 4, 2, 1"]
      solution: The learner notices the act, remembers it and becomes able to produce it. Motivation decides whether it is actually performed.
    hi:
      stem: |-
        बंडूरा के अनुसार प्रतिरूप से सीखने की प्रक्रियाओं को क्रम में रखिए।
        1. धारण
        2. अभिप्रेरणा
        3. अवधान
        4. पुनरुत्पादन
      options: ["3, 1, 4, 2", "1, 3, 4, 2", "3, 4, 1, 2", "3, 4, 2, 1"]
      solution: शिक्षार्थी क्रिया पर ध्यान देता है, उसे याद रखता है और कर पाने योग्य बनता है। अभिप्रेरणा तय करती है कि वह उसे करेगा या नहीं।
  - id: learning-062
    topicId: learning-theories
    level: advanced
    en:
      stem: |-
        The bell always rings just before lunch is served, and children's mouths now water at the bell. Match the following.
        1. Food
        2. Bell
        3. Salivating at the bell
        a. Unconditioned stimulus
        b. Conditioned response
        c. Conditioned stimulus
      options: ["1-a, 2-c, 3-b", "1-b, 2-c, 3-a", "1-c, 2-a, 3-b", "1-c, 2-b, 3-a"]
      solution: Food causes salivation without learning. The bell gains that power by association, and the response to it is conditioned.
    hi:
      stem: |-
        भोजन परोसने से ठीक पहले रोज़ घंटी बजती है और अब घंटी सुनते ही बच्चों के मुँह में पानी आता है। सुमेलित कीजिए।
        1. भोजन
        2. घंटी
        3. घंटी पर लार आना
        a. अननुबंधित उद्दीपक
        b. अनुबंधित अनुक्रिया
        c. अनुबंधित उद्दीपक
      options: ["1-a, 2-c, 3-b", "1-b, 2-c, 3-a", "1-c, 2-a, 3-b", "1-c, 2-b, 3-a"]
      solution: भोजन से लार बिना सीखे आती है। घंटी को यह प्रभाव साहचर्य से मिलता है और उसके प्रति अनुक्रिया अनुबंधित होती है।
  - id: learning-063
    topicId: learning-theories
    level: advanced
    en:
      stem: |-
        Arrange these types from lower to higher in Gagné's hierarchy.
        1. Rule learning
        2. Chaining
        3. Concept learning
        4. Signal learning
      options: ["4, 2, 3, 1", "4, 3, 2, 1", "2, 4, 1, 3", "4, 3, 1, 2"]
      solution: Each type rests on those below it. Rules relate concepts, so concepts come first; problem solving tops the hierarchy.
    hi:
      stem: |-
        गैने के सोपान में इन प्रकारों को निम्न से उच्च क्रम में रखिए।
        1. नियम अधिगम
        2. शृंखला अधिगम
        3. संप्रत्यय अधिगम
        4. संकेत अधिगम
      options: ["4, 2, 3, 1", "4, 3, 2, 1", "2, 4, 1, 3", "4, 3, 1, 2"]
      solution: हर प्रकार अपने से नीचे वालों पर टिका है। नियम संप्रत्ययों को जोड़ते हैं, इसलिए बाद में आते हैं; शिखर पर समस्या-समाधान है।
  - id: learning-064
    topicId: learning-theories
    level: advanced
    en:
      stem: |-
        Assertion (A): In a constructivist classroom the teacher has no role in guiding learning.
        Reason (R): Learners interpret new information through their prior ideas.
      options: [A is false; R is true, A is true; R is false, Both are true; R explains A, Both are true; R does not explain A]
      solution: Because prior ideas shape learning, the teacher must elicit them, design tasks and question carefully. Facilitation is an active role.
    hi:
      stem: |-
        अभिकथन (A): रचनावादी कक्षा में अधिगम को दिशा देने में शिक्षक की कोई भूमिका नहीं होती।
        कारण (R): शिक्षार्थी नई सूचना को अपनी पूर्व धारणाओं के सहारे समझते हैं।
      options: [A गलत है; R सही है, A सही है; R गलत है, दोनों सही; R से A की व्याख्या होती है, दोनों सही; R से A की व्याख्या नहीं होती]
      solution: पूर्व धारणाएँ सीखने को प्रभावित करती हैं, इसलिए शिक्षक को उन्हें जानना, कार्य रचना और प्रश्न पूछना होता है। सुगमकर्ता की भूमिका सक्रिय है।
  - id: learning-065
    topicId: learning-theories
    level: advanced
    en:
      stem: |-
        Which are essential to cooperative learning?
        1. Positive interdependence
        2. Individual accountability
        3. Groups of equal ability
      options: [1 and 2 only, 1 and 3 only, 2 and 3 only, "1, 2 and 3"]
      solution: Members must need one another and each must answer for a share. Groups are commonly mixed in ability.
    hi:
      stem: |-
        सहकारी अधिगम के लिए क्या अनिवार्य है?
        1. सकारात्मक परस्पर निर्भरता
        2. व्यक्तिगत जवाबदेही
        3. समान योग्यता वाले समूह
      options: [केवल 1 और 2, केवल 1 और 3, केवल 2 और 3, "1, 2 और 3"]
      solution: सदस्यों को एक-दूसरे की ज़रूरत हो और हर कोई अपने हिस्से के लिए उत्तरदायी हो। समूह प्रायः मिश्रित योग्यता के होते हैं।
  - id: learning-066
    topicId: learning-theories
    level: advanced
    en:
      stem: |-
        Kolb's cycle starts with concrete experience. Arrange the remaining stages.
        1. Active experimentation
        2. Reflective observation
        3. Abstract conceptualisation
      options: ["2, 3, 1", "3, 2, 1", "1, 2, 3", "2, 1, 3"]
      solution: The learner reflects on the experience, draws a general idea from it and tries that idea in a new situation.
    hi:
      stem: |-
        कोल्ब का चक्र मूर्त अनुभव से शुरू होता है। शेष चरणों को क्रम में रखिए।
        1. सक्रिय प्रयोग
        2. चिंतनशील अवलोकन
        3. अमूर्त संकल्पना-निर्माण
      options: ["2, 3, 1", "3, 2, 1", "1, 2, 3", "2, 1, 3"]
      solution: शिक्षार्थी अनुभव पर मनन करता है, उससे सामान्य विचार निकालता है और उसे नई स्थिति में आज़माता है।
  - id: learning-067
    topicId: learning-theories
    level: advanced
    en:
      stem: |-
        Which statements describe Bloom's mastery learning?
        1. The time allowed may differ among learners.
        2. Corrective teaching follows unit tests.
        3. Grades are fitted to a normal curve.
      options: [1 and 2 only, 2 and 3 only, 1 and 3 only, 2 only]
      solution: The standard is held fixed while time and help vary. Most learners are expected to reach it, so grading on a curve is rejected.
    hi:
      stem: |-
        कौन-से कथन ब्लूम के निपुणता अधिगम का वर्णन करते हैं?
        1. अलग-अलग बच्चों को अलग समय मिल सकता है।
        2. इकाई-परीक्षण के बाद सुधारात्मक शिक्षण होता है।
        3. ग्रेड प्रसामान्य वक्र के अनुसार बाँटे जाते हैं।
      options: [केवल 1 और 2, केवल 2 और 3, केवल 1 और 3, केवल 2]
      solution: इसमें मानक स्थिर रहता है और समय व सहायता बदलते हैं। अधिकांश बच्चों से मानक पाने की अपेक्षा है, इसलिए वक्र से ग्रेड नहीं बँटते।
  - id: learning-068
    topicId: thinking-and-memory
    level: advanced
    en:
      stem: |-
        Match the pupils' thoughts with the self-regulation processes.
        1. Is this making sense so far?
        2. Which method shall I start with?
        3. How well did my method work?
        a. Planning
        b. Monitoring
        c. Evaluating
      options: ["1-b, 2-a, 3-c", "1-a, 2-b, 3-c", "1-b, 2-c, 3-a", "1-a, 2-c, 3-b"]
      solution: Planning comes before a task, monitoring happens during it and evaluating looks back on it.
    hi:
      stem: |-
        बच्चों के विचारों को स्व-नियमन की प्रक्रियाओं से सुमेलित कीजिए।
        1. क्या अब तक बात समझ आ रही है?
        2. किस तरीके से शुरू करूँ?
        3. मेरा तरीका कितना कारगर रहा?
        a. नियोजन
        b. अनुवीक्षण
        c. मूल्यांकन
      options: ["1-b, 2-a, 3-c", "1-a, 2-b, 3-c", "1-b, 2-c, 3-a", "1-a, 2-c, 3-b"]
      solution: नियोजन कार्य से पहले, अनुवीक्षण कार्य के दौरान और मूल्यांकन कार्य के बाद होता है।
  - id: learning-069
    topicId: thinking-and-memory
    level: advanced
    en:
      stem: |-
        Which statements about children's alternative conceptions are correct?
        1. They often grow from everyday experience.
        2. They can survive formal teaching.
        3. They can coexist with correct textbook answers.
      options: ["1, 2 and 3", 1 and 2 only, 1 and 3 only, 2 and 3 only]
      solution: They work well in daily life and so resist change. A child may write the school answer in a test and still believe the old idea.
    hi:
      stem: |-
        बच्चों की वैकल्पिक अवधारणाओं के बारे में कौन-से कथन सही हैं?
        1. ये प्रायः दैनिक अनुभव से बनती हैं।
        2. ये औपचारिक शिक्षण के बाद भी बनी रह सकती हैं।
        3. ये पुस्तक के सही उत्तरों के साथ-साथ रह सकती हैं।
      options: ["1, 2 और 3", केवल 1 और 2, केवल 1 और 3, केवल 2 और 3]
      solution: दैनिक जीवन में काम आने के कारण ये आसानी से नहीं बदलतीं। बच्चा परीक्षा में सही उत्तर लिखकर भी पुरानी बात मानता रह सकता है।
  - id: learning-070
    topicId: thinking-and-memory
    level: advanced
    en:
      stem: |-
        Assertion (A): Young children often lose track of a long series of spoken instructions.
        Reason (R): Long-term memory can hold only about seven items.
      options: [A is true; R is false, A is false; R is true, Both are true; R explains A, Both are true; R does not explain A]
      solution: The bottleneck is working memory, which holds only a few items. Long-term memory has no known limit of capacity.
    hi:
      stem: |-
        अभिकथन (A): छोटे बच्चे मौखिक निर्देशों की लंबी शृंखला अक्सर बीच में भूल जाते हैं।
        कारण (R): दीर्घकालिक स्मृति में लगभग सात इकाइयाँ ही रह सकती हैं।
      options: [A सही है; R गलत है, A गलत है; R सही है, दोनों सही; R से A की व्याख्या होती है, दोनों सही; R से A की व्याख्या नहीं होती]
      solution: सीमा कार्यकारी स्मृति की है, जिसमें कुछ ही इकाइयाँ टिकती हैं। दीर्घकालिक स्मृति की क्षमता की कोई ज्ञात सीमा नहीं है।
  - id: learning-071
    topicId: thinking-and-memory
    level: advanced
    en:
      stem: |-
        Match the arguments with the kinds of reasoning.
        1. Every crow I saw was black, so crows are black.
        2. All birds have feathers; a hen is a bird, so it has feathers.
        3. The heart is like a pump, so it may have valves.
        a. Analogical
        b. Inductive
        c. Deductive
      options: ["1-b, 2-c, 3-a", "1-a, 2-c, 3-b", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c"]
      solution: Induction generalises from cases, deduction applies a general premise, and analogy carries a relation from one thing to a similar one.
    hi:
      stem: |-
        तर्कों को उनके प्रकार से सुमेलित कीजिए।
        1. मैंने जितने कौए देखे, काले थे; अतः कौए काले होते हैं।
        2. सभी पक्षियों के पंख होते हैं; मुर्गी पक्षी है, अतः उसके पंख हैं।
        3. हृदय पंप जैसा है, अतः उसमें वाल्व हो सकते हैं।
        a. सादृश्यात्मक
        b. आगमनात्मक
        c. निगमनात्मक
      options: ["1-b, 2-c, 3-a", "1-a, 2-c, 3-b", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c"]
      solution: आगमन उदाहरणों से नियम बनाता है, निगमन सामान्य नियम लागू करता है और सादृश्य एक वस्तु का संबंध उस जैसी दूसरी वस्तु पर ले जाता है।
  - id: learning-072
    topicId: thinking-and-memory
    level: advanced
    en:
      stem: |-
        Which study practices have strong research support for lasting learning?
        1. Recalling material without looking at it
        2. Matching every lesson to a fixed ‘learning style’
        3. Explaining to oneself why a step works
      options: [1 and 3 only, 1 and 2 only, 2 and 3 only, "1, 2 and 3"]
      solution: Retrieval and self-explanation strengthen memory and understanding. Controlled studies have not shown gains from matching teaching to learning styles.
    hi:
      stem: |-
        स्थायी अधिगम के लिए किन तरीकों को शोध का ठोस समर्थन प्राप्त है?
        1. बिना देखे सामग्री को याद करके बताना
        2. हर पाठ को तय ‘अधिगम शैली’ के अनुसार ढालना
        3. स्वयं को समझाना कि कोई चरण क्यों सही है
      options: [केवल 1 और 3, केवल 1 और 2, केवल 2 और 3, "1, 2 और 3"]
      solution: पुनःस्मरण और स्व-व्याख्या से स्मृति और समझ दृढ़ होती है। नियंत्रित अध्ययनों में अधिगम शैली से मिलान का लाभ सिद्ध नहीं हुआ है।
  - id: learning-073
    topicId: thinking-and-memory
    level: advanced
    en:
      stem: |-
        Match the examples with the kinds of knowledge.
        1. Knowing what a summary is
        2. Knowing how to summarise
        3. Knowing when summarising will help
        a. Procedural
        b. Conditional
        c. Declarative
      options: ["1-c, 2-a, 3-b", "1-a, 2-b, 3-c", "1-c, 2-b, 3-a", "1-a, 2-c, 3-b"]
      solution: Declarative knowledge is ‘what’, procedural is ‘how’ and conditional is ‘when and why’. A strategic learner needs all three.
    hi:
      stem: |-
        उदाहरणों को ज्ञान के प्रकार से सुमेलित कीजिए।
        1. जानना कि सारांश क्या है
        2. जानना कि सारांश कैसे लिखें
        3. जानना कि सारांश लिखना कब उपयोगी है
        a. प्रक्रियात्मक
        b. परिस्थितिपरक
        c. घोषणात्मक
      options: ["1-c, 2-a, 3-b", "1-a, 2-b, 3-c", "1-c, 2-b, 3-a", "1-a, 2-c, 3-b"]
      solution: घोषणात्मक ज्ञान ‘क्या’, प्रक्रियात्मक ‘कैसे’ और परिस्थितिपरक ‘कब और क्यों’ का है। कुशल शिक्षार्थी को तीनों चाहिए।
  - id: learning-074
    topicId: thinking-and-memory
    level: advanced
    en:
      stem: |-
        Assertion (A): After many problems solved by one long method, pupils may overlook a simpler method.
        Reason (R): Sensory memory holds information for a very short time.
      options: [Both are true; R does not explain A, Both are true; R explains A, A is true; R is false, A is false; R is true]
      solution: Both statements hold, but the oversight is due to mental set, the habit of reusing what has worked. Sensory memory is unrelated to it.
    hi:
      stem: |-
        अभिकथन (A): एक लंबी विधि से कई सवाल हल करने के बाद बच्चे सरल विधि को अनदेखा कर सकते हैं।
        कारण (R): संवेदी स्मृति में सूचना बहुत कम समय रहती है।
      options: [दोनों सही; R से A की व्याख्या नहीं होती, दोनों सही; R से A की व्याख्या होती है, A सही है; R गलत है, A गलत है; R सही है]
      solution: दोनों कथन सही हैं, पर इस चूक का कारण मानसिक विन्यास है, यानी सफल तरीके को दोहराने की आदत। संवेदी स्मृति से इसका संबंध नहीं।
  - id: learning-075
    topicId: motivation-and-emotion
    level: advanced
    en:
      stem: |-
        Arrange these from the lowest to the highest level in the hierarchy of needs.
        1. Having friends in class
        2. Getting a midday meal
        3. Being respected for one's work
        4. Being safe from bullying
      options: ["2, 4, 1, 3", "4, 2, 1, 3", "2, 1, 4, 3", "4, 2, 3, 1"]
      solution: The order is physiological needs, safety, belonging and esteem. A hungry or frightened child can give little attention to study.
    hi:
      stem: |-
        इन्हें आवश्यकता-पदानुक्रम के निम्न से उच्च स्तर में रखिए।
        1. कक्षा में मित्र होना
        2. मध्याह्न भोजन मिलना
        3. अपने काम के लिए सम्मान पाना
        4. धौंस और मारपीट से सुरक्षित रहना
      options: ["2, 4, 1, 3", "4, 2, 1, 3", "2, 1, 4, 3", "4, 2, 3, 1"]
      solution: क्रम है—शारीरिक आवश्यकताएँ, सुरक्षा, अपनापन और सम्मान। भूखा या डरा हुआ बच्चा पढ़ाई पर कम ध्यान दे पाता है।
  - id: learning-076
    topicId: motivation-and-emotion
    level: advanced
    en:
      stem: |-
        Assertion (A): A well-prepared child may perform poorly when very anxious.
        Reason (R): Worry takes up working memory that the task needs.
      options: [Both are true; R explains A, Both are true; R does not explain A, A is true; R is false, A is false; R is true]
      solution: Anxious thoughts compete with the task for limited mental resources. Emotion and cognition are closely interwoven.
    hi:
      stem: |-
        अभिकथन (A): अच्छी तैयारी वाला बच्चा भी बहुत चिंतित होने पर खराब प्रदर्शन कर सकता है।
        कारण (R): चिंता उस कार्यकारी स्मृति को घेर लेती है जो कार्य के लिए चाहिए।
      options: [दोनों सही; R से A की व्याख्या होती है, दोनों सही; R से A की व्याख्या नहीं होती, A सही है; R गलत है, A गलत है; R सही है]
      solution: चिंता के विचार सीमित मानसिक संसाधनों को कार्य से खींच लेते हैं। संवेग और संज्ञान आपस में गुँथे हुए हैं।
  - id: learning-077
    topicId: motivation-and-emotion
    level: advanced
    en:
      stem: |-
        Match the remarks with the sources of confidence described by Bandura.
        1. I solved such sums yesterday.
        2. My friend did it, so I can too.
        3. My teacher says that I can do it.
        a. Social persuasion
        b. Vicarious experience
        c. Mastery experience
      options: ["1-c, 2-b, 3-a", "1-a, 2-b, 3-c", "1-b, 2-a, 3-c", "1-a, 2-c, 3-b"]
      solution: One's own success is mastery experience, the strongest source. Watching a peer is vicarious, and encouragement is persuasion.
    hi:
      stem: |-
        कथनों को बंडूरा के बताए आत्मविश्वास के स्रोतों से सुमेलित कीजिए।
        1. मैंने कल ऐसे सवाल हल किए थे।
        2. मेरे मित्र ने कर लिया, तो मैं भी कर लूँगा।
        3. शिक्षक कहते हैं कि मैं कर सकता हूँ।
        a. सामाजिक अनुनय
        b. परोक्ष अनुभव
        c. निपुणता का अनुभव
      options: ["1-c, 2-b, 3-a", "1-a, 2-b, 3-c", "1-b, 2-a, 3-c", "1-a, 2-c, 3-b"]
      solution: अपनी सफलता निपुणता का अनुभव है और सबसे प्रबल स्रोत है। साथी को देखना परोक्ष अनुभव और प्रोत्साहन अनुनय है।
  - id: learning-078
    topicId: motivation-and-emotion
    level: advanced
    en:
      stem: Tara is sure that she can learn maps but sees no use in them. Imran thinks maps are important but is sure that he will fail. By expectancy–value theory, what should the teacher raise?
      options: [Value for Tara; expectancy for Imran, Expectancy for Tara; value for Imran, Expectancy for both Tara and Imran, Task value for both Tara and Imran]
      solution: Motivation needs both a hope of success and a reason to care. Tara needs to see relevance, while Imran needs achievable steps.
    hi:
      stem: तारा को भरोसा है कि वह मानचित्र सीख लेगी, पर उसे वे बेकार लगते हैं। इमरान उन्हें ज़रूरी मानता है, पर असफलता तय समझता है। प्रत्याशा–मूल्य सिद्धांत के अनुसार शिक्षक क्या बढ़ाए?
      options: [तारा में मूल्य; इमरान में प्रत्याशा, तारा में प्रत्याशा; इमरान में मूल्य, तारा और इमरान दोनों में प्रत्याशा, तारा और इमरान दोनों में कार्य का मूल्य]
      solution: अभिप्रेरणा के लिए सफलता की आशा और कार्य का महत्व दोनों चाहिए। तारा को उपयोगिता दिखानी होगी और इमरान को साध्य चरण देने होंगे।
  - id: learning-079
    topicId: motivation-and-emotion
    level: advanced
    en:
      stem: |-
        Which kinds of goal usually sustain a child's effort?
        1. Specific rather than vague
        2. Distant rather than near
        3. Accepted by the child rather than merely imposed
      options: [1 and 3 only, 1 and 2 only, 2 and 3 only, 1 only]
      solution: Clear goals to which the child is committed direct effort. Near goals work better than distant ones because progress is visible.
    hi:
      stem: |-
        किस प्रकार के लक्ष्य प्रायः बच्चे का प्रयास बनाए रखते हैं?
        1. अस्पष्ट के बजाय विशिष्ट
        2. निकट के बजाय दूरस्थ
        3. थोपे हुए के बजाय बच्चे द्वारा स्वीकृत
      options: [केवल 1 और 3, केवल 1 और 2, केवल 2 और 3, केवल 1]
      solution: स्पष्ट और स्वयं स्वीकारे लक्ष्य प्रयास को दिशा देते हैं। निकट लक्ष्य दूरस्थ से बेहतर हैं, क्योंकि उनमें प्रगति दिखती है।
  - id: learning-080
    topicId: motivation-and-emotion
    level: advanced
    en:
      stem: |-
        The motivational cycle begins with a need. Arrange what follows.
        1. Reduction of arousal
        2. Goal-directed behaviour
        3. Drive
        4. Reaching the goal
      options: ["3, 2, 4, 1", "2, 3, 4, 1", "3, 1, 2, 4", "2, 3, 1, 4"]
      solution: A need creates a drive, which energises action. Reaching the goal satisfies the need and restores balance.
    hi:
      stem: |-
        अभिप्रेरणा चक्र आवश्यकता से शुरू होता है। आगे के चरणों को क्रम में रखिए।
        1. उत्तेजना में कमी
        2. लक्ष्योन्मुख व्यवहार
        3. अंतर्नोद
        4. लक्ष्य की प्राप्ति
      options: ["3, 2, 4, 1", "2, 3, 4, 1", "3, 1, 2, 4", "2, 3, 1, 4"]
      solution: आवश्यकता से अंतर्नोद बनता है, जो क्रिया को ऊर्जा देता है। लक्ष्य मिलने पर आवश्यकता पूरी होती है और संतुलन लौटता है।
