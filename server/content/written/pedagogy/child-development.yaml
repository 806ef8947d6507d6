id: child-development
subjectId: pedagogy
title:
  en: Child development
  hi: बाल विकास
topics:
  - id: growth-and-socialisation
    title:
      en: Growth and socialisation
      hi: वृद्धि एवं समाजीकरण
  - id: development-theories
    title:
      en: Theories of development
      hi: विकास के सिद्धांत
  - id: intelligence-and-assessment
    title:
      en: Intelligence and assessment
      hi: बुद्धि एवं आकलन
questions:
  - id: child-development-001
    topicId: growth-and-socialisation
    level: easy
    en:
      stem: Which agency is chiefly responsible for a child's primary socialisation?
      options: [Family, School, Mass media, Peer group]
      solution: A child first learns language, habits and values in the family. School and media are agencies of secondary socialisation.
    hi:
      stem: बच्चे का प्राथमिक समाजीकरण मुख्यतः किसके द्वारा होता है?
      options: [परिवार, विद्यालय, जनसंचार माध्यम, समवयस्क समूह]
      solution: भाषा, आदतें और मूल्य बच्चा सबसे पहले परिवार में सीखता है। विद्यालय और मीडिया द्वितीयक समाजीकरण के अभिकरण हैं।
  - id: child-development-002
    topicId: growth-and-socialisation
    level: easy
    en:
      stem: Which change is best described by the term ‘growth’?
      options: [Gain in height, Gain in empathy, Better reasoning, Better self-control]
      solution: Growth is quantitative bodily change. Development is wider and also covers qualitative change.
    hi:
      stem: किस परिवर्तन के लिए ‘वृद्धि’ शब्द सबसे उपयुक्त है?
      options: [लंबाई बढ़ना, समानुभूति बढ़ना, तर्क में सुधार, आत्मसंयम में सुधार]
      solution: वृद्धि शरीर का मात्रात्मक परिवर्तन है। विकास व्यापक है और उसमें गुणात्मक परिवर्तन भी आते हैं।
  - id: child-development-003
    topicId: growth-and-socialisation
    level: easy
    en:
      stem: Which of these is a fine motor skill?
      options: [Threading beads, Climbing stairs, Kicking a football, Hopping]
      solution: Fine motor skills use the small muscles of the fingers. The other acts use large muscles and are gross motor skills.
    hi:
      stem: इनमें से कौन-सा सूक्ष्म गत्यात्मक कौशल है?
      options: [मोती पिरोना, सीढ़ियाँ चढ़ना, गेंद को ठोकर मारना, उछलना]
      solution: सूक्ष्म गत्यात्मक कौशल में उँगलियों की छोटी पेशियाँ काम करती हैं। शेष क्रियाएँ बड़ी पेशियों के स्थूल कौशल हैं।
  - id: child-development-004
    topicId: growth-and-socialisation
    level: easy
    en:
      stem: Human development begins at
      options: [conception, birth, school entry, the first word]
      solution: Development starts before birth, at conception, and continues throughout life.
    hi:
      stem: मानव विकास का आरंभ कब होता है?
      options: [गर्भाधान से, जन्म से, विद्यालय में प्रवेश से, पहला शब्द बोलने से]
      solution: विकास जन्म से पहले, गर्भाधान के साथ शुरू होता है और जीवनभर चलता है।
  - id: child-development-005
    topicId: growth-and-socialisation
    level: easy
    en:
      stem: Which trait is determined mainly by heredity?
      options: [Eye colour, Mother tongue, Table manners, Religious belief]
      solution: Eye colour is passed on through genes. Language, manners and beliefs are acquired from the environment.
    hi:
      stem: कौन-सा लक्षण मुख्यतः आनुवंशिकता से निर्धारित होता है?
      options: [आँखों का रंग, मातृभाषा, भोजन का शिष्टाचार, धार्मिक विश्वास]
      solution: आँखों का रंग जीन से मिलता है। भाषा, शिष्टाचार और विश्वास परिवेश से सीखे जाते हैं।
  - id: child-development-006
    topicId: growth-and-socialisation
    level: easy
    en:
      stem: Unlike sex, gender is regarded mainly as a
      options: [social construct, genetic trait, hormonal state, biological category]
      solution: Gender means the roles and expectations that a society attaches to each sex. These vary across cultures and over time.
    hi:
      stem: जैविक लिंग से भिन्न, जेंडर को मुख्यतः क्या माना जाता है?
      options: [सामाजिक संरचना, आनुवंशिक विशेषता, हार्मोन की अवस्था, जैविक श्रेणी]
      solution: जेंडर समाज द्वारा तय भूमिकाओं और अपेक्षाओं का नाम है। ये संस्कृति और समय के साथ बदलती हैं।
  - id: child-development-007
    topicId: growth-and-socialisation
    level: easy
    en:
      stem: A child aged 8 years is in which period of development?
      options: [Middle childhood, Early childhood, Late adolescence, Early adolescence]
      solution: Middle childhood runs from about 6 to 11 years and covers most of primary school.
    hi:
      stem: 8 वर्ष का बच्चा विकास की किस अवस्था में होता है?
      options: [मध्य बाल्यावस्था, प्रारंभिक बाल्यावस्था, उत्तर किशोरावस्था, प्रारंभिक किशोरावस्था]
      solution: मध्य बाल्यावस्था लगभग 6 से 11 वर्ष तक रहती है। प्राथमिक शिक्षा का अधिकांश समय इसी में आता है।
  - id: child-development-008
    topicId: growth-and-socialisation
    level: easy
    en:
      stem: Memory, reasoning and problem solving belong to which domain of development?
      options: [Cognitive, Emotional, Physical, Social]
      solution: The cognitive domain covers the mental processes by which a child comes to know the world.
    hi:
      stem: स्मृति, तर्क और समस्या-समाधान विकास के किस आयाम में आते हैं?
      options: [संज्ञानात्मक, संवेगात्मक, शारीरिक-गत्यात्मक, सामाजिक]
      solution: संज्ञानात्मक आयाम में वे मानसिक प्रक्रियाएँ आती हैं जिनसे बच्चा संसार को जानता-समझता है।
  - id: child-development-009
    topicId: development-theories
    level: easy
    en:
      stem: Which is the first of Piaget's stages of cognitive development?
      options: [Sensorimotor, Preoperational, Formal operational, Concrete operational]
      solution: From birth to about 2 years, infants know the world through their senses and movements.
    hi:
      stem: पियाजे के अनुसार संज्ञानात्मक विकास की पहली अवस्था कौन-सी है?
      options: [संवेदी-गामक, पूर्व-संक्रियात्मक, औपचारिक संक्रियात्मक, मूर्त संक्रियात्मक]
      solution: जन्म से लगभग 2 वर्ष तक शिशु इंद्रियों और शारीरिक क्रियाओं से संसार को जानता है।
  - id: child-development-010
    topicId: development-theories
    level: easy
    en:
      stem: Who proposed the sociocultural theory of cognitive development?
      options: [Lev Vygotsky, Jean Piaget, Sigmund Freud, Arnold Gesell]
      solution: Vygotsky held that thinking develops through social interaction and cultural tools such as language.
    hi:
      stem: संज्ञानात्मक विकास का सामाजिक-सांस्कृतिक सिद्धांत किसने दिया?
      options: [लेव वायगोत्स्की, जीन पियाजे, सिगमंड फ्रायड, अर्नोल्ड लूसियस गेसेल]
      solution: वायगोत्स्की के अनुसार चिंतन सामाजिक अंतःक्रिया और भाषा जैसे सांस्कृतिक उपकरणों से विकसित होता है।
  - id: child-development-011
    topicId: development-theories
    level: easy
    en:
      stem: The Heinz dilemma was used to study the development of
      options: [moral reasoning, spatial reasoning, number sense, motor coordination]
      solution: Kohlberg asked whether Heinz should steal a drug for his sick wife. He classified the reasons given, not the yes or no.
    hi:
      stem: हाइन्ज़ की दुविधा से किसके विकास का अध्ययन किया गया?
      options: [नैतिक तर्कणा, स्थानिक तर्कणा, संख्या-बोध, गत्यात्मक समन्वय]
      solution: कोहलबर्ग ने पूछा कि क्या हाइन्ज़ को बीमार पत्नी के लिए दवा चुरानी चाहिए। उन्होंने हाँ-ना का नहीं, दिए गए तर्कों का वर्गीकरण किया।
  - id: child-development-012
    topicId: development-theories
    level: easy
    en:
      stem: Temporary support that is withdrawn as a child masters a task is called
      options: [scaffolding, conditioning, maturation, imprinting]
      solution: Hints, prompts and partly solved examples act as scaffolds. Wood, Bruner and Ross introduced the term.
    hi:
      stem: बच्चे के दक्ष होने के साथ हटा ली जाने वाली अस्थायी सहायता क्या कहलाती है?
      options: [पाड़, अनुबंधन, परिपक्वता, अध्यंकन]
      solution: संकेत, इशारे और आधे हल किए उदाहरण पाड़ (स्कैफ़ोल्डिंग) का काम करते हैं। यह शब्द वुड, ब्रूनर और रॉस ने दिया।
  - id: child-development-013
    topicId: development-theories
    level: easy
    en:
      stem: What did Piaget call an organised pattern of thought or action used to understand the world?
      options: [Schema, Trait, Stimulus, Instinct]
      solution: Schemas are the building blocks of knowledge. They grow and change with experience.
    hi:
      stem: संसार को समझने में प्रयुक्त विचार या क्रिया के संगठित ढाँचे को पियाजे ने क्या कहा?
      options: [स्कीमा, शीलगुण, उद्दीपक, मूल प्रवृत्ति]
      solution: स्कीमा ज्ञान की मूल इकाइयाँ हैं। अनुभव के साथ ये बढ़ती और बदलती हैं।
  - id: child-development-014
    topicId: development-theories
    level: easy
    en:
      stem: Who described eight stages of psychosocial development?
      options: [Erik Erikson, Jerome Bruner, Albert Bandura, John Watson]
      solution: Erikson's stages cover the whole life span, and each centres on a crisis to be resolved.
    hi:
      stem: मनोसामाजिक विकास की आठ अवस्थाएँ किसने बताईं?
      options: [एरिक एरिक्सन, जेरोम ब्रूनर, अल्बर्ट बंडूरा, जॉन वॉटसन]
      solution: एरिक्सन की अवस्थाएँ पूरे जीवनकाल में फैली हैं और हर अवस्था में एक द्वंद्व सुलझाना होता है।
  - id: child-development-015
    topicId: development-theories
    level: easy
    en:
      stem: A baby lifts a cloth to find the rattle hidden under it. This shows
      options: [object permanence, class inclusion, transitive inference, abstract thinking]
      solution: The baby knows that things exist even when out of sight. This understanding develops during infancy.
    hi:
      stem: एक शिशु कपड़ा उठाकर उसके नीचे छिपा झुनझुना खोज लेता है। यह क्या दर्शाता है?
      options: [वस्तु स्थायित्व, वर्ग समावेशन, संक्रामी अनुमान क्षमता, अमूर्त चिंतन]
      solution: शिशु जानता है कि दिखाई न देने पर भी वस्तु मौजूद रहती है। यह समझ शैशवावस्था में बनती है।
  - id: child-development-016
    topicId: development-theories
    level: easy
    en:
      stem: How many levels and stages, respectively, are there in Kohlberg's theory?
      options: [3 and 6, 2 and 4, 4 and 8, 3 and 9]
      solution: The pre-conventional, conventional and post-conventional levels have two stages each.
    hi:
      stem: कोहलबर्ग के सिद्धांत में क्रमशः कितने स्तर और चरण हैं?
      options: [3 और 6, 2 और 4, 4 और 8, 3 और 9]
      solution: पूर्व-पारंपरिक, पारंपरिक और उत्तर-पारंपरिक स्तरों में दो-दो चरण हैं।
  - id: child-development-017
    topicId: intelligence-and-assessment
    level: easy
    en:
      stem: Who proposed the theory of multiple intelligences?
      options: [Howard Gardner, Charles Spearman, Alfred Binet, Lewis Terman]
      solution: In Frames of Mind, Gardner argued that people have several relatively independent intelligences.
    hi:
      stem: बहु-बुद्धि सिद्धांत किसने प्रतिपादित किया?
      options: [हावर्ड गार्डनर, चार्ल्स स्पीयरमैन, अल्फ्रेड बिने, लुईस टर्मन]
      solution: ‘फ्रेम्स ऑफ़ माइंड’ में गार्डनर ने कहा कि व्यक्ति में कई अपेक्षाकृत स्वतंत्र बुद्धियाँ होती हैं।
  - id: child-development-018
    topicId: intelligence-and-assessment
    level: easy
    en:
      stem: Who is most closely associated with progressive education?
      options: [John Dewey, Ivan Pavlov, Francis Galton, John Watson]
      solution: Dewey saw school as a small democratic community in which children learn by doing.
    hi:
      stem: प्रगतिशील शिक्षा से सबसे अधिक कौन जुड़े हैं?
      options: [जॉन डीवी, इवान पावलोव, फ्रांसिस गाल्टन, जॉन वॉटसन]
      solution: डीवी विद्यालय को छोटा लोकतांत्रिक समुदाय मानते थे, जहाँ बच्चे करके सीखते हैं।
  - id: child-development-019
    topicId: intelligence-and-assessment
    level: easy
    en:
      stem: An annual examination held to certify achievement is which kind of assessment?
      options: [Summative, Formative, Diagnostic, Placement]
      solution: Summative assessment sums up learning at the end of a period. It is also called assessment of learning.
    hi:
      stem: उपलब्धि प्रमाणित करने वाली वार्षिक परीक्षा किस प्रकार का आकलन है?
      options: [योगात्मक, रचनात्मक, निदानात्मक, स्थापन]
      solution: योगात्मक आकलन सत्र के अंत में अधिगम का लेखा देता है। इसे अधिगम का आकलन भी कहते हैं।
  - id: child-development-020
    topicId: intelligence-and-assessment
    level: easy
    en:
      stem: A purposeful collection of a child's work gathered over time is a
      options: [portfolio, checklist, rating scale, sociogram]
      solution: A portfolio holds actual samples of work, so it shows progress that a single test cannot.
    hi:
      stem: लंबी अवधि में किए गए बच्चे के कार्यों का उद्देश्यपूर्ण संग्रह क्या कहलाता है?
      options: [पोर्टफ़ोलियो, जाँच-सूची, श्रेणी निर्धारण मापनी, समाज-आलेख]
      solution: पोर्टफ़ोलियो में काम के वास्तविक नमूने होते हैं, इसलिए वह ऐसी प्रगति दिखाता है जो एक परीक्षा नहीं दिखा सकती।
  - id: child-development-021
    topicId: intelligence-and-assessment
    level: easy
    en:
      stem: Who, with Théodore Simon, built the first practical intelligence test?
      options: [Alfred Binet, David Wechsler, John Raven, Raymond Cattell]
      solution: The Binet–Simon scale of 1905 was made in France to identify children who needed extra help at school.
    hi:
      stem: थियोडोर साइमन के साथ पहला व्यावहारिक बुद्धि परीक्षण किसने बनाया?
      options: [अल्फ्रेड बिने, डेविड वेक्सलर, जॉन रेवन, रेमंड बर्नार्ड कैटल]
      solution: 1905 की बिने–साइमन मापनी फ्रांस में उन बच्चों की पहचान के लिए बनी जिन्हें पढ़ाई में अतिरिक्त सहायता चाहिए थी।
  - id: child-development-022
    topicId: intelligence-and-assessment
    level: easy
    en:
      stem: Which intelligence is most prominent in a skilled gymnast?
      options: [Bodily-kinaesthetic, Logical-mathematical, Verbal-linguistic, Interpersonal]
      solution: This intelligence is the skilful use of the body. Dancers, athletes and surgeons also rely on it.
    hi:
      stem: कुशल जिम्नास्ट में कौन-सी बुद्धि सबसे प्रबल होती है?
      options: [शारीरिक-गतिसंवेदी, तार्किक-गणितीय, शाब्दिक-भाषायी, अंतर्वैयक्तिक]
      solution: यह शरीर के कुशल उपयोग की बुद्धि है। नर्तक, खिलाड़ी और शल्य चिकित्सक भी इसका उपयोग करते हैं।
  - id: child-development-023
    topicId: intelligence-and-assessment
    level: easy
    en:
      stem: In child-centred education, planning starts from the
      options: [learners' experiences, order of the textbook, pattern of the examination, teacher's specialisation]
      solution: Child-centred teaching gives first importance to children's experiences, voices and active participation.
    hi:
      stem: बाल-केंद्रित शिक्षा में योजना का आरंभ किससे होता है?
      options: [बच्चों के अनुभव से, पाठ्यपुस्तक के क्रम से, परीक्षा के प्रारूप से, शिक्षक की विशेषज्ञता से]
      solution: बाल-केंद्रित शिक्षण बच्चों के अनुभवों, उनकी आवाज़ और सक्रिय भागीदारी को प्राथमिकता देता है।
  - id: child-development-024
    topicId: growth-and-socialisation
    level: medium
    en:
      stem: A baby controls the head first, then the trunk and then the legs. Which principle does this show?
      options: [Cephalocaudal, Proximodistal, Individual variation, Interrelation]
      solution: Cephalocaudal development proceeds from head to foot, which is why sitting comes before walking.
    hi:
      stem: शिशु पहले सिर, फिर धड़ और फिर पैरों पर नियंत्रण पाता है। यह कौन-सा सिद्धांत है?
      options: [मस्तकाधोमुखी, समीप-दूराभिमुख, वैयक्तिक भिन्नता, अंतःसंबंध]
      solution: मस्तकाधोमुखी विकास सिर से पैर की ओर होता है, इसीलिए बच्चा चलने से पहले बैठना सीखता है।
  - id: child-development-025
    topicId: growth-and-socialisation
    level: medium
    en:
      stem: Parents who are warm, set firm limits and explain their reasons follow which style?
      options: [Authoritative, Authoritarian, Permissive, Uninvolved]
      solution: The authoritative style joins high warmth with clear demands. Authoritarian parents demand obedience with little warmth or explanation.
    hi:
      stem: स्नेह रखने, स्पष्ट सीमाएँ तय करने और कारण समझाने वाले माता-पिता की परवरिश शैली कौन-सी है?
      options: [लोकतांत्रिक, सत्तावादी, अनुज्ञात्मक, उपेक्षापूर्ण]
      solution: लोकतांत्रिक (अथॉरिटेटिव) शैली में स्नेह और स्पष्ट अपेक्षाएँ दोनों होती हैं। सत्तावादी अभिभावक बिना कारण बताए आज्ञापालन चाहते हैं।
  - id: child-development-026
    topicId: growth-and-socialisation
    level: medium
    en:
      stem: A reader always shows women as nurses and men as engineers. This is an example of gender
      options: [stereotyping, constancy, mainstreaming, parity]
      solution: Stereotyping ties fixed roles to a gender. Showing varied roles widens what children think they can become.
    hi:
      stem: एक पुस्तक में महिलाएँ हमेशा नर्स और पुरुष इंजीनियर दिखाए गए हैं। यह किसका उदाहरण है?
      options: [जेंडर रूढ़िबद्धता, जेंडर स्थिरता, जेंडर मुख्यधाराकरण, जेंडर समतुल्यता]
      solution: रूढ़िबद्धता किसी जेंडर को तय भूमिकाओं से बाँधती है। विविध भूमिकाएँ दिखाने से बच्चों की आकांक्षाएँ व्यापक होती हैं।
  - id: child-development-027
    topicId: growth-and-socialisation
    level: medium
    en:
      stem: The biologically timed unfolding of abilities, largely independent of practice, is called
      options: [maturation, socialisation, habituation, learning]
      solution: Maturation follows a genetic timetable and makes a child ready for a skill. Learning depends on experience.
    hi:
      stem: अभ्यास से लगभग स्वतंत्र, जैविक समय-क्रम से क्षमताओं का प्रकट होना क्या कहलाता है?
      options: [परिपक्वता, समाजीकरण, अभ्यस्तीकरण, अधिगम]
      solution: परिपक्वता आनुवंशिक समय-क्रम से चलती है और बच्चे को कौशल के लिए तैयार करती है। अधिगम अनुभव पर निर्भर है।
  - id: child-development-028
    topicId: growth-and-socialisation
    level: medium
    en:
      stem: Two toddlers play side by side with similar toys but do not interact. This is
      options: [parallel play, cooperative play, associative play, onlooker play]
      solution: Parten called play beside, but not with, others parallel play. In associative play children talk and share materials.
    hi:
      stem: दो छोटे बच्चे पास बैठकर एक जैसे खिलौनों से खेलते हैं, पर आपस में बात नहीं करते। यह कैसा खेल है?
      options: [समानांतर खेल, सहयोगात्मक खेल, साहचर्य खेल, दर्शक खेल]
      solution: पार्टन ने पास रहकर भी अलग-अलग खेलने को समानांतर खेल कहा। साहचर्य खेल में बच्चे बात करते और सामग्री बाँटते हैं।
  - id: child-development-029
    topicId: growth-and-socialisation
    level: medium
    en:
      stem: A span of time in which a child is especially responsive to certain experiences is called a
      options: [sensitive period, latency period, refractory period, germinal period]
      solution: Early childhood, for example, is a sensitive period for language. Later learning is possible but needs more effort.
    hi:
      stem: वह अवधि क्या कहलाती है जिसमें बच्चा कुछ अनुभवों के प्रति विशेष रूप से ग्रहणशील होता है?
      options: [संवेदनशील अवधि, प्रसुप्ति अवधि, अनुक्रियाहीन अवधि, बीजांकुरण अवधि]
      solution: जैसे प्रारंभिक बाल्यावस्था भाषा के लिए संवेदनशील अवधि है। बाद में भी सीखना संभव है, पर प्रयास अधिक लगता है।
  - id: child-development-030
    topicId: growth-and-socialisation
    level: medium
    en:
      stem: Values that children pick up from school routines without being formally taught form the
      options: [hidden curriculum, spiral curriculum, core curriculum, interdisciplinary curriculum]
      solution: Seating, duties and teachers' remarks carry unstated messages about authority, caste and gender.
    hi:
      stem: विद्यालय की दिनचर्या से बच्चे बिना पढ़ाए जो मूल्य सीख लेते हैं, वे किसका भाग हैं?
      options: [प्रच्छन्न पाठ्यचर्या, सर्पिल पाठ्यचर्या, केंद्रिक पाठ्यचर्या, अंतर्विषयक पाठ्यचर्या]
      solution: बैठने की व्यवस्था, काम का बँटवारा और शिक्षक की टिप्पणियाँ सत्ता, जाति और जेंडर के अनकहे संदेश देती हैं।
  - id: child-development-031
    topicId: growth-and-socialisation
    level: medium
    en:
      stem: A long illness affects a child's attention, mood and friendships too. This shows that domains of development are
      options: [interrelated, independent, predetermined, reversible]
      solution: A change in the physical domain spreads to the cognitive, emotional and social domains, so development is holistic.
    hi:
      stem: लंबी बीमारी से बच्चे का अवधान, मनोदशा और मित्रता भी प्रभावित होती है। इससे विकास के आयाम कैसे सिद्ध होते हैं?
      options: [परस्पर संबद्ध, एक-दूसरे से स्वतंत्र, पूर्व-निर्धारित, प्रतिवर्ती]
      solution: शारीरिक बदलाव का असर संज्ञानात्मक, संवेगात्मक और सामाजिक आयामों पर भी पड़ता है। अतः विकास समग्र होता है।
  - id: child-development-032
    topicId: development-theories
    level: medium
    en:
      stem: A child says, ‘The moon is sad because the clouds have covered it.’ Piaget would call this
      options: [animism, seriation, decentration, conservation]
      solution: Animism is attributing life and feelings to lifeless things. It is typical of preschool children.
    hi:
      stem: बच्चा कहता है, ‘बादलों ने ढक लिया, इसलिए चाँद उदास है।’ पियाजे इसे क्या कहेंगे?
      options: [जीववाद, क्रमबद्धता, विकेंद्रण, संरक्षण]
      solution: निर्जीव वस्तुओं में जीवन और भावनाएँ मानना जीववाद है। यह शाला-पूर्व बच्चों में सामान्य है।
  - id: child-development-033
    topicId: development-theories
    level: medium
    en:
      stem: A child who knows only goats sees a deer and calls it a goat. This is
      options: [assimilation, accommodation, conservation, object permanence]
      solution: The child fits the new animal into an existing idea. Forming a separate idea for deer would be accommodation.
    hi:
      stem: केवल बकरी को जानने वाला बच्चा हिरन को देखकर उसे बकरी कहता है। यह क्या है?
      options: [आत्मसातीकरण, समायोजन, संरक्षण, वस्तु स्थायित्व]
      solution: बच्चा नए पशु को पहले से बनी धारणा में बैठा रहा है। हिरन की अलग धारणा बनाना समायोजन होगा।
  - id: child-development-034
    topicId: development-theories
    level: medium
    en:
      stem: For Vygotsky, a child's talking aloud to herself while solving a puzzle serves to
      options: [regulate herself, seek adult approval, practise pronunciation, release tension]
      solution: Such private speech regulates the child's own thinking. With age it turns into silent inner speech.
    hi:
      stem: वायगोत्स्की के अनुसार पहेली सुलझाते समय बच्ची का स्वयं से बोलना किस काम आता है?
      options: [स्व-नियमन में, बड़ों की स्वीकृति पाने में, उच्चारण के अभ्यास में, तनाव घटाने में]
      solution: यह निज वाक् बच्ची के अपने चिंतन को दिशा देता है। आयु के साथ यह मौन आंतरिक वाक् बन जाता है।
  - id: child-development-035
    topicId: development-theories
    level: medium
    en:
      stem: Tasks that a child cannot do alone but can do with guidance lie in the
      options: [zone of proximal development, level of actual development, stage of formal operations, range of automatic performance]
      solution: This zone lies between independent and assisted performance. Teaching aimed at it leads development.
    hi:
      stem: जो कार्य बच्चा अकेले नहीं, पर मार्गदर्शन से कर लेता है, वे किसमें आते हैं?
      options: [समीपस्थ विकास का क्षेत्र, वास्तविक विकास का स्तर, औपचारिक संक्रिया की अवस्था, स्वचालित निष्पादन का दायरा]
      solution: यह क्षेत्र स्वतंत्र और सहायता-प्राप्त निष्पादन के बीच है। इसी में किया गया शिक्षण विकास को आगे बढ़ाता है।
  - id: child-development-036
    topicId: development-theories
    level: medium
    en:
      stem: ‘I will not copy, or the teacher will scold me.’ Which of Kohlberg's orientations is this?
      options: [Punishment and obedience, Social contract, Universal ethical principles, Good boy–good girl]
      solution: The child judges the act by the penalty it brings. This is the earliest stage of the pre-conventional level.
    hi:
      stem: ‘मैं नकल नहीं करूँगा, वरना शिक्षक डाँटेंगे।’ यह कोहलबर्ग का कौन-सा अभिविन्यास है?
      options: [दंड एवं आज्ञापालन, सामाजिक अनुबंध, सार्वभौमिक नैतिक सिद्धांत, अच्छा लड़का–अच्छी लड़की]
      solution: बच्चा कार्य को उससे मिलने वाले दंड से आँकता है। यह पूर्व-पारंपरिक स्तर का आरंभिक चरण है।
  - id: child-development-037
    topicId: development-theories
    level: medium
    en:
      stem: In which of Piaget's stages does hypothetico-deductive reasoning appear?
      options: [Formal operational, Concrete operational, Preoperational, Sensorimotor]
      solution: From about 11 years, learners can frame hypotheses about abstract possibilities and test them systematically.
    hi:
      stem: पियाजे की किस अवस्था में परिकल्पनात्मक-निगमनात्मक तर्क उभरता है?
      options: [अमूर्त संक्रियात्मक, मूर्त संक्रियात्मक, पूर्व-संक्रियात्मक, संवेदी-गामक अवस्था]
      solution: लगभग 11 वर्ष से अमूर्त (औपचारिक) संक्रियात्मक अवस्था में बच्चे परिकल्पनाएँ बनाकर उन्हें व्यवस्थित ढंग से जाँचते हैं।
  - id: child-development-038
    topicId: development-theories
    level: medium
    en:
      stem: Piaget's three-mountains task was designed to study
      options: [egocentrism, conservation, classification, transitivity]
      solution: Young children picked their own view of the model when asked what a doll on the other side could see.
    hi:
      stem: पियाजे का ‘तीन पर्वत’ प्रयोग किसके अध्ययन के लिए था?
      options: [आत्मकेंद्रितता, मात्रा का संरक्षण, वर्गीकरण, संक्रामिता]
      solution: दूसरी ओर बैठी गुड़िया को क्या दिखता है, यह पूछने पर छोटे बच्चों ने अपनी ओर का दृश्य चुना।
  - id: child-development-039
    topicId: development-theories
    level: medium
    en:
      stem: According to Erikson, which crisis marks the primary school years?
      options: [Industry vs inferiority, Trust vs mistrust, Identity vs role confusion, Intimacy vs isolation]
      solution: School-age children want to master skills. Recognition builds competence, while repeated failure breeds inferiority.
    hi:
      stem: एरिक्सन के अनुसार प्राथमिक विद्यालय के वर्षों का द्वंद्व कौन-सा है?
      options: [परिश्रम बनाम हीनता, विश्वास बनाम अविश्वास, पहचान बनाम भूमिका-भ्रम, घनिष्ठता बनाम अलगाव]
      solution: इस आयु के बच्चे कौशलों में दक्ष होना चाहते हैं। सराहना से सक्षमता और बार-बार की असफलता से हीनता आती है।
  - id: child-development-040
    topicId: intelligence-and-assessment
    level: medium
    en:
      stem: A child aged 8 years has a mental age of 10 years. What is the ratio IQ?
      options: [125, 80, 120, 110]
      solution: IQ = mental age ÷ chronological age × 100 = 10 ÷ 8 × 100 = 125. Inverting the ratio gives the wrong value 80.
    hi:
      stem: 8 वर्ष के बच्चे की मानसिक आयु 10 वर्ष है। उसकी बुद्धिलब्धि कितनी है?
      options: [125, 80, 120, 110]
      solution: बुद्धिलब्धि = मानसिक आयु ÷ वास्तविक आयु × 100 = 10 ÷ 8 × 100 = 125। अनुपात उलटने पर गलत मान 80 आता है।
  - id: child-development-041
    topicId: intelligence-and-assessment
    level: medium
    en:
      stem: Meena understands her own feelings, strengths and motives well. Which intelligence is this?
      options: [Intrapersonal, Interpersonal, Naturalistic, Visual-spatial]
      solution: Intrapersonal intelligence is knowledge of oneself. Interpersonal intelligence is the understanding of other people.
    hi:
      stem: मीना अपनी भावनाओं, क्षमताओं और प्रेरणाओं को अच्छी तरह समझती है। यह कौन-सी बुद्धि है?
      options: [अंतरावैयक्तिक (इंट्रापर्सनल), अंतर्वैयक्तिक (इंटरपर्सनल), प्रकृतिवादी (नैचुरलिस्टिक), दृश्य-स्थानिक (विज़ुअल-स्पेशियल)]
      solution: अंतरावैयक्तिक बुद्धि स्वयं को जानने की क्षमता है। दूसरों को समझना अंतर्वैयक्तिक बुद्धि है।
  - id: child-development-042
    topicId: intelligence-and-assessment
    level: medium
    en:
      stem: The main purpose of ‘assessment for learning’ is to
      options: [adjust ongoing teaching, certify final achievement, compare different schools, decide on promotion]
      solution: It gathers evidence during teaching so that the teacher can give feedback and change the next step.
    hi:
      stem: ‘अधिगम के लिए आकलन’ का मुख्य उद्देश्य क्या है?
      options: [चल रहे शिक्षण को सुधारना, अंतिम उपलब्धि प्रमाणित करना, विद्यालयों की तुलना करना, कक्षोन्नति तय करना]
      solution: इसमें शिक्षण के दौरान साक्ष्य जुटाए जाते हैं, ताकि शिक्षक प्रतिपुष्टि दे सके और अगला कदम बदल सके।
  - id: child-development-043
    topicId: intelligence-and-assessment
    level: medium
    en:
      stem: In Continuous and Comprehensive Evaluation, ‘comprehensive’ refers to covering
      options: [all areas of development, all months of the session, all chapters of the textbook, all schools of the district]
      solution: It means both scholastic and co-scholastic growth. Regularity through the session is the sense of ‘continuous’.
    hi:
      stem: सतत एवं व्यापक मूल्यांकन में ‘व्यापक’ का आशय किसे सम्मिलित करने से है?
      options: [विकास के सभी पक्ष, सत्र के सभी महीने, पुस्तक के सभी अध्याय, ज़िले के सभी विद्यालय]
      solution: इसमें शैक्षिक और सह-शैक्षिक दोनों पक्ष आते हैं। पूरे सत्र की नियमितता ‘सतत’ का अर्थ है।
  - id: child-development-044
    topicId: intelligence-and-assessment
    level: medium
    en:
      stem: Who explained intelligence through a general factor ‘g’ and specific factors ‘s’?
      options: [Spearman, Thurstone, Guilford, Sternberg]
      solution: Spearman's two-factor theory arose from the finding that scores on different mental tests correlate.
    hi:
      stem: बुद्धि को सामान्य कारक ‘g’ और विशिष्ट कारक ‘s’ से किसने समझाया?
      options: [स्पीयरमैन, थर्स्टन, गिलफ़ोर्ड, स्टर्नबर्ग]
      solution: स्पीयरमैन का द्वि-कारक सिद्धांत इस खोज से बना कि अलग-अलग मानसिक परीक्षणों के अंकों में सहसंबंध होता है।
  - id: child-development-045
    topicId: intelligence-and-assessment
    level: medium
    en:
      stem: A teacher writes a short factual account of a significant incident involving a child. This is
      options: [an anecdotal record, a cumulative record, an interest inventory, an achievement test]
      solution: An anecdotal record describes one observed event in context. A cumulative record compiles data over school years.
    hi:
      stem: शिक्षक बच्चे से जुड़ी किसी महत्वपूर्ण घटना का संक्षिप्त तथ्यात्मक विवरण लिखता है। यह क्या है?
      options: [उपाख्यान अभिलेख, संचयी अभिलेख, अभिरुचि प्रश्नावली, उपलब्धि परीक्षण]
      solution: उपाख्यान अभिलेख में एक देखी हुई घटना संदर्भ सहित दर्ज होती है। संचयी अभिलेख में कई वर्षों की जानकारी रहती है।
  - id: child-development-046
    topicId: intelligence-and-assessment
    level: medium
    en:
      stem: Which question best promotes critical thinking?
      options: [Was the king's decision fair?, What did the king decide that day?, Who carried the king's message?, Where did the king hold court?]
      solution: Judging fairness needs criteria and evidence. The other questions ask for recall of stated facts.
    hi:
      stem: कौन-सा प्रश्न समालोचनात्मक चिंतन को सबसे अधिक बढ़ावा देता है?
      options: [क्या राजा का निर्णय उचित था?, राजा ने उस दिन क्या निर्णय लिया?, राजा का संदेश कौन ले गया?, राजा का दरबार कहाँ लगा?]
      solution: औचित्य परखने के लिए कसौटी और प्रमाण चाहिए। शेष प्रश्न बताए गए तथ्यों का स्मरण माँगते हैं।
  - id: child-development-047
    topicId: growth-and-socialisation
    level: hard
    en:
      stem: A change in a mother's office shifts alters her child's routine. In Bronfenbrenner's model, her office is part of the child's
      options: [exosystem, microsystem, mesosystem, macrosystem]
      solution: The exosystem consists of settings that affect the child although the child does not take part in them.
    hi:
      stem: माँ के दफ़्तर की पाली बदलने से बच्चे की दिनचर्या बदल जाती है। ब्रॉनफ़ेनब्रेनर के मॉडल में दफ़्तर बच्चे के किस मंडल में है?
      options: [बाह्यमंडल, लघुमंडल, मध्यमंडल, बृहत् मंडल]
      solution: बाह्यमंडल में वे परिवेश आते हैं जिनमें बच्चा भाग नहीं लेता, फिर भी उनसे प्रभावित होता है।
  - id: child-development-048
    topicId: growth-and-socialisation
    level: hard
    en:
      stem: Ainsworth's ‘Strange Situation’ assesses an infant's
      options: [attachment, depth perception, self-recognition, motor reflexes]
      solution: It observes how an infant reacts to separation from, and reunion with, the caregiver. Secure infants are readily comforted.
    hi:
      stem: एन्सवर्थ की ‘अपरिचित परिस्थिति’ विधि शिशु में किसका आकलन करती है?
      options: [लगाव, गहराई का प्रत्यक्षण, आत्म-पहचान, प्रतिवर्ती क्रियाएँ]
      solution: इसमें देखभालकर्ता से बिछड़ने और फिर मिलने पर शिशु की प्रतिक्रिया देखी जाती है। सुरक्षित लगाव वाला शिशु जल्दी शांत हो जाता है।
  - id: child-development-049
    topicId: growth-and-socialisation
    level: hard
    en:
      stem: The same children are tested at ages 4, 7 and 10. This research design is
      options: [longitudinal, cross-sectional, experimental, cross-cultural]
      solution: A longitudinal study follows one group over time. A cross-sectional study compares different age groups at one time.
    hi:
      stem: उन्हीं बच्चों का 4, 7 और 10 वर्ष की आयु में परीक्षण किया जाता है। यह कैसा अध्ययन है?
      options: [अनुदैर्ध्य, अनुप्रस्थ-काट, प्रयोगात्मक, अंतर-सांस्कृतिक]
      solution: अनुदैर्ध्य अध्ययन एक ही समूह को लंबे समय तक देखता है। अनुप्रस्थ अध्ययन एक समय पर भिन्न आयु-समूहों की तुलना करता है।
  - id: child-development-050
    topicId: growth-and-socialisation
    level: hard
    en:
      stem: A child realises that a boy remains a boy even if he wears a frock. Kohlberg called this gender
      options: [constancy, typing, segregation, stereotyping]
      solution: Gender constancy is the understanding that clothes or activities do not change a person's gender. It is usually firm by about 7 years.
    hi:
      stem: बच्चा समझ जाता है कि फ़्रॉक पहनने पर भी लड़का, लड़का ही रहता है। कोहलबर्ग ने इसे क्या कहा?
      options: [जेंडर स्थिरता, जेंडर प्ररूपण, जेंडर पृथक्करण, जेंडर रूढ़िबद्धता]
      solution: यह समझ कि कपड़ों या कामों से जेंडर नहीं बदलता, जेंडर स्थिरता है। यह प्रायः 7 वर्ष तक पक्की हो जाती है।
  - id: child-development-051
    topicId: growth-and-socialisation
    level: hard
    en:
      stem: An environmental agent that harms development before birth is called
      options: [a teratogen, an allele, a phenotype, a neurotransmitter]
      solution: Alcohol, tobacco, radiation and the rubella virus are teratogens. Their effect depends on dose and timing.
    hi:
      stem: जन्म से पहले विकास को हानि पहुँचाने वाला पर्यावरणीय कारक क्या कहलाता है?
      options: [टेराटोजन, एलील, फ़ीनोटाइप, न्यूरोट्रांसमीटर]
      solution: शराब, तंबाकू, विकिरण और रूबेला विषाणु टेराटोजन (विरूपजनक) हैं। इनका प्रभाव मात्रा और समय पर निर्भर करता है।
  - id: child-development-052
    topicId: growth-and-socialisation
    level: hard
    en:
      stem: Who gave the idea of the ‘looking-glass self’?
      options: [Charles Cooley, Émile Durkheim, George Herbert Mead, Carl Rogers]
      solution: Cooley held that we form a self-image from how we imagine others see and judge us.
    hi:
      stem: ‘आत्म-दर्पण’ (लुकिंग-ग्लास सेल्फ़) की अवधारणा किसने दी?
      options: [चार्ल्स कूले, एमिल दुर्खीम, जॉर्ज हर्बर्ट मीड, कार्ल रोजर्स]
      solution: कूले के अनुसार हम अपनी छवि इस कल्पना से बनाते हैं कि दूसरे हमें कैसे देखते और आँकते हैं।
  - id: child-development-053
    topicId: growth-and-socialisation
    level: hard
    en:
      stem: A baby checks her mother's expression before touching an unfamiliar toy. This is
      options: [social referencing, deferred imitation, separation anxiety, social comparison]
      solution: In an uncertain situation, infants use a caregiver's emotional signals to decide how to act.
    hi:
      stem: अनजान खिलौना छूने से पहले शिशु माँ के चेहरे का भाव देखता है। यह क्या है?
      options: [सामाजिक संदर्भन, विलंबित अनुकरण, बिछड़ने की दुश्चिंता, सामाजिक तुलना]
      solution: अनिश्चित स्थिति में शिशु देखभालकर्ता के संवेगात्मक संकेतों से तय करता है कि क्या करे।
  - id: child-development-054
    topicId: growth-and-socialisation
    level: hard
    en:
      stem: Who is known for listing the ‘developmental tasks’ of each period of life?
      options: [Robert Havighurst, Urie Bronfenbrenner, Konrad Lorenz, Diana Baumrind]
      solution: Havighurst held that success in the tasks of one period, such as learning to read, prepares a person for the next.
    hi:
      stem: जीवन की हर अवस्था के ‘विकासात्मक कार्यों’ की सूची के लिए कौन जाने जाते हैं?
      options: [रॉबर्ट हैविगहर्स्ट, यूरी ब्रॉनफ़ेनब्रेनर, कोनराड लॉरेंज़, डायना बॉमरिंड]
      solution: हैविगहर्स्ट के अनुसार एक अवस्था के कार्यों, जैसे पढ़ना सीखने, में सफलता अगली अवस्था के लिए तैयार करती है।
  - id: child-development-055
    topicId: development-theories
    level: hard
    en:
      stem: Shown 7 roses and 3 marigolds, a child says there are more roses than flowers. The child lacks
      options: [class inclusion, object permanence, symbolic function, seriation]
      solution: The child compares one subclass with the other, being unable to think of a part and its whole together.
    hi:
      stem: 7 गुलाब और 3 गेंदे देखकर बच्चा कहता है कि गुलाब, फूलों से अधिक हैं। उसमें किसका अभाव है?
      options: [वर्ग समावेशन, वस्तु स्थायित्व, प्रतीकात्मक कार्य, क्रमबद्धता]
      solution: बच्चा अंश और पूर्ण पर एक साथ विचार नहीं कर पाता, इसलिए एक उपवर्ग की तुलना दूसरे उपवर्ग से करता है।
  - id: child-development-056
    topicId: development-theories
    level: hard
    en:
      stem: Who criticised Kohlberg for neglecting an ethic of care?
      options: [Carol Gilligan, Mary Ainsworth, Anna Freud, Margaret Donaldson]
      solution: Gilligan noted that his original sample was male and that his stages ranked justice above care and relationships.
    hi:
      stem: देखभाल की नैतिकता की उपेक्षा के लिए कोहलबर्ग की आलोचना किसने की?
      options: [कैरल गिलिगन, मेरी एन्सवर्थ, अन्ना फ्रायड, मार्गरेट डोनाल्डसन]
      solution: गिलिगन ने बताया कि उनके मूल प्रतिदर्श में केवल लड़के थे और उनके चरण न्याय को देखभाल व संबंधों से ऊपर रखते हैं।
  - id: child-development-057
    topicId: development-theories
    level: hard
    en:
      stem: A child thinks that breaking ten cups by accident is naughtier than breaking one on purpose. For Piaget this shows
      options: [moral realism, moral relativism, autonomous morality, distributive justice]
      solution: In moral realism, or heteronomous morality, acts are judged by damage done. Older children weigh intention.
    hi:
      stem: बच्चा अनजाने में दस कप तोड़ने को जानबूझकर एक कप तोड़ने से अधिक बुरा मानता है। पियाजे के अनुसार यह क्या है?
      options: [नैतिक यथार्थवाद, नैतिक सापेक्षवाद, स्वायत्त नैतिकता, वितरणात्मक न्याय]
      solution: नैतिक यथार्थवाद (परायत्त नैतिकता) में कार्य को नुकसान से आँका जाता है। बड़े बच्चे इरादे को महत्व देते हैं।
  - id: child-development-058
    topicId: development-theories
    level: hard
    en:
      stem: A child conserves number but does not yet conserve weight. Piaget called this unevenness
      options: [horizontal décalage, vertical décalage, transductive reasoning, circular reaction]
      solution: Horizontal décalage is the lag in applying the same operation to different content within one stage.
    hi:
      stem: बच्चा संख्या का संरक्षण कर लेता है, पर अभी भार का नहीं। पियाजे ने इस असमानता को क्या कहा?
      options: [क्षैतिज डिकैलाज, ऊर्ध्वाधर डिकैलाज, पारक्रमिक तर्कणा, चक्रीय प्रतिक्रिया]
      solution: एक ही अवस्था में किसी संक्रिया को भिन्न विषयवस्तु पर लागू करने में आने वाला समय-अंतराल क्षैतिज डिकैलाज है।
  - id: child-development-059
    topicId: development-theories
    level: hard
    en:
      stem: For Vygotsky, a higher mental function appears first on which plane?
      options: [Between people, Within the individual, In inborn reflexes, In unconscious wishes]
      solution: A function appears first in joint activity and later within the child. This shift is called internalisation.
    hi:
      stem: वायगोत्स्की के अनुसार उच्च मानसिक प्रकार्य सबसे पहले कहाँ प्रकट होता है?
      options: [व्यक्तियों के बीच, व्यक्ति के भीतर, जन्मजात प्रतिवर्तों में, अचेतन इच्छाओं में]
      solution: प्रकार्य पहले साझी गतिविधि में और बाद में बच्चे के भीतर आता है। इस बदलाव को आंतरिकीकरण कहते हैं।
  - id: child-development-060
    topicId: development-theories
    level: hard
    en:
      stem: ‘I will help you with sums if you lend me your bat.’ Which of Kohlberg's orientations is this?
      options: [Instrumental exchange, Interpersonal approval, Law and order, Social contract]
      solution: Right action here is a fair deal that serves one's own interest. A social contract concerns rights agreed by a whole society.
    hi:
      stem: ‘तुम बल्ला दोगे तो मैं सवालों में मदद करूँगा।’ यह कोहलबर्ग का कौन-सा अभिविन्यास है?
      options: [साधनात्मक विनिमय, अंतर्वैयक्तिक स्वीकृति, कानून एवं व्यवस्था, सामाजिक अनुबंध]
      solution: यहाँ अपना हित साधने वाला बराबरी का सौदा ही सही माना गया है। सामाजिक अनुबंध पूरे समाज द्वारा मान्य अधिकारों से जुड़ा है।
  - id: child-development-061
    topicId: development-theories
    level: hard
    en:
      stem: ‘The clay is the same, because you can roll the snake back into a ball.’ This argument uses
      options: [reversibility, compensation, centration, transitivity]
      solution: The child mentally undoes the change. Saying ‘it is longer but thinner’ would be compensation.
    hi:
      stem: ‘मिट्टी उतनी ही है, क्योंकि साँप को फिर से गोला बना सकते हैं।’ यह तर्क किस पर आधारित है?
      options: [उत्क्रमणीयता, क्षतिपूर्ति का नियम, केंद्रीकरण, संक्रामिता]
      solution: बच्चा परिवर्तन को मन में पलट रहा है। ‘यह लंबा है पर पतला भी’ कहना क्षतिपूर्ति का तर्क होता।
  - id: child-development-062
    topicId: development-theories
    level: hard
    en:
      stem: A false-belief task tests whether a child has
      options: [a theory of mind, a moral conscience, a secure attachment, a number concept]
      solution: The child must see that another person can hold a belief that differs from reality. Many children manage this at 4 to 5 years.
    hi:
      stem: ‘मिथ्या विश्वास’ (फ़ॉल्स बिलीफ़) कार्य बच्चे में किसकी जाँच करता है?
      options: [मन का सिद्धांत, नैतिक अंतरात्मा, सुरक्षित लगाव, संख्या की अवधारणा]
      solution: बच्चे को समझना होता है कि दूसरे का विश्वास वास्तविकता से भिन्न हो सकता है। कई बच्चे 4 से 5 वर्ष में यह समझ लेते हैं।
  - id: child-development-063
    topicId: intelligence-and-assessment
    level: hard
    en:
      stem: A child with modest marks handles everyday problems very shrewdly. In Sternberg's terms, the child is strong in which intelligence?
      options: [Contextual, Componential, Experiential, Crystallised]
      solution: Contextual intelligence is practical. In the triarchic theory, componential is analytical and experiential is creative.
    hi:
      stem: साधारण अंक पाने वाला बच्चा रोज़मर्रा की समस्याएँ चतुराई से सुलझाता है। स्टर्नबर्ग के अनुसार उसकी कौन-सी बुद्धि प्रबल है?
      options: [सांदर्भिक, घटकीय, आनुभविक, क्रिस्टलीकृत]
      solution: सांदर्भिक बुद्धि व्यावहारिक होती है। त्रिचापीय सिद्धांत में घटकीय बुद्धि विश्लेषणात्मक और आनुभविक बुद्धि सृजनात्मक है।
  - id: child-development-064
    topicId: intelligence-and-assessment
    level: hard
    en:
      stem: Which task depends most on fluid intelligence?
      options: [Completing a novel pattern, Defining a familiar proverb, Recalling the state capitals, Spelling difficult words]
      solution: Cattell's fluid intelligence is reasoning in new situations. Stored knowledge is crystallised intelligence.
    hi:
      stem: कौन-सा कार्य तरल बुद्धि पर सबसे अधिक निर्भर है?
      options: [नया पैटर्न पूरा करना, परिचित कहावत का अर्थ बताना, राजधानियाँ याद करना, कठिन शब्दों की वर्तनी बताना]
      solution: कैटल के अनुसार नई स्थिति में तर्क करना तरल बुद्धि है। संचित ज्ञान क्रिस्टलीकृत बुद्धि है।
  - id: child-development-065
    topicId: intelligence-and-assessment
    level: hard
    en:
      stem: A science test gives consistent scores but mainly measures reading speed. The test is
      options: [reliable but not valid, valid but not reliable, both valid and reliable, neither valid nor reliable]
      solution: Consistency is reliability; measuring what is intended is validity. Reliability alone does not ensure validity.
    hi:
      stem: विज्ञान का एक परीक्षण हर बार समान अंक देता है, पर मुख्यतः पढ़ने की गति मापता है। यह परीक्षण कैसा है?
      options: [विश्वसनीय है पर वैध नहीं, वैध है पर विश्वसनीय नहीं, वैध भी है और विश्वसनीय भी, न वैध है और न विश्वसनीय]
      solution: अंकों की संगति विश्वसनीयता है और अभीष्ट गुण मापना वैधता। विश्वसनीय होने भर से परीक्षण वैध नहीं होता।
  - id: child-development-066
    topicId: intelligence-and-assessment
    level: hard
    en:
      stem: Which report is criterion-referenced?
      options: [Asha can add with carrying, Asha stands third in her class, Asha is above the state average, Asha is in the top quarter]
      solution: It compares performance with a defined skill. The other reports compare Asha with a group and are norm-referenced.
    hi:
      stem: कौन-सी टिप्पणी निकष-संदर्भित है?
      options: [आशा हासिल वाला जोड़ कर लेती है, आशा अपनी कक्षा में तीसरे स्थान पर है, आशा राज्य के औसत से ऊपर है, आशा शीर्ष चौथाई बच्चों में है]
      solution: इसमें निष्पादन की तुलना तय कौशल से है। शेष में आशा की तुलना समूह से है, अतः वे मानक-संदर्भित हैं।
  - id: child-development-067
    topicId: intelligence-and-assessment
    level: hard
    en:
      stem: Children check their own drafts against agreed criteria and set their next goals. This is best called assessment
      options: [as learning, of learning, for placement, for certification]
      solution: In assessment as learning, pupils monitor their own progress and so become independent learners.
    hi:
      stem: बच्चे तय कसौटियों पर अपना लेखन स्वयं जाँचकर अगला लक्ष्य तय करते हैं। यह क्या है?
      options: [अधिगम के रूप में आकलन, अधिगम का आकलन, कक्षा-निर्धारण के लिए आकलन, प्रमाणन के लिए आकलन]
      solution: अधिगम के रूप में आकलन में बच्चे अपनी प्रगति पर स्वयं नज़र रखते हैं और स्वतंत्र शिक्षार्थी बनते हैं।
  - id: child-development-068
    topicId: intelligence-and-assessment
    level: hard
    en:
      stem: Impressed by a child's politeness, a teacher rates her high on unrelated traits too. This is the
      options: [halo effect, Flynn effect, practice effect, ceiling effect]
      solution: One favourable impression colours the other ratings. Separate, clearly described criteria reduce this bias.
    hi:
      stem: बच्ची की विनम्रता से प्रभावित शिक्षक उसे असंबद्ध गुणों में भी ऊँचे अंक देता है। यह क्या है?
      options: [हेलो प्रभाव, फ़्लिन प्रभाव, अभ्यास प्रभाव, सीलिंग प्रभाव]
      solution: एक अच्छी छाप बाकी निर्धारणों को प्रभावित कर देती है। अलग-अलग और स्पष्ट कसौटियाँ इस पूर्वाग्रह को घटाती हैं।
  - id: child-development-069
    topicId: intelligence-and-assessment
    level: hard
    en:
      stem: Which are the three dimensions of Guilford's Structure of Intellect?
      options: ["Operations, contents, products", "Planning, attention, processing", "Analysis, creativity, practicality", "Fluency, memory, reasoning"]
      solution: Guilford classified abilities by what the mind does, the material it works on and the form of the result.
    hi:
      stem: गिलफ़ोर्ड के बुद्धि-संरचना मॉडल की तीन विमाएँ कौन-सी हैं?
      options: ["संक्रिया, विषयवस्तु, उत्पाद", "योजना, अवधान, प्रक्रमण", "विश्लेषण, सृजन, व्यावहारिकता", "प्रवाह, स्मृति, तर्कणा"]
      solution: गिलफ़ोर्ड ने योग्यताओं को इस आधार पर बाँटा कि मन क्या करता है, किस सामग्री पर करता है और परिणाम किस रूप में आता है।
  - id: child-development-070
    topicId: growth-and-socialisation
    level: advanced
    en:
      stem: |-
        Which statements about development are correct?
        1. Its sequence is broadly predictable.
        2. Its rate is the same in all children.
        3. It moves from general to specific responses.
      options: [1 and 3 only, 1 and 2 only, 2 and 3 only, "1, 2 and 3"]
      solution: Children pass milestones in a similar order but at their own pace. Whole-body responses come before precise ones.
    hi:
      stem: |-
        विकास के बारे में कौन-से कथन सही हैं?
        1. इसके क्रम का मोटे तौर पर पूर्वानुमान संभव है।
        2. इसकी दर सभी बच्चों में समान होती है।
        3. यह सामान्य से विशिष्ट अनुक्रियाओं की ओर बढ़ता है।
      options: [केवल 1 और 3, केवल 1 और 2, केवल 2 और 3, "1, 2 और 3"]
      solution: बच्चों में विकास का क्रम मिलता-जुलता है, पर गति अपनी-अपनी। पूरे शरीर की अनुक्रियाएँ सटीक अनुक्रियाओं से पहले आती हैं।
  - id: child-development-071
    topicId: growth-and-socialisation
    level: advanced
    en:
      stem: |-
        Arrange these language milestones in their usual order.
        1. Babbling
        2. Telegraphic speech
        3. Cooing
        4. Holophrases
      options: ["3, 1, 4, 2", "1, 3, 4, 2", "3, 1, 2, 4", "1, 3, 2, 4"]
      solution: Vowel-like cooing precedes syllable babbling. Single words standing for sentences come before two-word telegraphic speech.
    hi:
      stem: |-
        भाषा-विकास के पड़ावों को सामान्य क्रम में रखिए।
        1. बबलाना
        2. तार-शैली की वाणी
        3. कूजना
        4. एकशब्दीय वाक्य
      options: ["3, 1, 4, 2", "1, 3, 4, 2", "3, 1, 2, 4", "1, 3, 2, 4"]
      solution: स्वर जैसी ध्वनियों का कूजना बबलाने से पहले आता है। फिर एकशब्दीय वाक्य और उसके बाद दो शब्दों वाली तार-शैली आती है।
  - id: child-development-072
    topicId: growth-and-socialisation
    level: advanced
    en:
      stem: |-
        Assertion (A): Identical twins reared apart can differ in achievement.
        Reason (R): Identical twins share only about half of their genes.
      options: [A is true; R is false, A is false; R is true, Both are true; R explains A, Both are true; R does not explain A]
      solution: Identical twins have virtually the same genes. Their differences show that environment interacts with heredity.
    hi:
      stem: |-
        अभिकथन (A): अलग-अलग पले समरूप जुड़वाँ बच्चों की उपलब्धि भिन्न हो सकती है।
        कारण (R): समरूप जुड़वाँ बच्चों के लगभग आधे जीन ही समान होते हैं।
      options: [A सही है; R गलत है, A गलत है; R सही है, दोनों सही; R से A की व्याख्या होती है, दोनों सही; R से A की व्याख्या नहीं होती]
      solution: समरूप जुड़वाँ बच्चों के जीन लगभग पूरी तरह समान होते हैं। उनके अंतर आनुवंशिकता और परिवेश की अंतःक्रिया दिखाते हैं।
  - id: child-development-073
    topicId: growth-and-socialisation
    level: advanced
    en:
      stem: |-
        Match the examples with Bronfenbrenner's systems.
        1. Parent–teacher contact
        2. Cultural values
        3. Changes over time
        a. Mesosystem
        b. Chronosystem
        c. Macrosystem
      options: ["1-a, 2-c, 3-b", "1-c, 2-a, 3-b", "1-c, 2-b, 3-a", "1-b, 2-a, 3-c"]
      solution: The mesosystem links the child's immediate settings, the macrosystem is the wider culture and the chronosystem is time.
    hi:
      stem: |-
        उदाहरणों को ब्रॉनफ़ेनब्रेनर के मंडलों से सुमेलित कीजिए।
        1. अभिभावक–शिक्षक संपर्क
        2. सांस्कृतिक मूल्य
        3. समय के साथ परिवर्तन
        a. मध्यमंडल
        b. घटनामंडल
        c. बृहत् मंडल
      options: ["1-a, 2-c, 3-b", "1-c, 2-a, 3-b", "1-c, 2-b, 3-a", "1-b, 2-a, 3-c"]
      solution: मध्यमंडल बच्चे के निकट परिवेशों को जोड़ता है, बृहत् मंडल व्यापक संस्कृति है और घटनामंडल समय का आयाम है।
  - id: child-development-074
    topicId: growth-and-socialisation
    level: advanced
    en:
      stem: |-
        Which practices reflect gender bias?
        1. Waiting longer for boys to answer hard questions
        2. Praising girls for neatness and boys for ideas
        3. Rotating cleaning duty by roll number
      options: [1 and 2 only, 2 and 3 only, 1 and 3 only, 2 only]
      solution: Unequal waiting time and different kinds of praise signal different expectations. Rotation by roll number ignores gender.
    hi:
      stem: |-
        कौन-से व्यवहार जेंडर पक्षपात दर्शाते हैं?
        1. कठिन प्रश्नों पर लड़कों को सोचने का अधिक समय देना
        2. लड़कियों की सफ़ाई और लड़कों के विचारों की प्रशंसा करना
        3. सफ़ाई की बारी अनुक्रमांक से लगाना
      options: [केवल 1 और 2, केवल 2 और 3, केवल 1 और 3, केवल 2]
      solution: असमान समय और अलग तरह की प्रशंसा भिन्न अपेक्षाओं का संकेत हैं। अनुक्रमांक से बारी लगाने में जेंडर की भूमिका नहीं है।
  - id: child-development-075
    topicId: growth-and-socialisation
    level: advanced
    en:
      stem: |-
        Arrange the prenatal events in order.
        1. Foetal period
        2. Formation of the zygote
        3. Embryonic period
        4. Implantation
      options: ["2, 4, 3, 1", "2, 3, 4, 1", "4, 2, 3, 1", "2, 3, 1, 4"]
      solution: The zygote divides and implants in the uterus. Organs form in the embryonic period and mature in the foetal period.
    hi:
      stem: |-
        जन्म-पूर्व घटनाओं को क्रम में रखिए।
        1. गर्भस्थ शिशु (फ़ीटस) अवस्था
        2. युग्मनज का बनना
        3. भ्रूण (एम्ब्रियो) अवस्था
        4. अंतर्रोपण
      options: ["2, 4, 3, 1", "2, 3, 4, 1", "4, 2, 3, 1", "2, 3, 1, 4"]
      solution: युग्मनज विभाजित होकर गर्भाशय में रोपित होता है। अंग भ्रूण अवस्था में बनते और गर्भस्थ शिशु अवस्था में परिपक्व होते हैं।
  - id: child-development-076
    topicId: growth-and-socialisation
    level: advanced
    en:
      stem: |-
        Assertion (A): Children can recover considerably from early deprivation when their care improves.
        Reason (R): Development has plasticity and responds to later experience.
      options: [Both are true; R explains A, Both are true; R does not explain A, A is true; R is false, A is false; R is true]
      solution: Plasticity is the capacity to change with experience. It makes recovery possible, though earlier help usually works better.
    hi:
      stem: |-
        अभिकथन (A): देखभाल सुधरने पर बच्चे आरंभिक वंचना से काफ़ी हद तक उबर सकते हैं।
        कारण (R): विकास में लचीलापन होता है और उस पर बाद के अनुभवों का असर पड़ता है।
      options: [दोनों सही; R से A की व्याख्या होती है, दोनों सही; R से A की व्याख्या नहीं होती, A सही है; R गलत है, A गलत है; R सही है]
      solution: अनुभव के साथ बदलने की क्षमता ही लचीलापन है। इसी से उबरना संभव होता है, यद्यपि जल्दी मिली सहायता अधिक कारगर रहती है।
  - id: child-development-077
    topicId: growth-and-socialisation
    level: advanced
    en:
      stem: |-
        Which statements about socialisation are correct?
        1. It ends when schooling ends.
        2. Children also influence those who socialise them.
        3. Its goals differ across cultures.
      options: [2 and 3 only, 1 and 2 only, 1 and 3 only, "1, 2 and 3"]
      solution: Socialisation is lifelong and two-way. Some cultures stress independence and others interdependence.
    hi:
      stem: |-
        समाजीकरण के बारे में कौन-से कथन सही हैं?
        1. यह स्कूली शिक्षा के साथ समाप्त हो जाता है।
        2. बच्चे भी अपना समाजीकरण करने वालों को प्रभावित करते हैं।
        3. इसके लक्ष्य संस्कृति के अनुसार बदलते हैं।
      options: [केवल 2 और 3, केवल 1 और 2, केवल 1 और 3, "1, 2 और 3"]
      solution: समाजीकरण आजीवन और दोतरफ़ा है। कुछ संस्कृतियाँ स्वतंत्रता पर बल देती हैं और कुछ परस्पर निर्भरता पर।
  - id: child-development-078
    topicId: development-theories
    level: advanced
    en:
      stem: |-
        Which statements about language and thought are correct?
        1. Piaget held that cognitive development underlies language.
        2. Vygotsky held that thought and speech have separate roots and later merge.
        3. Whorf held that language has no effect on thought.
      options: [1 and 2 only, 2 and 3 only, 1 and 3 only, 1 only]
      solution: Piaget put thought first, while Vygotsky saw the two lines meet in early childhood. Whorf argued that language shapes thought.
    hi:
      stem: |-
        भाषा और चिंतन के बारे में कौन-से कथन सही हैं?
        1. पियाजे के अनुसार भाषा का आधार संज्ञानात्मक विकास है।
        2. वायगोत्स्की के अनुसार चिंतन और वाणी के मूल अलग हैं और बाद में वे मिलते हैं।
        3. व्होर्फ़ के अनुसार भाषा का चिंतन पर प्रभाव नहीं पड़ता।
      options: [केवल 1 और 2, केवल 2 और 3, केवल 1 और 3, केवल 1]
      solution: पियाजे चिंतन को पहले रखते हैं और वायगोत्स्की दोनों धाराओं का मिलन बचपन में मानते हैं। व्होर्फ़ के अनुसार भाषा चिंतन को गढ़ती है।
  - id: child-development-079
    topicId: development-theories
    level: advanced
    en:
      stem: |-
        Arrange these abilities in the order in which they emerge according to Piaget.
        1. Ordering sticks by length systematically
        2. Pretending that a box is a bus
        3. Isolating variables in an experiment
        4. Repeating a pleasing chance movement
      options: ["4, 2, 1, 3", "4, 1, 2, 3", "2, 4, 1, 3", "4, 1, 3, 2"]
      solution: Circular reactions come in early infancy, then symbolic play, then seriation and finally the control of variables.
    hi:
      stem: |-
        पियाजे के अनुसार इन क्षमताओं को उभरने के क्रम में रखिए।
        1. तीलियों को लंबाई के व्यवस्थित क्रम में रखना
        2. डिब्बे को बस मानकर खेलना
        3. प्रयोग में चरों को अलग-अलग जाँचना
        4. संयोग से हुई सुखद हरकत दोहराना
      options: ["4, 2, 1, 3", "4, 1, 2, 3", "2, 4, 1, 3", "4, 1, 3, 2"]
      solution: आरंभिक शैशव में चक्रीय प्रतिक्रिया, फिर प्रतीकात्मक खेल, फिर क्रमबद्धता और अंत में चरों का नियंत्रण आता है।
  - id: child-development-080
    topicId: development-theories
    level: advanced
    en:
      stem: |-
        Arrange these reasons from the lowest to the highest of Kohlberg's stages.
        1. Rules must be upheld or society will collapse.
        2. Laws are agreements and may be changed to protect rights.
        3. My family will think well of me.
      options: ["3, 1, 2", "1, 3, 2", "3, 2, 1", "1, 2, 3"]
      solution: Seeking approval comes before maintaining social order; both are conventional. Seeing law as a contract is post-conventional.
    hi:
      stem: |-
        इन तर्कों को कोहलबर्ग के निम्न से उच्च चरण के क्रम में रखिए।
        1. नियम न माने गए तो समाज बिखर जाएगा।
        2. कानून सहमति से बनते हैं और अधिकारों की रक्षा हेतु बदले जा सकते हैं।
        3. परिवार वाले मुझे अच्छा समझेंगे।
      options: ["3, 1, 2", "1, 3, 2", "3, 2, 1", "1, 2, 3"]
      solution: स्वीकृति की चाह व्यवस्था बनाए रखने से पहले आती है; दोनों पारंपरिक हैं। कानून को अनुबंध मानना उत्तर-पारंपरिक है।
  - id: child-development-081
    topicId: development-theories
    level: advanced
    en:
      stem: |-
        Assertion (A): Piaget thought that skilful teaching lets a child skip a stage.
        Reason (R): In his theory each stage builds on the structures of the previous one.
      options: [A is false; R is true, A is true; R is false, Both are true; R explains A, Both are true; R does not explain A]
      solution: Because each stage builds on the last, Piaget treated the sequence as invariant. Only the age of reaching a stage varies.
    hi:
      stem: |-
        अभिकथन (A): पियाजे मानते थे कि कुशल शिक्षण से बच्चा कोई अवस्था लाँघ सकता है।
        कारण (R): उनके सिद्धांत में हर अवस्था पिछली अवस्था की संरचनाओं पर बनती है।
      options: [A गलत है; R सही है, A सही है; R गलत है, दोनों सही; R से A की व्याख्या होती है, दोनों सही; R से A की व्याख्या नहीं होती]
      solution: हर अवस्था पिछली पर टिकी है, इसलिए पियाजे क्रम को अपरिवर्तनीय मानते थे। अवस्था तक पहुँचने की आयु भिन्न हो सकती है।
  - id: child-development-082
    topicId: development-theories
    level: advanced
    en:
      stem: |-
        Match Erikson's periods with the virtues gained in them.
        1. Infancy
        2. Play age
        3. Adolescence
        a. Purpose
        b. Hope
        c. Fidelity
      options: ["1-b, 2-a, 3-c", "1-c, 2-b, 3-a", "1-a, 2-c, 3-b", "1-a, 2-b, 3-c"]
      solution: Trust in infancy yields hope, initiative in the play age yields purpose, and identity in adolescence yields fidelity.
    hi:
      stem: |-
        एरिक्सन की अवस्थाओं को उनमें अर्जित गुणों से सुमेलित कीजिए।
        1. शैशवावस्था
        2. खेल की आयु
        3. किशोरावस्था
        a. उद्देश्य
        b. आशा
        c. निष्ठा
      options: ["1-b, 2-a, 3-c", "1-c, 2-b, 3-a", "1-a, 2-c, 3-b", "1-a, 2-b, 3-c"]
      solution: शैशव के विश्वास से आशा, खेल की आयु की पहल से उद्देश्य और किशोरावस्था की पहचान से निष्ठा जन्म लेती है।
  - id: child-development-083
    topicId: development-theories
    level: advanced
    en:
      stem: |-
        On which points do Piaget and Vygotsky agree?
        1. Children actively construct knowledge.
        2. Learning runs ahead of development and leads it.
        3. Development follows four universal stages.
      options: [1 only, 1 and 2 only, 1 and 3 only, 2 and 3 only]
      solution: Both are constructivists. Learning leading development is Vygotsky's view, and the four stages are Piaget's.
    hi:
      stem: |-
        पियाजे और वायगोत्स्की किन बातों पर सहमत हैं?
        1. बच्चे सक्रिय रूप से ज्ञान रचते हैं।
        2. अधिगम विकास से आगे चलकर उसे दिशा देता है।
        3. विकास की चार सार्वभौमिक अवस्थाएँ हैं।
      options: [केवल 1, केवल 1 और 2, केवल 1 और 3, केवल 2 और 3]
      solution: दोनों रचनावादी हैं। अधिगम का विकास से आगे चलना वायगोत्स्की का मत है और चार अवस्थाएँ पियाजे का।
  - id: child-development-084
    topicId: development-theories
    level: advanced
    en:
      stem: |-
        Which are recognised criticisms of Piaget's theory?
        1. It underestimates young children's abilities.
        2. It gives too little weight to culture.
        3. It treats children as passive receivers.
      options: [1 and 2 only, 1 and 3 only, 2 and 3 only, "1, 2 and 3"]
      solution: Children succeed earlier on familiar tasks, and culture affects performance. Piaget saw children as active ‘little scientists’.
    hi:
      stem: |-
        पियाजे के सिद्धांत की मान्य आलोचनाएँ कौन-सी हैं?
        1. यह छोटे बच्चों की क्षमताओं को कम आँकता है।
        2. यह संस्कृति को कम महत्व देता है।
        3. यह बच्चों को निष्क्रिय ग्रहणकर्ता मानता है।
      options: [केवल 1 और 2, केवल 1 और 3, केवल 2 और 3, "1, 2 और 3"]
      solution: परिचित कार्यों में बच्चे जल्दी सफल होते हैं और संस्कृति का भी असर पड़ता है। पियाजे बच्चों को सक्रिय ‘नन्हे वैज्ञानिक’ मानते थे।
  - id: child-development-085
    topicId: development-theories
    level: advanced
    en:
      stem: |-
        Match Freud's structures of personality with what guides them.
        1. Id
        2. Ego
        3. Superego
        a. Morality
        b. Pleasure
        c. Reality
      options: ["1-b, 2-c, 3-a", "1-c, 2-b, 3-a", "1-c, 2-a, 3-b", "1-b, 2-a, 3-c"]
      solution: The id seeks instant pleasure and the superego holds moral standards. The ego balances both against reality.
    hi:
      stem: |-
        फ्रायड की व्यक्तित्व-संरचनाओं को उनके आधार से सुमेलित कीजिए।
        1. इदम्
        2. अहम्
        3. पराहम्
        a. नैतिकता
        b. सुख
        c. वास्तविकता
      options: ["1-b, 2-c, 3-a", "1-c, 2-b, 3-a", "1-c, 2-a, 3-b", "1-b, 2-a, 3-c"]
      solution: इदम् तुरंत सुख चाहता है और पराहम् नैतिक मानक रखता है। अहम् वास्तविकता देखकर दोनों में संतुलन बनाता है।
  - id: child-development-086
    topicId: intelligence-and-assessment
    level: advanced
    en:
      stem: Ravi is 10 years old with a ratio IQ of 120. Sana is 15 years old and has the same mental age as Ravi. What is Sana's ratio IQ?
      options: [80, 90, 125, 75]
      solution: Ravi's mental age is 120 × 10 ÷ 100 = 12 years. Sana's IQ is therefore 12 ÷ 15 × 100 = 80.
    hi:
      stem: 10 वर्ष के रवि की बुद्धिलब्धि 120 है। 15 वर्ष की सना की मानसिक आयु रवि के बराबर है। सना की बुद्धिलब्धि कितनी है?
      options: [80, 90, 125, 75]
      solution: रवि की मानसिक आयु 120 × 10 ÷ 100 = 12 वर्ष है। अतः सना की बुद्धिलब्धि 12 ÷ 15 × 100 = 80 हुई।
  - id: child-development-087
    topicId: intelligence-and-assessment
    level: advanced
    en:
      stem: |-
        Match the ideas with the psychologists.
        1. Primary mental abilities
        2. PASS model
        3. Popularising emotional intelligence
        a. J. P. Das
        b. Goleman
        c. Thurstone
      options: ["1-c, 2-a, 3-b", "1-c, 2-b, 3-a", "1-a, 2-c, 3-b", "1-a, 2-b, 3-c"]
      solution: Thurstone listed seven primary abilities. Das developed PASS with Naglieri and Kirby, and Goleman's book made emotional intelligence widely known.
    hi:
      stem: |-
        विचारों को मनोवैज्ञानिकों से सुमेलित कीजिए।
        1. प्राथमिक मानसिक योग्यताएँ
        2. PASS मॉडल
        3. संवेगात्मक बुद्धि को लोकप्रिय बनाना
        a. जे. पी. दास
        b. गोलमैन
        c. थर्स्टन
      options: ["1-c, 2-a, 3-b", "1-c, 2-b, 3-a", "1-a, 2-c, 3-b", "1-a, 2-b, 3-c"]
      solution: थर्स्टन ने सात प्राथमिक योग्यताएँ बताईं। दास ने नागलीरी और किर्बी के साथ PASS मॉडल दिया और गोलमैन की पुस्तक से संवेगात्मक बुद्धि चर्चित हुई।
  - id: child-development-088
    topicId: intelligence-and-assessment
    level: advanced
    en:
      stem: |-
        Assertion (A): A verbal intelligence test can underrate a child from another culture.
        Reason (R): Its items assume a particular language and set of experiences.
      options: [Both are true; R explains A, Both are true; R does not explain A, A is true; R is false, A is false; R is true]
      solution: Unfamiliar words and situations lower the score regardless of ability. Non-verbal tests reduce this bias but do not remove it.
    hi:
      stem: |-
        अभिकथन (A): शाब्दिक बुद्धि परीक्षण दूसरी संस्कृति के बच्चे को कम आँक सकता है।
        कारण (R): उसके प्रश्न एक विशेष भाषा और अनुभवों को मानकर बनते हैं।
      options: [दोनों सही; R से A की व्याख्या होती है, दोनों सही; R से A की व्याख्या नहीं होती, A सही है; R गलत है, A गलत है; R सही है]
      solution: अपरिचित शब्द और स्थितियाँ योग्यता होने पर भी अंक घटा देती हैं। अशाब्दिक परीक्षण इस पक्षपात को घटाते हैं, मिटाते नहीं।
  - id: child-development-089
    topicId: intelligence-and-assessment
    level: advanced
    en:
      stem: |-
        Match the tools with what they provide.
        1. Rubric
        2. Checklist
        3. Sociogram
        a. Pattern of peer choices
        b. Presence or absence of a behaviour
        c. Described levels of quality
      options: ["1-c, 2-b, 3-a", "1-b, 2-c, 3-a", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c"]
      solution: A rubric describes each level of performance, a checklist records yes or no, and a sociogram maps who chooses whom.
    hi:
      stem: |-
        उपकरणों को उनसे मिलने वाली जानकारी से सुमेलित कीजिए।
        1. रूब्रिक
        2. जाँच-सूची
        3. समाज-आलेख
        a. साथियों की पसंद का ढाँचा
        b. व्यवहार का होना या न होना
        c. गुणवत्ता के वर्णित स्तर
      options: ["1-c, 2-b, 3-a", "1-b, 2-c, 3-a", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c"]
      solution: रूब्रिक निष्पादन के हर स्तर का वर्णन करता है, जाँच-सूची हाँ या ना दर्ज करती है और समाज-आलेख दिखाता है कि कौन किसे चुनता है।
  - id: child-development-090
    topicId: intelligence-and-assessment
    level: advanced
    en:
      stem: |-
        Which statements agree with the National Education Policy 2020?
        1. The progress card should include self and peer assessment.
        2. PARAKH should set standards for student assessment.
        3. Assessment should shift from formative to mainly summative.
      options: [1 and 2 only, 1 and 3 only, 2 and 3 only, 2 only]
      solution: The policy proposes a holistic progress card and the assessment centre PARAKH. It seeks a shift towards formative, competency-based assessment.
    hi:
      stem: |-
        कौन-से कथन राष्ट्रीय शिक्षा नीति 2020 के अनुरूप हैं?
        1. प्रगति-पत्र में स्व-आकलन और सहपाठी आकलन हो।
        2. ‘परख’ विद्यार्थी आकलन के मानक तय करे।
        3. आकलन रचनात्मक से हटकर मुख्यतः योगात्मक हो।
      options: [केवल 1 और 2, केवल 1 और 3, केवल 2 और 3, केवल 2]
      solution: नीति समग्र प्रगति-पत्र और आकलन केंद्र ‘परख’ का प्रस्ताव करती है। वह रचनात्मक और दक्षता-आधारित आकलन की ओर बढ़ना चाहती है।
  - id: child-development-091
    topicId: intelligence-and-assessment
    level: advanced
    en:
      stem: |-
        Match the educators with their contributions.
        1. Froebel
        2. Montessori
        3. Gandhi
        a. Kindergarten
        b. Craft-centred education
        c. Self-correcting sensory materials
      options: ["1-a, 2-c, 3-b", "1-a, 2-b, 3-c", "1-c, 2-b, 3-a", "1-b, 2-c, 3-a"]
      solution: Froebel founded the play-based kindergarten, Montessori designed self-correcting apparatus, and Gandhi's Nai Talim centred on productive craft.
    hi:
      stem: |-
        शिक्षाविदों को उनके योगदान से सुमेलित कीजिए।
        1. फ्रोबेल
        2. मॉन्टेसरी
        3. गांधी
        a. किंडरगार्टन
        b. शिल्प-केंद्रित शिक्षा
        c. स्व-संशोधक संवेदी सामग्री
      options: ["1-a, 2-c, 3-b", "1-a, 2-b, 3-c", "1-c, 2-b, 3-a", "1-b, 2-c, 3-a"]
      solution: फ्रोबेल ने खेल-आधारित किंडरगार्टन शुरू किया, मॉन्टेसरी ने स्व-संशोधक उपकरण बनाए और गांधी की नई तालीम उत्पादक शिल्प पर केंद्रित थी।
  - id: child-development-092
    topicId: intelligence-and-assessment
    level: advanced
    en:
      stem: |-
        A child has a percentile rank of 70 in a test. Which conclusions follow?
        1. The child answered 70% of the items correctly.
        2. About 70% of the comparison group scored lower.
        3. The child has mastered the syllabus.
      options: [2 only, 1 only, 1 and 2 only, 2 and 3 only]
      solution: A percentile rank gives relative standing in a group. It reveals neither the percentage of marks nor mastery of content.
    hi:
      stem: |-
        एक परीक्षण में बच्चे की शतमक कोटि (परसेंटाइल) 70 है। कौन-से निष्कर्ष निकलते हैं?
        1. बच्चे ने 70% प्रश्न सही किए।
        2. तुलना-समूह के लगभग 70% बच्चों के अंक उससे कम रहे।
        3. बच्चा पाठ्यक्रम में दक्ष हो चुका है।
      options: [केवल 2, केवल 1, केवल 1 और 2, केवल 2 और 3]
      solution: शतमक कोटि समूह में सापेक्ष स्थिति बताती है। इससे न अंकों का प्रतिशत पता चलता है, न विषय में दक्षता।
