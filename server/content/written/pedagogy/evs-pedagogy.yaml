id: evs-pedagogy
subjectId: pedagogy
title:
  en: Pedagogy of Environmental Studies
  hi: पर्यावरण अध्ययन का शिक्षाशास्त्र
topics:
  - id: evs-concept-and-scope
    title:
      en: Concept and scope of EVS
      hi: पर्यावरण अध्ययन की संकल्पना
  - id: evs-methods-and-activities
    title:
      en: Methods and activities
      hi: विधियाँ एवं गतिविधियाँ
  - id: evs-resources-and-assessment
    title:
      en: Resources and assessment
      hi: संसाधन एवं आकलन
questions:
  - id: evs-pedagogy-001
    topicId: evs-concept-and-scope
    level: easy
    en:
      stem: At the primary stage, EVS integrates environmental education with
      options: [science and social science, mathematics and science, language and social science, art and physical education]
      solution: EVS brings the natural and the social world together in one subject, along with concern for the environment.
    hi:
      stem: प्राथमिक स्तर पर पर्यावरण अध्ययन में पर्यावरण शिक्षा के साथ किनका समेकन है?
      options: [विज्ञान और सामाजिक विज्ञान, गणित और विज्ञान, भाषा और सामाजिक विज्ञान, कला शिक्षा और शारीरिक शिक्षा]
      solution: यह विषय प्राकृतिक और सामाजिक संसार को पर्यावरण के सरोकारों के साथ एक जगह लाता है।
  - id: evs-pedagogy-002
    topicId: evs-concept-and-scope
    level: easy
    en:
      stem: Under NCF 2005, EVS is taught as a separate subject in classes
      options: [III to V, I to V, I to III, VI to VIII]
      solution: It begins after the first two classes and gives way to science and social science at the upper primary stage.
    hi:
      stem: NCF 2005 के अनुसार पर्यावरण अध्ययन किन कक्षाओं में अलग विषय है?
      options: [III से V, I से V, I से III, VI से VIII]
      solution: यह पहली दो कक्षाओं के बाद शुरू होता है। उच्च प्राथमिक स्तर पर इसका स्थान विज्ञान और सामाजिक विज्ञान लेते हैं।
  - id: evs-pedagogy-003
    topicId: evs-concept-and-scope
    level: easy
    en:
      stem: Which is one of the six themes of the NCERT EVS syllabus based on NCF 2005?
      options: [Travel, Weather, Matter, Energy]
      solution: The themes are Family and Friends, Food, Shelter, Water, Travel, and Things We Make and Do.
    hi:
      stem: NCF 2005 पर आधारित एनसीईआरटी के पर्यावरण अध्ययन पाठ्यक्रम की छह थीमों में कौन-सी शामिल है?
      options: [यात्रा, मौसम, पदार्थ, ऊर्जा]
      solution: थीम हैं—परिवार और मित्र, भोजन, आवास, पानी, यात्रा तथा हम चीज़ें कैसे बनाते हैं।
  - id: evs-pedagogy-004
    topicId: evs-concept-and-scope
    level: easy
    en:
      stem: EVS learning should begin with the child's
      options: [immediate surroundings, national heritage, future occupation, knowledge of definitions]
      solution: Home, school and neighbourhood can be explored directly. They give a base for understanding distant places later.
    hi:
      stem: पर्यावरण अध्ययन सीखने की शुरुआत किससे होनी चाहिए?
      options: [बच्चे के निकट परिवेश से, देश की राष्ट्रीय धरोहरों से, बच्चे के भावी व्यवसाय से, परिभाषाओं के ज्ञान से]
      solution: घर, विद्यालय और पड़ोस को बच्चा स्वयं देख-परख सकता है। यही आगे दूर के स्थानों को समझने का आधार बनता है।
  - id: evs-pedagogy-005
    topicId: evs-concept-and-scope
    level: easy
    en:
      stem: Which of these is part of a child's social environment?
      options: [Local festivals, Local rainfall, Soil in the fields, Birds near the pond]
      solution: The social environment consists of people, relationships and customs. Rain, soil and birds belong to the natural environment.
    hi:
      stem: इनमें से कौन-सा बच्चे के सामाजिक परिवेश का भाग है?
      options: [स्थानीय त्योहार, स्थानीय वर्षा, खेतों की मिट्टी, तालाब के पास के पक्षी]
      solution: सामाजिक परिवेश लोगों, संबंधों और रीति-रिवाज़ों से बनता है। वर्षा, मिट्टी और पक्षी प्राकृतिक परिवेश के अंग हैं।
  - id: evs-pedagogy-006
    topicId: evs-concept-and-scope
    level: easy
    en:
      stem: Which is a central aim of primary EVS?
      options: [Nurturing curiosity about the world, Mastering scientific terminology, Training in laboratory techniques, Covering secondary science in advance]
      solution: Young children should explore, ask and make connections. Formal terms and techniques belong to later stages.
    hi:
      stem: प्राथमिक स्तर पर पर्यावरण अध्ययन का प्रमुख उद्देश्य कौन-सा है?
      options: [परिवेश के प्रति जिज्ञासा जगाना, वैज्ञानिक शब्दावली में दक्ष बनाना, प्रयोगशाला की तकनीकें सिखाना, माध्यमिक विज्ञान पहले से पढ़ाना]
      solution: छोटे बच्चों को खोजना, पूछना और संबंध जोड़ना चाहिए। औपचारिक शब्द और तकनीकें आगे की कक्षाओं के लिए हैं।
  - id: evs-pedagogy-007
    topicId: evs-concept-and-scope
    level: easy
    en:
      stem: Which EVS objective belongs to the affective domain?
      options: [Caring about stray animals, Naming domestic animals, Classifying animals by food, Drawing an animal's shelter]
      solution: The affective domain covers feelings, attitudes and values. Naming and classifying are cognitive.
    hi:
      stem: पर्यावरण अध्ययन का कौन-सा उद्देश्य भावात्मक पक्ष का है?
      options: [बेसहारा पशुओं की परवाह करना, पालतू पशुओं के नाम बताना, पशुओं को भोजन के आधार पर बाँटना, पशु के आवास का चित्र बनाना]
      solution: भावात्मक पक्ष में भावनाएँ, अभिवृत्तियाँ और मूल्य आते हैं। नाम बताना और वर्गीकरण संज्ञानात्मक हैं।
  - id: evs-pedagogy-008
    topicId: evs-concept-and-scope
    level: easy
    en:
      stem: A teacher starts with the village pond before teaching about oceans. Which maxim is this?
      options: [Known to unknown, Abstract to concrete, Whole to part, General to particular]
      solution: The familiar pond gives children ideas about water bodies that they can extend to one they have not seen.
    hi:
      stem: शिक्षक महासागर पढ़ाने से पहले गाँव के तालाब की बात करता है। यह कौन-सा शिक्षण सूत्र है?
      options: [ज्ञात से अज्ञात, अमूर्त से मूर्त, पूर्ण से अंश, सामान्य से विशिष्ट]
      solution: परिचित तालाब से बनी समझ को बच्चे उस जलाशय तक बढ़ा सकते हैं जो उन्होंने देखा नहीं है।
  - id: evs-pedagogy-009
    topicId: evs-methods-and-activities
    level: easy
    en:
      stem: Which method gives first-hand experience of how a post office works?
      options: [A field visit, A video lesson, A guest lecture, A picture chart]
      solution: On a visit children see the real work and can question the staff. The other methods are indirect.
    hi:
      stem: डाकघर के कामकाज का प्रत्यक्ष अनुभव किससे मिलेगा?
      options: [क्षेत्र भ्रमण, वीडियो पाठ, अतिथि व्याख्यान, चित्रों का चार्ट]
      solution: भ्रमण में बच्चे असली काम देखते हैं और कर्मचारियों से पूछ सकते हैं। शेष तरीके अप्रत्यक्ष हैं।
  - id: evs-pedagogy-010
    topicId: evs-methods-and-activities
    level: easy
    en:
      stem: Children put leaves into groups by the shape of their edges. Which skill are they mainly using?
      options: [Classifying, Predicting, Measuring, Hypothesising]
      solution: Classifying is grouping by a shared feature. Regrouping by another feature shows that criteria can differ.
    hi:
      stem: बच्चे किनारों के आकार के अनुसार पत्तियों के समूह बनाते हैं। वे मुख्यतः किस कौशल का प्रयोग कर रहे हैं?
      options: [वर्गीकरण, पूर्वानुमान, मापन, परिकल्पना बनाना]
      solution: साझे गुण के आधार पर समूह बनाना वर्गीकरण है। दूसरे गुण से फिर समूह बनाने पर दिखता है कि आधार बदल सकते हैं।
  - id: evs-pedagogy-011
    topicId: evs-methods-and-activities
    level: easy
    en:
      stem: Children go from house to house asking where each family gets its water. This is a
      options: [survey, demonstration, simulation, debate]
      solution: A survey collects information from many people through the same questions. Children can then tabulate and compare it.
    hi:
      stem: बच्चे घर-घर जाकर पूछते हैं कि परिवार पानी कहाँ से लाता है। यह क्या है?
      options: [सर्वेक्षण, प्रदर्शन, अनुरूपण, वाद-विवाद]
      solution: सर्वेक्षण में एक जैसे प्रश्नों से कई लोगों से जानकारी ली जाती है। फिर बच्चे तालिका बनाकर तुलना कर सकते हैं।
  - id: evs-pedagogy-012
    topicId: evs-methods-and-activities
    level: easy
    en:
      stem: Which method best helps children to feel what a sanitation worker's day is like?
      options: [Role play, Dictation, Map work, A written quiz]
      solution: Taking another person's role builds empathy. A discussion afterwards can raise the dignity of labour.
    hi:
      stem: सफ़ाईकर्मी का दिन कैसा होता है, यह महसूस कराने में कौन-सी विधि सबसे सहायक है?
      options: [भूमिका-निर्वाह, श्रुतलेख, मानचित्र कार्य, लिखित प्रश्नोत्तरी]
      solution: दूसरे की भूमिका निभाने से समानुभूति बनती है। बाद की चर्चा में श्रम की गरिमा पर बात हो सकती है।
  - id: evs-pedagogy-013
    topicId: evs-methods-and-activities
    level: easy
    en:
      stem: Who is chiefly associated with the project method?
      options: [Kilpatrick, Herbart, Skinner, Montessori]
      solution: Kilpatrick, a student of Dewey, saw a project as purposeful activity carried out in a social setting.
    hi:
      stem: परियोजना विधि से मुख्यतः कौन जुड़े हैं?
      options: [किलपैट्रिक, हरबर्ट, स्किनर, मारिया मॉन्टेसरी]
      solution: डीवी के शिष्य किलपैट्रिक ने परियोजना को सामाजिक वातावरण में की जाने वाली उद्देश्यपूर्ण क्रिया माना।
  - id: evs-pedagogy-014
    topicId: evs-methods-and-activities
    level: easy
    en:
      stem: What is the best way for children to learn which things dissolve in water?
      options: [Stirring different things into water, Reading a list of soluble things, Copying a table from the blackboard, Listening to a clear explanation]
      solution: The test is safe and simple, so children can gather the evidence themselves and draw their own conclusion.
    hi:
      stem: कौन-सी चीज़ें पानी में घुलती हैं, यह सीखने का सबसे अच्छा तरीका क्या है?
      options: [चीज़ों को पानी में मिलाकर देखना, घुलनशील चीज़ों की सूची पढ़ना, श्यामपट्ट से पूरी तालिका उतारना, स्पष्ट व्याख्या ध्यान से सुनना]
      solution: यह जाँच सरल और सुरक्षित है, इसलिए बच्चे स्वयं प्रमाण जुटाकर निष्कर्ष निकाल सकते हैं।
  - id: evs-pedagogy-015
    topicId: evs-methods-and-activities
    level: easy
    en:
      stem: Smelling spices with the eyes closed mainly develops
      options: [sensory observation, numerical estimation, map reading, experimental design]
      solution: Observation uses all the senses, not only sight. Closing the eyes draws attention to smell.
    hi:
      stem: आँखें बंद करके मसाले सूँघना मुख्यतः किसका विकास करता है?
      options: [इंद्रियों से अवलोकन, संख्यात्मक अनुमान, मानचित्र पढ़ना, प्रयोग की रूपरेखा बनाना]
      solution: अवलोकन केवल आँखों से नहीं, सभी इंद्रियों से होता है। आँखें बंद करने से ध्यान गंध पर जाता है।
  - id: evs-pedagogy-016
    topicId: evs-methods-and-activities
    level: easy
    en:
      stem: The main value of group discussion in EVS is that children
      options: [hear different viewpoints, finish the lesson sooner, give identical answers, need less written homework]
      solution: Children bring varied experiences. Comparing them teaches listening and makes each child rethink an idea.
    hi:
      stem: पर्यावरण अध्ययन में समूह चर्चा का मुख्य लाभ क्या है?
      options: [अलग-अलग दृष्टिकोण सुनना, पाठ जल्दी समाप्त होना, सबके उत्तर एक जैसे होना, लिखित गृहकार्य कम हो जाना]
      solution: बच्चों के अनुभव विविध होते हैं। उनकी तुलना से बच्चे सुनना और अपने विचार पर दोबारा सोचना सीखते हैं।
  - id: evs-pedagogy-017
    topicId: evs-resources-and-assessment
    level: easy
    en:
      stem: Which is the best resource for teaching the parts of a plant?
      options: [A weed pulled from the garden, A labelled chart on the wall, A plastic model from the market, A diagram in the textbook]
      solution: A real plant can be touched and examined from root to leaf, and it costs nothing.
    hi:
      stem: पौधे के भाग पढ़ाने के लिए सबसे अच्छा संसाधन कौन-सा है?
      options: [क्यारी से उखाड़ा खरपतवार, दीवार पर टँगा नामांकित चार्ट, बाज़ार का प्लास्टिक मॉडल, पाठ्यपुस्तक का आरेख]
      solution: असली पौधे को जड़ से पत्ती तक छूकर परखा जा सकता है और इसमें कोई खर्च नहीं होता।
  - id: evs-pedagogy-018
    topicId: evs-resources-and-assessment
    level: easy
    en:
      stem: Inviting a local potter to the class is a use of
      options: [a community resource, a digital resource, a print resource, a natural resource]
      solution: Local people hold skills and knowledge that books cannot show. Inviting them also teaches respect for their work.
    hi:
      stem: स्थानीय कुम्हार को कक्षा में बुलाना किसका उपयोग है?
      options: [सामुदायिक संसाधन, डिजिटल संसाधन, मुद्रित संसाधन, प्राकृतिक संसाधन]
      solution: स्थानीय लोगों के पास ऐसा कौशल और ज्ञान है जो किताबें नहीं दिखा सकतीं। इससे उनके काम के प्रति सम्मान भी बनता है।
  - id: evs-pedagogy-019
    topicId: evs-resources-and-assessment
    level: easy
    en:
      stem: Which aid best shows the shape of the Earth?
      options: [A globe, A wall map, An atlas, A compass]
      solution: A globe is a three-dimensional model. Every flat map distorts the Earth's curved surface.
    hi:
      stem: पृथ्वी का आकार किस सामग्री से सबसे अच्छा दिखाया जा सकता है?
      options: [ग्लोब, दीवार मानचित्र, एटलस, दिक्सूचक]
      solution: ग्लोब त्रिविमीय मॉडल है। हर सपाट मानचित्र पृथ्वी की वक्र सतह को कुछ विकृत कर देता है।
  - id: evs-pedagogy-020
    topicId: evs-resources-and-assessment
    level: easy
    en:
      stem: Which technique best assesses how children cooperate during an EVS activity?
      options: [Observation, A written test, An oral quiz, Home assignment]
      solution: Sharing and taking turns are seen in action. A test shows only what children can say about cooperation.
    hi:
      stem: गतिविधि के दौरान बच्चों के सहयोग का आकलन किस तकनीक से सबसे अच्छा होगा?
      options: [अवलोकन, लिखित परीक्षा, मौखिक प्रश्नोत्तरी, गृहकार्य]
      solution: चीज़ें बाँटना और बारी लेना व्यवहार में दिखता है। परीक्षा केवल यह बताती है कि बच्चे सहयोग के बारे में क्या कह सकते हैं।
  - id: evs-pedagogy-021
    topicId: evs-resources-and-assessment
    level: easy
    en:
      stem: A collection of pressed, dried and labelled plants is called
      options: [a herbarium, an aquarium, a terrarium, a planetarium]
      solution: A class herbarium lets children compare plants in any season. Fallen leaves and flowers can be used to avoid damage.
    hi:
      stem: दबाकर सुखाए और नामांकित किए गए पौधों का संग्रह क्या कहलाता है?
      options: [हर्बेरियम, एक्वेरियम, टेरेरियम, प्लैनेटेरियम]
      solution: हर्बेरियम से बच्चे किसी भी मौसम में पौधों की तुलना कर सकते हैं। गिरी हुई पत्तियाँ और फूल लेने से पौधों को हानि नहीं होती।
  - id: evs-pedagogy-022
    topicId: evs-resources-and-assessment
    level: easy
    en:
      stem: An EVS textbook is best treated as
      options: [one of several resources, the complete syllabus, a set of answers to learn, the limit for all questions]
      solution: The book is a starting point. Surroundings, people, newspapers and children's own experience are equally sources of learning.
    hi:
      stem: पर्यावरण अध्ययन की पाठ्यपुस्तक को क्या मानना सबसे उचित है?
      options: [अनेक संसाधनों में से एक, संपूर्ण पाठ्यक्रम, याद करने योग्य उत्तरों का संग्रह, सभी प्रश्नों की अंतिम सीमा]
      solution: पुस्तक आरंभ-बिंदु है। परिवेश, लोग, अखबार और बच्चों के अपने अनुभव भी सीखने के स्रोत हैं।
  - id: evs-pedagogy-023
    topicId: evs-resources-and-assessment
    level: easy
    en:
      stem: Children comment on each other's posters about saving water. This is
      options: [peer assessment, self-assessment, external assessment, standardised assessment]
      solution: Giving feedback to classmates helps children to understand what good work looks like.
    hi:
      stem: बच्चे पानी बचाने पर बने एक-दूसरे के पोस्टरों पर टिप्पणी करते हैं। यह क्या है?
      options: [सहपाठी आकलन, स्व-आकलन, बाह्य आकलन, मानकीकृत आकलन]
      solution: साथियों को प्रतिपुष्टि देते हुए बच्चे स्वयं समझते हैं कि अच्छा काम कैसा होता है।
  - id: evs-pedagogy-024
    topicId: evs-concept-and-scope
    level: medium
    en:
      stem: The main reason for teaching EVS as an integrated subject is that young children
      options: [perceive their world as a whole, cannot carry several textbooks, are not interested in science, have too few teachers at school]
      solution: A child meets a river as water, livelihood and festival all at once, not as separate disciplines.
    hi:
      stem: पर्यावरण अध्ययन को समेकित विषय के रूप में पढ़ाने का मुख्य कारण क्या है?
      options: [बच्चे परिवेश को समग्र रूप में देखते हैं, बच्चे कई पुस्तकें नहीं उठा सकते, बच्चों की विज्ञान में रुचि नहीं होती, प्राथमिक विद्यालयों में शिक्षक कम होते हैं]
      solution: बच्चे के लिए नदी एक साथ पानी, आजीविका और त्योहार है। वह उसे अलग-अलग विषयों में बाँटकर नहीं देखता।
  - id: evs-pedagogy-025
    topicId: evs-concept-and-scope
    level: medium
    en:
      stem: In the NCERT EVS syllabus based on NCF 2005, ‘Plants’ and ‘Animals’ are sub-themes of
      options: [Family and Friends, Food, Things We Make and Do, Shelter]
      solution: They are placed with ‘Relationships’ and ‘Work and Play’ to stress that people live in interdependence with other living things.
    hi:
      stem: NCF 2005 पर आधारित एनसीईआरटी पाठ्यक्रम में ‘पौधे’ और ‘जानवर’ किसकी उप-थीम हैं?
      options: [परिवार और मित्र, भोजन, हम चीज़ें कैसे बनाते हैं, आवास]
      solution: इन्हें ‘संबंध’ और ‘काम और खेल’ के साथ रखा गया है, ताकि मनुष्य और अन्य जीवों की परस्पर निर्भरता उभरे।
  - id: evs-pedagogy-026
    topicId: evs-concept-and-scope
    level: medium
    en:
      stem: According to NCF 2005, environmental concerns in the first two classes are taught through
      options: [language and mathematics, a separate EVS textbook, science and social science, weekly general knowledge tests]
      solution: Stories, poems and counting activities draw on the child's surroundings, so no extra subject is needed.
    hi:
      stem: NCF 2005 के अनुसार पहली दो कक्षाओं में पर्यावरण के सरोकार किसके माध्यम से पढ़ाए जाते हैं?
      options: [भाषा और गणित, अलग पाठ्यपुस्तक, विज्ञान और सामाजिक विज्ञान, सामान्य ज्ञान की साप्ताहिक परीक्षा]
      solution: कहानियाँ, कविताएँ और गिनने की गतिविधियाँ बच्चे के परिवेश से ली जाती हैं, इसलिए अलग विषय की ज़रूरत नहीं पड़ती।
  - id: evs-pedagogy-027
    topicId: evs-concept-and-scope
    level: medium
    en:
      stem: Which is the most suitable way to begin a lesson on ‘family’?
      options: [Asking who lives in each child's home, Defining nuclear and joint families, Showing a picture of an ideal family, Listing the duties of mothers and fathers]
      solution: Children's own accounts bring out many kinds of family. A fixed model can make some children feel left out.
    hi:
      stem: ‘परिवार’ का पाठ शुरू करने का सबसे उपयुक्त तरीका क्या है?
      options: [पूछना कि उनके घर में कौन-कौन है, एकल और संयुक्त परिवार की परिभाषा देना, आदर्श परिवार का चित्र दिखाना, माता और पिता के कर्तव्य गिनाना]
      solution: बच्चों की बातों से कई तरह के परिवार सामने आते हैं। कोई तय नमूना कुछ बच्चों को अलग-थलग महसूस करा सकता है।
  - id: evs-pedagogy-028
    topicId: evs-concept-and-scope
    level: medium
    en:
      stem: Which question brings out the social dimension of the theme ‘Water’?
      options: [Who is allowed to use the well?, Why does a wet cloth dry up?, Which things float in a bucket?, How does ice turn into water?]
      solution: Access to water depends on caste, class and gender. The other questions concern its physical properties.
    hi:
      stem: कौन-सा प्रश्न ‘पानी’ थीम का सामाजिक पक्ष उभारता है?
      options: [कुएँ से पानी कौन भर सकता है?, गीला कपड़ा क्यों सूख जाता है?, बाल्टी में कौन-सी चीज़ें तैरती हैं?, बर्फ़ पानी में कैसे बदलती है?]
      solution: पानी तक पहुँच जाति, वर्ग और जेंडर से प्रभावित होती है। शेष प्रश्न उसके भौतिक गुणों के हैं।
  - id: evs-pedagogy-029
    topicId: evs-concept-and-scope
    level: medium
    en:
      stem: Why does primary EVS avoid beginning with formal definitions?
      options: [They can be recited without understanding, They differ from one state to another, They take too much space in a textbook, They are difficult for teachers to examine]
      solution: A concept grows from experience and talk. A term becomes useful once the child has something to attach it to.
    hi:
      stem: प्राथमिक पर्यावरण अध्ययन में औपचारिक परिभाषाओं से शुरुआत क्यों नहीं की जाती?
      options: [वे बिना समझे रटी जा सकती हैं, वे हर राज्य में अलग होती हैं, वे पुस्तक में अधिक जगह लेती हैं, उनकी परीक्षा लेना कठिन होता है]
      solution: अवधारणा अनुभव और बातचीत से बनती है। शब्द तभी उपयोगी है जब बच्चे के पास उससे जोड़ने को कोई अनुभव हो।
  - id: evs-pedagogy-030
    topicId: evs-concept-and-scope
    level: medium
    en:
      stem: Which behaviour best shows scientific temper in a child?
      options: [Asking for evidence for a claim, Remembering names of scientists, Trusting whatever is in print, Using many technical words]
      solution: Scientific temper is the habit of questioning and testing. It differs from merely knowing scientific information.
    hi:
      stem: बच्चे का कौन-सा व्यवहार वैज्ञानिक दृष्टिकोण सबसे अच्छी तरह दिखाता है?
      options: [दावे का प्रमाण माँगना, वैज्ञानिकों के नाम याद रखना, छपी बात पर भरोसा करना, तकनीकी शब्द अधिक बोलना]
      solution: वैज्ञानिक दृष्टिकोण प्रश्न करने और परखने की आदत है। यह विज्ञान की सूचनाएँ जानने भर से अलग है।
  - id: evs-pedagogy-031
    topicId: evs-concept-and-scope
    level: medium
    en:
      stem: A child says that her family eats red-ant chutney, and others laugh. The teacher should use this to discuss
      options: [how food varies with place and culture, why such food should be given up, which foods the textbook recommends, why home matters should stay private]
      solution: What counts as food depends on region and tradition. The discussion respects the child and widens the others' view.
    hi:
      stem: बच्ची बताती है कि उसके घर में लाल चींटी की चटनी खाई जाती है और बाकी बच्चे हँसते हैं। शिक्षक किस पर चर्चा करे?
      options: [स्थान और संस्कृति से भोजन कैसे बदलता है, ऐसा भोजन क्यों छोड़ देना चाहिए, पाठ्यपुस्तक कौन-सा भोजन सुझाती है, घर की बातें कक्षा में क्यों नहीं बतानी चाहिए]
      solution: क्या खाया जाता है, यह क्षेत्र और परंपरा पर निर्भर है। चर्चा से बच्ची का सम्मान होता है और दूसरों की समझ बढ़ती है।
  - id: evs-pedagogy-032
    topicId: evs-methods-and-activities
    level: medium
    en:
      stem: What should a class do just before a visit to a farm?
      options: [Frame questions to investigate, Write the report of the visit, Memorise a list of farm tools, Take a test on types of crops]
      solution: Questions give children a purpose for looking and asking. Without preparation a visit easily becomes only an outing.
    hi:
      stem: खेत के भ्रमण से ठीक पहले कक्षा को क्या करना चाहिए?
      options: [पड़ताल के प्रश्न बनाना, भ्रमण की रिपोर्ट लिखना, औज़ारों की सूची याद करना, फ़सलों के प्रकार की परीक्षा देना]
      solution: प्रश्नों से बच्चों को देखने और पूछने का उद्देश्य मिलता है। तैयारी के बिना भ्रमण केवल सैर बनकर रह जाता है।
  - id: evs-pedagogy-033
    topicId: evs-methods-and-activities
    level: medium
    en:
      stem: Which statement is an inference rather than an observation?
      options: [An insect has eaten this leaf, This leaf has three small holes, This leaf feels rough to touch, The edge of this leaf is brown]
      solution: Nobody saw the insect; it is an explanation of the holes. The other statements report what the senses detect.
    hi:
      stem: कौन-सा कथन अवलोकन न होकर अनुमान है?
      options: [इस पत्ती को कीड़े ने खाया है, इस पत्ती में तीन छोटे छेद हैं, यह पत्ती छूने में खुरदरी है, इस पत्ती का किनारा भूरा है]
      solution: कीड़े को किसी ने नहीं देखा; यह छेदों की व्याख्या है। शेष कथन इंद्रियों से मिली जानकारी बताते हैं।
  - id: evs-pedagogy-034
    topicId: evs-methods-and-activities
    level: medium
    en:
      stem: When is a teacher's demonstration preferable to children doing an experiment themselves?
      options: [When boiling water is involved, When the result is surprising, When the materials are familiar, When the children hold differing views]
      solution: Safety is a sound reason to demonstrate. Children can still predict, watch and explain.
    hi:
      stem: बच्चों के स्वयं प्रयोग करने की अपेक्षा शिक्षक का प्रदर्शन कब बेहतर है?
      options: [जब खौलते पानी का प्रयोग हो, जब परिणाम चौंकाने वाला हो, जब सामग्री परिचित हो, जब बच्चों के मत अलग-अलग हों]
      solution: सुरक्षा प्रदर्शन का उचित कारण है। बच्चे तब भी अनुमान लगा सकते हैं, देख सकते हैं और समझा सकते हैं।
  - id: evs-pedagogy-035
    topicId: evs-methods-and-activities
    level: medium
    en:
      stem: Which is the best first activity for developing mapping skills?
      options: [Sketching the classroom layout, Tracing the outline of India, Memorising standard map symbols, Calculating distance from a scale]
      solution: Mapping a known space teaches relative position and the view from above. Scale and conventional symbols come later.
    hi:
      stem: मानचित्रण कौशल के लिए सबसे अच्छी पहली गतिविधि कौन-सी है?
      options: [कक्षा का खाका बनाना, भारत की रूपरेखा छापना, मानक चिह्न याद करना, पैमाने से दूरी निकालना]
      solution: परिचित जगह का नक्शा सापेक्ष स्थिति और ऊपर से देखने की समझ देता है। पैमाना और रूढ़ चिह्न बाद में आते हैं।
  - id: evs-pedagogy-036
    topicId: evs-methods-and-activities
    level: medium
    en:
      stem: A child asks something about bats that the teacher does not know. The best response is to
      options: [plan with the class how to find out, give the most likely answer as fact, say that it is for a higher class, turn to the next planned question]
      solution: Admitting uncertainty and searching together shows how inquiry works and values the child's question.
    hi:
      stem: बच्चा चमगादड़ के बारे में ऐसा प्रश्न पूछता है जिसका उत्तर शिक्षक नहीं जानता। सबसे अच्छी प्रतिक्रिया क्या है?
      options: [कक्षा के साथ खोज की योजना बनाना, संभावित उत्तर को तथ्य की तरह बताना, इसे बड़ी कक्षा का विषय बताना, अगले तय प्रश्न पर बढ़ जाना]
      solution: न जानना स्वीकार करके साथ खोजने से बच्चे पड़ताल का तरीका सीखते हैं और उनके प्रश्न को महत्व मिलता है।
  - id: evs-pedagogy-037
    topicId: evs-methods-and-activities
    level: medium
    en:
      stem: Why are stories and personal narratives used in EVS?
      options: [To give concepts a human context, To replace hands-on activities, To supply passages for dictation, To end each topic with a moral]
      solution: A narrative lets children enter lives unlike their own and see how an issue affects real people.
    hi:
      stem: पर्यावरण अध्ययन में कहानियों और आपबीतियों का प्रयोग क्यों होता है?
      options: [अवधारणाओं को जीवन का संदर्भ देने हेतु, करके सीखने की गतिविधियों के विकल्प हेतु, श्रुतलेख के अनुच्छेद जुटाने हेतु, हर विषय के अंत में उपदेश देने हेतु]
      solution: कथा से बच्चे अपने से अलग जीवन में झाँकते हैं और देखते हैं कि कोई मुद्दा लोगों को कैसे प्रभावित करता है।
  - id: evs-pedagogy-038
    topicId: evs-methods-and-activities
    level: medium
    en:
      stem: Which activity best develops an understanding of change over time?
      options: [Asking elders how they used to travel, Counting the vehicles that pass the school, Sorting vehicles by number of wheels, Making a model bus from a carton]
      solution: Oral history lets children compare past and present. It is an early step in historical thinking.
    hi:
      stem: समय के साथ बदलाव की समझ किस गतिविधि से सबसे अच्छी बनेगी?
      options: [बुज़ुर्गों से उनकी पुरानी यात्राएँ पूछना, विद्यालय के सामने से गुज़रते वाहन गिनना, वाहनों को पहियों की संख्या से छाँटना, गत्ते के डिब्बे से बस का मॉडल बनाना]
      solution: मौखिक इतिहास से बच्चे अतीत और वर्तमान की तुलना करते हैं। यह ऐतिहासिक चिंतन का आरंभिक कदम है।
  - id: evs-pedagogy-039
    topicId: evs-methods-and-activities
    level: medium
    en:
      stem: Which approach is most likely to build a lasting habit of separating waste?
      options: [Running two class bins every day, Holding an annual slogan contest, Reciting a pledge once a term, Writing an essay on cleanliness]
      solution: Habits form through regular practice with real responsibility. One-off events mainly raise awareness.
    hi:
      stem: कचरा अलग करने की स्थायी आदत किससे बनने की सबसे अधिक संभावना है?
      options: [कक्षा में रोज़ दो कूड़ेदान सँभालना, हर वर्ष नारा लेखन प्रतियोगिता कराना, सत्र में एक बार शपथ दिलाना, स्वच्छता पर निबंध लिखवाना]
      solution: आदतें वास्तविक ज़िम्मेदारी और नियमित अभ्यास से बनती हैं। कभी-कभार के आयोजन मुख्यतः जागरूकता बढ़ाते हैं।
  - id: evs-pedagogy-040
    topicId: evs-resources-and-assessment
    level: medium
    en:
      stem: Which question invites divergent thinking?
      options: [What if it did not rain for a year?, Which month gets the most rain here?, What is frozen water called?, Which instrument measures rainfall?]
      solution: It has many reasonable answers and makes children trace consequences. The others each have one expected answer.
    hi:
      stem: कौन-सा प्रश्न अपसारी चिंतन का अवसर देता है?
      options: [साल भर बारिश न हो तो क्या होगा?, यहाँ किस महीने सबसे अधिक बारिश होती है?, जमे हुए पानी को क्या कहते हैं?, वर्षा किस यंत्र से मापते हैं?]
      solution: इसके कई उचित उत्तर हैं और बच्चे परिणामों पर सोचते हैं। शेष प्रश्नों का एक-एक तय उत्तर है।
  - id: evs-pedagogy-041
    topicId: evs-resources-and-assessment
    level: medium
    en:
      stem: A child's drawing of her neighbourhood in EVS should be assessed mainly for
      options: [the ideas that it shows, the neatness of its lines, the choice of its colours, its likeness to the textbook]
      solution: In EVS a drawing is a way to express observation and understanding. Artistic finish is not the objective.
    hi:
      stem: पर्यावरण अध्ययन में बच्ची के बनाए पड़ोस के चित्र का आकलन मुख्यतः किस आधार पर हो?
      options: [उसमें व्यक्त विचार, रेखाओं की सफ़ाई, रंगों का चुनाव, पुस्तक के चित्र से समानता]
      solution: यहाँ चित्र अवलोकन और समझ व्यक्त करने का माध्यम है। कलात्मक सुघड़ता इसका उद्देश्य नहीं है।
  - id: evs-pedagogy-042
    topicId: evs-resources-and-assessment
    level: medium
    en:
      stem: Which comment on a child's bird diary is the most useful feedback?
      options: [Good detail on beaks; now note their food, Excellent work; keep it up like this always, Seven out of ten; you can do better, Neater than most others in the class]
      solution: It names a strength and a next step. General praise, marks and comparison do not show how to improve.
    hi:
      stem: बच्चे की पक्षी-डायरी पर कौन-सी टिप्पणी सबसे उपयोगी प्रतिपुष्टि है?
      options: [चोंच का ब्योरा अच्छा है; अब भोजन भी लिखो, बहुत बढ़िया काम; आगे भी ऐसे ही करते रहो, दस में से सात; तुम और अच्छा कर सकते हो, कक्षा के अधिकतर बच्चों से अधिक साफ़ काम है]
      solution: इसमें खूबी और अगला कदम दोनों हैं। सामान्य प्रशंसा, अंक और तुलना से सुधार का रास्ता नहीं मिलता।
  - id: evs-pedagogy-043
    topicId: evs-resources-and-assessment
    level: medium
    en:
      stem: For which topic is a video more suitable than direct observation?
      options: [Life on the ocean floor, Trees in the schoolyard, Ants near the kitchen, Shadows in the playground]
      solution: Media are most valuable for what is too distant, dangerous or slow to see. Nearby things are better observed directly.
    hi:
      stem: किस विषय के लिए प्रत्यक्ष अवलोकन से अधिक उपयुक्त वीडियो है?
      options: [समुद्र-तल का जीवन, विद्यालय परिसर के पेड़, रसोई के पास की चींटियाँ, मैदान में बनती परछाइयाँ]
      solution: जो बहुत दूर, खतरनाक या धीमा हो, उसके लिए मीडिया सबसे उपयोगी है। पास की चीज़ें सीधे देखना बेहतर है।
  - id: evs-pedagogy-044
    topicId: evs-resources-and-assessment
    level: medium
    en:
      stem: How can a child with blindness best take part in a lesson on kinds of seeds?
      options: [By sorting seeds by touch with a group, By listening while the others sort seeds, By learning the names of seeds at home, By doing a different subject meanwhile]
      solution: Size, shape and texture can all be felt. The child does the same inquiry alongside classmates.
    hi:
      stem: बीजों के प्रकार के पाठ में दृष्टिहीन बच्चा सबसे अच्छी तरह कैसे भाग ले सकता है?
      options: [समूह के साथ छूकर बीज छाँटकर, दूसरों को बीज छाँटते हुए सुनकर, घर पर बीजों के नाम याद करके, उस समय कोई दूसरा विषय पढ़कर]
      solution: आकार, आकृति और सतह छूकर जानी जा सकती है। इस तरह बच्चा साथियों के साथ वही पड़ताल करता है।
  - id: evs-pedagogy-045
    topicId: evs-resources-and-assessment
    level: medium
    en:
      stem: A teacher has children read real railway tickets. The main purpose is to practise
      options: [getting information from everyday sources, remembering the names of railway zones, copying printed text without mistakes, calculating the speeds of different trains]
      solution: Finding the date, fare and destination on a real document connects school learning with life.
    hi:
      stem: शिक्षक बच्चों से असली रेल टिकट पढ़वाता है। इसका मुख्य उद्देश्य किसका अभ्यास है?
      options: [रोज़मर्रा के स्रोतों से जानकारी लेना, रेलवे के सभी मंडलों के नाम याद करना, छपी सामग्री बिना गलती उतारना, अलग-अलग रेलगाड़ियों की गति निकालना]
      solution: असली दस्तावेज़ में तारीख, किराया और गंतव्य खोजना स्कूली पढ़ाई को जीवन से जोड़ता है।
  - id: evs-pedagogy-046
    topicId: evs-resources-and-assessment
    level: medium
    en:
      stem: A teacher marks each child's participation as ‘rarely’, ‘sometimes’ or ‘often’. The tool is a
      options: [rating scale, checklist, portfolio, narrative record]
      solution: A rating scale records the degree or frequency of a behaviour. A checklist records only whether it occurred.
    hi:
      stem: शिक्षक हर बच्चे की भागीदारी को ‘विरले’, ‘कभी-कभी’ या ‘अक्सर’ के रूप में दर्ज करता है। यह कौन-सा उपकरण है?
      options: [निर्धारण मापनी, जाँच-सूची, पोर्टफ़ोलियो, वर्णनात्मक अभिलेख]
      solution: निर्धारण मापनी व्यवहार की मात्रा या आवृत्ति दर्ज करती है। जाँच-सूची केवल उसका होना या न होना बताती है।
  - id: evs-pedagogy-047
    topicId: evs-concept-and-scope
    level: hard
    en:
      stem: Children campaign to stop dumping in a local pond. This is best described as learning
      options: [for the environment, about the environment, through the environment, apart from the environment]
      solution: Learning ‘for’ the environment involves values and action. ‘About’ is knowledge, and ‘through’ uses the surroundings as a medium.
    hi:
      stem: बच्चे स्थानीय तालाब में कचरा डालना रोकने का अभियान चलाते हैं। यह कैसा अधिगम है?
      options: [पर्यावरण के लिए, पर्यावरण के बारे में, पर्यावरण के माध्यम से, पर्यावरण से अलग]
      solution: ‘के लिए’ में मूल्य और कार्रवाई आते हैं। ‘के बारे में’ जानकारी है और ‘के माध्यम से’ में परिवेश सीखने का साधन बनता है।
  - id: evs-pedagogy-048
    topicId: evs-concept-and-scope
    level: hard
    en:
      stem: Where was the first intergovernmental conference on environmental education held in 1977?
      options: [Tbilisi, Stockholm, Belgrade, Rio de Janeiro]
      solution: The Tbilisi Declaration set out five objectives, namely awareness, knowledge, attitudes, skills and participation.
    hi:
      stem: पर्यावरण शिक्षा पर पहला अंतर-सरकारी सम्मेलन 1977 में कहाँ हुआ?
      options: [त्बिलिसी, स्टॉकहोम, बेलग्रेड, रियो डी जेनेरो]
      solution: त्बिलिसी घोषणा ने पाँच उद्देश्य तय किए—जागरूकता, ज्ञान, अभिवृत्ति, कौशल और सहभागिता।
  - id: evs-pedagogy-049
    topicId: evs-concept-and-scope
    level: hard
    en:
      stem: The NCERT EVS syllabus based on NCF 2005 opens each entry with key questions mainly to
      options: [trigger children's thinking, supply items for examinations, fix the answers to be learnt, limit what teachers may discuss]
      solution: The questions are framed from the child's standpoint and open up inquiry. They are not a question bank.
    hi:
      stem: NCF 2005 पर आधारित एनसीईआरटी के पर्यावरण अध्ययन पाठ्यक्रम में हर प्रकरण मुख्य प्रश्नों से क्यों शुरू होता है?
      options: [बच्चों की सोच जगाने के लिए, परीक्षा के प्रश्न देने के लिए, याद करने के उत्तर तय करने के लिए, चर्चा की सीमा बाँधने के लिए]
      solution: ये प्रश्न बच्चे के दृष्टिकोण से बने हैं और पड़ताल का रास्ता खोलते हैं। ये प्रश्न-बैंक नहीं हैं।
  - id: evs-pedagogy-050
    topicId: evs-concept-and-scope
    level: hard
    en:
      stem: Environmental ideas are woven into existing subjects instead of forming a new one. This approach is called
      options: [infusion, streaming, compacting, specialisation]
      solution: Infusion lets each subject treat the environment from its own angle without adding another course to the timetable.
    hi:
      stem: पर्यावरण के विचारों को नया विषय बनाने के बजाय मौजूदा विषयों में पिरोया जाता है। यह उपागम क्या कहलाता है?
      options: [अंतर्वेशन, योग्यता-वर्गीकरण, संघनन, विशेषीकरण]
      solution: अंतर्वेशन (इन्फ़्यूज़न) में हर विषय अपने कोण से पर्यावरण पर बात करता है और समय-सारणी में नया विषय नहीं जुड़ता।
  - id: evs-pedagogy-051
    topicId: evs-concept-and-scope
    level: hard
    en:
      stem: Which statement reflects an ecocentric rather than an anthropocentric view?
      options: [Forests have worth in themselves, Forests give us timber and fuel, Forests protect our farms from floods, Forests bring income from tourists]
      solution: An ecocentric view values nature apart from its use to people. The other statements value forests for human benefit.
    hi:
      stem: कौन-सा कथन मानव-केंद्रित के बजाय पारिस्थितिकी-केंद्रित दृष्टि दर्शाता है?
      options: [वनों का अपने आप में महत्व है, वन हमें लकड़ी और ईंधन देते हैं, वन हमारे खेतों को बाढ़ से बचाते हैं, वनों से पर्यटन की आय होती है]
      solution: यह दृष्टि प्रकृति को मनुष्य के उपयोग से अलग भी मूल्यवान मानती है। शेष कथन वनों को मानव-लाभ से आँकते हैं।
  - id: evs-pedagogy-052
    topicId: evs-concept-and-scope
    level: hard
    en:
      stem: Which name does the National Curriculum Framework for School Education 2023 give to the EVS area at the preparatory stage?
      options: [The World Around Us, The Environment and Us, Our Living Planet Earth, Science and Society]
      solution: It remains an interdisciplinary study of the natural and social surroundings. ‘Looking Around’ was the title of the earlier NCERT textbooks.
    hi:
      stem: विद्यालयी शिक्षा की राष्ट्रीय पाठ्यचर्या रूपरेखा 2023 में प्रिपरेटरी स्तर के पर्यावरण अध्ययन क्षेत्र का नाम क्या है?
      options: [हमारे आसपास की दुनिया, पर्यावरण और हम, हमारा जीवंत ग्रह पृथ्वी, विज्ञान और समाज]
      solution: ‘द वर्ल्ड अराउंड अस’ प्राकृतिक और सामाजिक परिवेश का अंतर्विषयक अध्ययन है। एनसीईआरटी की पिछली पुस्तकों का नाम ‘आस-पास’ था।
  - id: evs-pedagogy-053
    topicId: evs-concept-and-scope
    level: hard
    en:
      stem: Which programme in Madhya Pradesh pioneered learning science through experiments in rural government schools?
      options: [Hoshangabad Science Teaching Programme, Operation Blackboard, District Primary Education Programme, Lok Jumbish]
      solution: Begun in 1972 and later carried forward by Eklavya, it used local materials, field trips and discussion in place of rote learning.
    hi:
      stem: मध्य प्रदेश के किस कार्यक्रम ने ग्रामीण सरकारी विद्यालयों में प्रयोगों से विज्ञान सीखने की राह बनाई?
      options: [होशंगाबाद विज्ञान शिक्षण कार्यक्रम, ऑपरेशन ब्लैकबोर्ड, ज़िला प्राथमिक शिक्षा कार्यक्रम, लोक जुंबिश]
      solution: 1972 में शुरू हुए और बाद में एकलव्य द्वारा बढ़ाए गए इस कार्यक्रम ने रटने की जगह स्थानीय सामग्री, परिभ्रमण और चर्चा अपनाई।
  - id: evs-pedagogy-054
    topicId: evs-methods-and-activities
    level: hard
    en:
      stem: To learn whether seeds sprout in the dark, why should children sow twenty seeds in each dish rather than one?
      options: [A single seed may fail by chance, Crowded seeds keep one another warm, More seeds make the sprouting faster, Each seed needs less water in a group]
      solution: One seed may be dead or damaged, so its failure proves nothing about darkness. A larger sample makes the result dependable.
    hi:
      stem: बीज अँधेरे में अंकुरित होते हैं या नहीं, यह जाँचते समय बच्चों को हर कटोरी में एक के बजाय बीस बीज क्यों बोने चाहिए?
      options: [अकेला बीज संयोग से खराब हो सकता है, पास-पास रखे बीज एक-दूसरे को गरम रखते हैं, अधिक बीजों से अंकुरण जल्दी होता है, समूह में हर बीज को कम पानी चाहिए]
      solution: अकेला बीज मृत या क्षतिग्रस्त हो सकता है, इसलिए उसके न उगने से अँधेरे का असर सिद्ध नहीं होता। बड़ा नमूना परिणाम को भरोसेमंद बनाता है।
  - id: evs-pedagogy-055
    topicId: evs-methods-and-activities
    level: hard
    en:
      stem: Which is a testable hypothesis?
      options: [Clothes dry faster when spread out, Rainy days are the nicest days, People ought to wash clothes daily, Cotton clothes look better than silk]
      solution: It states a relation that a comparison could support or refute. The others express taste or duty.
    hi:
      stem: कौन-सी परिकल्पना परीक्षण योग्य है?
      options: [फैलाने पर कपड़े जल्दी सूखते हैं, बारिश के दिन सबसे सुहावने होते हैं, लोगों को रोज़ कपड़े धोने चाहिए, सूती कपड़े रेशमी से सुंदर लगते हैं]
      solution: इसमें ऐसा संबंध है जिसे तुलना करके सही या गलत ठहराया जा सकता है। शेष कथन पसंद या कर्तव्य बताते हैं।
  - id: evs-pedagogy-056
    topicId: evs-methods-and-activities
    level: hard
    en:
      stem: A child holds that ‘whatever moves from place to place is alive’. Which pair best challenges this idea?
      options: [A bus and a neem tree, A dog and a stone, A sparrow and a chair, A fish and a brick wall]
      solution: The bus moves but is not alive, and the tree is alive but stays put. The other pairs fit the child's rule.
    hi:
      stem: बच्चा मानता है कि ‘जो एक जगह से दूसरी जगह जाए, वही सजीव है’। कौन-सा जोड़ा इसे सबसे अच्छी चुनौती देगा?
      options: [बस और नीम का पेड़, कुत्ता और पत्थर, गौरैया और कुर्सी, मछली और ईंट की दीवार]
      solution: बस चलती है पर सजीव नहीं, और पेड़ सजीव है पर चलता नहीं। शेष जोड़े बच्चे के नियम से मेल खाते हैं।
  - id: evs-pedagogy-057
    topicId: evs-methods-and-activities
    level: hard
    en:
      stem: Children test how the height of a ramp affects the distance that a toy car rolls. The dependent variable is the
      options: [distance rolled, height of the ramp, weight of the car, surface of the floor]
      solution: The dependent variable is the outcome measured. Height is the independent variable, and the car and floor are kept the same.
    hi:
      stem: बच्चे जाँचते हैं कि ढलान की ऊँचाई का खिलौना गाड़ी की तय दूरी पर क्या असर होता है। आश्रित चर कौन-सा है?
      options: [तय की गई दूरी, ढलान की ऊँचाई, गाड़ी का भार, फ़र्श की सतह का प्रकार]
      solution: मापा जाने वाला परिणाम आश्रित चर है। ऊँचाई स्वतंत्र चर है और गाड़ी व फ़र्श समान रखे जाते हैं।
  - id: evs-pedagogy-058
    topicId: evs-methods-and-activities
    level: hard
    en:
      stem: One group's result differs from the rest of the class in an experiment. The best next step is to
      options: [compare procedures and repeat, accept the majority's result, check the answer in the book, leave that result off the chart]
      solution: An odd result may reveal an uncontrolled factor. Evidence is settled by checking, not by vote or authority.
    hi:
      stem: प्रयोग में एक समूह का परिणाम बाकी कक्षा से अलग आता है। सबसे अच्छा अगला कदम क्या है?
      options: [तरीकों की तुलना कर दोहराना, बहुमत का परिणाम मान लेना, पुस्तक से सही उत्तर देख लेना, उस परिणाम को चार्ट से हटा देना]
      solution: अलग परिणाम किसी अनियंत्रित कारक का पता दे सकता है। प्रमाण का निर्णय जाँच से होता है, बहुमत या पुस्तक से नहीं।
  - id: evs-pedagogy-059
    topicId: evs-methods-and-activities
    level: hard
    en:
      stem: Who promoted the heuristic method, which puts the pupil in the position of a discoverer?
      options: [H. E. Armstrong, J. F. Herbart, Helen Parkhurst, Friedrich Froebel]
      solution: Armstrong, a chemist, wanted pupils to find things out by experiment. The method builds inquiry skills but takes time.
    hi:
      stem: छात्र को खोजकर्ता की स्थिति में रखने वाली ह्यूरिस्टिक विधि का प्रवर्तन किसने किया?
      options: [एच. ई. आर्मस्ट्रांग, जे. एफ़. हरबर्ट, हेलेन पार्कहर्स्ट, फ्रेडरिक विल्हेम फ्रोबेल]
      solution: रसायनज्ञ आर्मस्ट्रांग चाहते थे कि छात्र प्रयोग से स्वयं खोजें। यह विधि पड़ताल का कौशल देती है, पर समय अधिक लेती है।
  - id: evs-pedagogy-060
    topicId: evs-methods-and-activities
    level: hard
    en:
      stem: The teacher supplies a question, while children design the procedure and reach their own conclusion. This level of inquiry is
      options: [guided, open, structured, confirmatory]
      solution: In structured inquiry the procedure is also supplied. In open inquiry children frame the question too.
    hi:
      stem: प्रश्न शिक्षक देता है, पर जाँच का तरीका बच्चे बनाते हैं और निष्कर्ष भी स्वयं निकालते हैं। यह किस स्तर का अन्वेषण है?
      options: [निर्देशित, मुक्त, संरचित, पुष्टिकारक]
      solution: संरचित अन्वेषण में तरीका भी शिक्षक देता है। मुक्त अन्वेषण में प्रश्न भी बच्चे ही बनाते हैं।
  - id: evs-pedagogy-061
    topicId: evs-methods-and-activities
    level: hard
    en:
      stem: Children linked by strings play plants and animals, and all feel the tug when one drops out. The game models
      options: [interdependence, adaptation, germination, classification]
      solution: The strings stand for feeding and other links. Losing one member affects the whole web of life.
    hi:
      stem: धागों से जुड़े बच्चे पौधे और जानवर बनते हैं और एक के हटने पर सबको खिंचाव लगता है। यह खेल क्या दर्शाता है?
      options: [परस्पर निर्भरता, परिवेश से अनुकूलन, अंकुरण, वर्गीकरण]
      solution: धागे भोजन और अन्य संबंधों के प्रतीक हैं। एक सदस्य के हटने से जीवन का पूरा जाल प्रभावित होता है।
  - id: evs-pedagogy-062
    topicId: evs-resources-and-assessment
    level: hard
    en:
      stem: A child asks why some families are kept away from the village tap and argues that it is unfair. Which EVS assessment indicator does this show?
      options: [Concern for justice and equality, Experimentation, Observation and recording of data, Classification]
      solution: EVS assesses sensitivity to discrimination along with process skills. It shows in children's questions and actions.
    hi:
      stem: बच्चा पूछता है कि कुछ परिवारों को गाँव के नल से दूर क्यों रखा जाता है और इसे गलत ठहराता है। यह आकलन का कौन-सा संकेतक है?
      options: [न्याय और समानता के प्रति सरोकार, प्रयोग करना, अवलोकन करना और आँकड़े दर्ज करना, वर्गीकरण]
      solution: पर्यावरण अध्ययन में प्रक्रिया कौशलों के साथ भेदभाव के प्रति संवेदनशीलता भी आँकी जाती है। यह बच्चों के प्रश्नों और कामों में दिखती है।
  - id: evs-pedagogy-063
    topicId: evs-resources-and-assessment
    level: hard
    en:
      stem: A picture shows three characters giving different explanations of why a puddle dried. Its chief use is to
      options: [elicit children's own ideas, teach the correct spelling of terms, test recall of the water cycle, give practice in figure drawing]
      solution: Such a concept cartoon makes it safe to take a side. The ensuing argument reveals misconceptions and suggests tests.
    hi:
      stem: एक चित्र में तीन पात्र गड्ढे का पानी सूखने के अलग-अलग कारण बताते हैं। इसका मुख्य उपयोग क्या है?
      options: [बच्चों के अपने विचार सामने लाना, पारिभाषिक शब्दों की वर्तनी सिखाना, जल-चक्र का स्मरण जाँचना, चित्र बनाने का अभ्यास कराना]
      solution: ऐसे अवधारणा-कार्टून में बच्चे बेझिझक किसी का पक्ष लेते हैं। बहस से भ्रांतियाँ और उन्हें जाँचने के तरीके सामने आते हैं।
  - id: evs-pedagogy-064
    topicId: evs-resources-and-assessment
    level: hard
    en:
      stem: Which is a primary source for studying the history of the school?
      options: [Its first admission register, A recent essay on its past, A textbook chapter on old schools, A model of it made by the pupils]
      solution: A primary source was produced at the time being studied. Later accounts and reconstructions are secondary.
    hi:
      stem: विद्यालय का इतिहास जानने का प्राथमिक स्रोत कौन-सा है?
      options: [उसका पहला प्रवेश रजिस्टर, उसके अतीत पर हाल का निबंध, पुराने विद्यालयों पर पुस्तक का पाठ, छात्रों का बनाया उसका मॉडल]
      solution: प्राथमिक स्रोत उसी समय बना होता है जिसका अध्ययन हो रहा है। बाद के विवरण और प्रतिरूप द्वितीयक स्रोत हैं।
  - id: evs-pedagogy-065
    topicId: evs-resources-and-assessment
    level: hard
    en:
      stem: Which of these is the most concrete in Edgar Dale's Cone of Experience?
      options: [Handling a working model, Watching a demonstration, Visiting an exhibition, Watching a documentary film]
      solution: A model is a contrived experience, next to direct experience at the base. The others mainly involve watching.
    hi:
      stem: एडगर डेल के अनुभव-शंकु में इनमें से कौन-सा सबसे अधिक मूर्त है?
      options: [क्रियाशील मॉडल चलाना, शिक्षक का प्रदर्शन देखना, प्रदर्शनी देखने जाना, वृत्तचित्र देखना]
      solution: मॉडल प्रतिरूपित अनुभव है, जो शंकु के आधार पर स्थित प्रत्यक्ष अनुभव के ठीक ऊपर आता है। शेष में मुख्यतः देखना होता है।
  - id: evs-pedagogy-066
    topicId: evs-resources-and-assessment
    level: hard
    en:
      stem: Which is the most authentic assessment of learning about water conservation?
      options: [Finding leaks at school and proposing repairs, Listing five ways of saving water from memory, Matching water terms with their definitions, Filling blanks in a paragraph about water]
      solution: Authentic assessment asks children to use knowledge in a real task. The other tasks sample recall.
    hi:
      stem: जल संरक्षण के अधिगम का सबसे प्रामाणिक आकलन कौन-सा है?
      options: [विद्यालय में रिसाव खोजकर उपाय सुझाना, पानी बचाने के पाँच तरीके याद से लिखना, जल संबंधी शब्दों को परिभाषाओं से मिलाना, पानी पर अनुच्छेद के रिक्त स्थान भरना]
      solution: प्रामाणिक आकलन में बच्चे ज्ञान का उपयोग वास्तविक कार्य में करते हैं। शेष कार्य स्मरण जाँचते हैं।
  - id: evs-pedagogy-067
    topicId: evs-resources-and-assessment
    level: hard
    en:
      stem: Which is written as an observable learning outcome?
      options: [Groups animals by their food, Knows about the food of animals, Appreciates the animal world, Understands how animals live]
      solution: Grouping is an action that a teacher can see and judge. Knowing, appreciating and understanding must be inferred from some action.
    hi:
      stem: कौन-सा कथन अवलोकन योग्य अधिगम प्रतिफल के रूप में लिखा गया है?
      options: [भोजन के अनुसार पशुओं के समूह बनाता है, पशुओं के भोजन के बारे में भली-भाँति जानता है, जीव-जगत का महत्व अनुभव करता है, पशुओं के रहन-सहन को समझता है]
      solution: समूह बनाना ऐसी क्रिया है जिसे शिक्षक देख और परख सकता है। जानने या समझने का अनुमान किसी क्रिया से ही लगता है।
  - id: evs-pedagogy-068
    topicId: evs-resources-and-assessment
    level: hard
    en:
      stem: The BaLA approach turns which of these into a learning aid?
      options: [The school building, The school uniform, The midday meal, The morning assembly]
      solution: BaLA means Building as Learning Aid. A sundial in the yard or a map on the floor invites everyday exploration.
    hi:
      stem: ‘बाला’ (BaLA) उपागम किसे शिक्षण सामग्री में बदलता है?
      options: [विद्यालय भवन, विद्यालय की वर्दी, मध्याह्न भोजन, प्रार्थना सभा]
      solution: इसका अर्थ है ‘बिल्डिंग ऐज़ लर्निंग एड’। आँगन की धूपघड़ी या फ़र्श का नक्शा बच्चों को रोज़ खोजने का अवसर देता है।
  - id: evs-pedagogy-069
    topicId: evs-resources-and-assessment
    level: hard
    en:
      stem: A teacher tries nature walks with her own class, records the effect on participation and revises her plan. This is
      options: [action research, fundamental research, historical research, a national survey]
      solution: Action research is a practitioner's cycle of planning, acting, observing and reflecting to solve a local problem.
    hi:
      stem: शिक्षिका अपनी कक्षा में प्रकृति-भ्रमण आज़माती है, भागीदारी पर असर दर्ज करती है और योजना सुधारती है। यह क्या है?
      options: [क्रियात्मक शोध, मौलिक शोध, ऐतिहासिक शोध, राष्ट्रीय सर्वेक्षण]
      solution: क्रियात्मक शोध में शिक्षक अपनी समस्या सुलझाने के लिए योजना, क्रिया, अवलोकन और चिंतन का चक्र चलाता है।
  - id: evs-pedagogy-070
    topicId: evs-concept-and-scope
    level: advanced
    en:
      stem: |-
        Which statements describe a thematic EVS syllabus?
        1. A theme cuts across subject boundaries.
        2. A theme can recur in successive classes with wider scope.
        3. Each theme must be taught in isolation from the others.
      options: [1 and 2 only, 2 and 3 only, 1 and 3 only, 1 only]
      solution: Themes form a connected web and widen as children grow. Food, for example, links naturally with water, work and travel.
    hi:
      stem: |-
        थीम-आधारित पाठ्यक्रम के बारे में कौन-से कथन सही हैं?
        1. थीम विषयों की सीमाओं को लाँघती है।
        2. थीम अगली कक्षाओं में अधिक विस्तार से लौट सकती है।
        3. हर थीम को दूसरी थीमों से अलग रखकर पढ़ाना ज़रूरी है।
      options: [केवल 1 और 2, केवल 2 और 3, केवल 1 और 3, केवल 1]
      solution: थीम आपस में जुड़ा जाल बनाती हैं और आयु के साथ फैलती हैं। जैसे भोजन का संबंध पानी, काम और यात्रा से सहज बनता है।
  - id: evs-pedagogy-071
    topicId: evs-concept-and-scope
    level: advanced
    en:
      stem: |-
        Assertion (A): Primary EVS should leave out issues such as poverty and discrimination.
        Reason (R): Many children meet these issues in their own lives.
      options: [A is false; R is true, A is true; R is false, Both are true; R explains A, Both are true; R does not explain A]
      solution: Because children already experience inequality, EVS should help them to discuss it sensitively and question it.
    hi:
      stem: |-
        अभिकथन (A): प्राथमिक पर्यावरण अध्ययन में गरीबी और भेदभाव जैसे मुद्दे नहीं होने चाहिए।
        कारण (R): अनेक बच्चे अपने जीवन में इन मुद्दों का सामना करते हैं।
      options: [A गलत है; R सही है, A सही है; R गलत है, दोनों सही; R से A की व्याख्या होती है, दोनों सही; R से A की व्याख्या नहीं होती]
      solution: बच्चे असमानता को पहले से अनुभव करते हैं, इसलिए विषय को उस पर संवेदनशील चर्चा और प्रश्न करने में मदद करनी चाहिए।
  - id: evs-pedagogy-072
    topicId: evs-concept-and-scope
    level: advanced
    en:
      stem: |-
        Match the curriculum demands with the kinds of validity in NCF 2005.
        1. Content suits the child's age.
        2. Information is scientifically correct.
        3. Children learn how knowledge is generated.
        a. Content validity
        b. Cognitive validity
        c. Process validity
      options: ["1-b, 2-a, 3-c", "1-c, 2-a, 3-b", "1-c, 2-b, 3-a", "1-b, 2-c, 3-a"]
      solution: Cognitive validity concerns the learner's reach, content validity correctness, and process validity the methods of science.
    hi:
      stem: |-
        पाठ्यचर्या की अपेक्षाओं को NCF 2005 की वैधताओं से सुमेलित कीजिए।
        1. सामग्री बच्चे की आयु के अनुकूल हो।
        2. जानकारी वैज्ञानिक रूप से सही हो।
        3. बच्चे सीखें कि ज्ञान कैसे बनता है।
        a. विषयवस्तु वैधता
        b. संज्ञानात्मक वैधता
        c. प्रक्रिया वैधता
      options: ["1-b, 2-a, 3-c", "1-c, 2-a, 3-b", "1-c, 2-b, 3-a", "1-b, 2-c, 3-a"]
      solution: संज्ञानात्मक वैधता बच्चे की पहुँच से, विषयवस्तु वैधता शुद्धता से और प्रक्रिया वैधता विज्ञान की विधियों से जुड़ी है।
  - id: evs-pedagogy-073
    topicId: evs-concept-and-scope
    level: advanced
    en:
      stem: |-
        Arrange these in chronological order.
        1. Earth Summit at Rio
        2. Stockholm Conference on the Human Environment
        3. Adoption of the Sustainable Development Goals
        4. Brundtland Report
      options: ["2, 4, 1, 3", "4, 2, 1, 3", "2, 1, 4, 3", "4, 1, 2, 3"]
      solution: The years are 1972 (Stockholm), 1987 (Brundtland), 1992 (Rio) and 2015 (the Goals). Together they shaped education for sustainable development.
    hi:
      stem: |-
        इन्हें कालक्रम में रखिए।
        1. रियो का पृथ्वी सम्मेलन
        2. मानव पर्यावरण पर स्टॉकहोम सम्मेलन
        3. सतत विकास लक्ष्यों की स्वीकृति
        4. ब्रंटलैंड रिपोर्ट
      options: ["2, 4, 1, 3", "4, 2, 1, 3", "2, 1, 4, 3", "4, 1, 2, 3"]
      solution: वर्ष हैं—1972 (स्टॉकहोम), 1987 (ब्रंटलैंड), 1992 (रियो) और 2015 (लक्ष्य)। इन्हीं से सतत विकास की शिक्षा का स्वरूप बना।
  - id: evs-pedagogy-074
    topicId: evs-concept-and-scope
    level: advanced
    en:
      stem: |-
        Match the questions in a unit on food with the disciplines that they draw on.
        1. Why does bread go mouldy?
        2. Why is rice common in river deltas?
        3. Why does the farmer get less than the shop price?
        a. Economics
        b. Biology
        c. Geography
      options: ["1-b, 2-c, 3-a", "1-c, 2-b, 3-a", "1-a, 2-b, 3-c", "1-b, 2-a, 3-c"]
      solution: Mould is a living thing, crops depend on land and water, and prices depend on markets. One theme thus prepares for several later subjects.
    hi:
      stem: |-
        भोजन की इकाई के प्रश्नों को संबंधित विषयों से सुमेलित कीजिए।
        1. डबलरोटी पर फफूँद क्यों लगती है?
        2. नदियों के डेल्टा में धान अधिक क्यों होता है?
        3. किसान को दुकान के भाव से कम दाम क्यों मिलता है?
        a. अर्थशास्त्र
        b. जीव विज्ञान
        c. भूगोल
      options: ["1-b, 2-c, 3-a", "1-c, 2-b, 3-a", "1-a, 2-b, 3-c", "1-b, 2-a, 3-c"]
      solution: फफूँद सजीव है, फ़सलें भूमि और पानी पर तथा दाम बाज़ार पर निर्भर हैं। इस तरह एक थीम आगे के कई विषयों की तैयारी कराती है।
  - id: evs-pedagogy-075
    topicId: evs-concept-and-scope
    level: advanced
    en:
      stem: |-
        Which guiding principles of NCF 2005 apply to EVS?
        1. Connecting knowledge with life outside school
        2. Moving learning away from rote methods
        3. Making examinations flexible and part of classroom life
      options: ["1, 2 and 3", 1 and 2 only, 1 and 3 only, 2 and 3 only]
      solution: All three are among its five principles. The others are going beyond textbooks and nurturing a caring, democratic identity.
    hi:
      stem: |-
        NCF 2005 के कौन-से मार्गदर्शक सिद्धांत पर्यावरण अध्ययन पर लागू होते हैं?
        1. ज्ञान को विद्यालय के बाहर के जीवन से जोड़ना
        2. पढ़ाई को रटंत प्रणाली से मुक्त करना
        3. परीक्षा को लचीला बनाकर कक्षा के जीवन से जोड़ना
      options: ["1, 2 और 3", केवल 1 और 2, केवल 1 और 3, केवल 2 और 3]
      solution: तीनों उसके पाँच सिद्धांतों में हैं। शेष दो हैं—पाठ्यपुस्तक से आगे जाना और संवेदनशील, लोकतांत्रिक पहचान विकसित करना।
  - id: evs-pedagogy-076
    topicId: evs-concept-and-scope
    level: advanced
    en:
      stem: |-
        Assertion (A): Teachers in Ladakh and Kerala may use different examples for the same EVS outcome.
        Reason (R): Children build concepts more readily from their own local context.
      options: [Both are true; R explains A, Both are true; R does not explain A, A is true; R is false, A is false; R is true]
      solution: The outcome, such as relating houses to climate, is common. The route to it should start from what the children can see.
    hi:
      stem: |-
        अभिकथन (A): लद्दाख और केरल के शिक्षक एक ही अधिगम प्रतिफल के लिए अलग उदाहरण ले सकते हैं।
        कारण (R): बच्चे अपने स्थानीय संदर्भ से अवधारणाएँ अधिक सहजता से बनाते हैं।
      options: [दोनों सही; R से A की व्याख्या होती है, दोनों सही; R से A की व्याख्या नहीं होती, A सही है; R गलत है, A गलत है; R सही है]
      solution: प्रतिफल, जैसे घरों को जलवायु से जोड़ना, साझा है। उस तक का रास्ता वहीं से शुरू होना चाहिए जो बच्चे देख सकते हैं।
  - id: evs-pedagogy-077
    topicId: evs-concept-and-scope
    level: advanced
    en:
      stem: |-
        A lesson deals with snake charmers who lost their livelihood to wildlife law. Which aims suit EVS?
        1. Recognising their knowledge of snakes
        2. Weighing animal protection against livelihood
        3. Concluding that the community is cruel
      options: [1 and 2 only, 2 and 3 only, 1 and 3 only, 2 only]
      solution: EVS presents real dilemmas from several sides and respects traditional knowledge. It avoids branding a community.
    hi:
      stem: |-
        एक पाठ उन सपेरों पर है जिनकी आजीविका वन्यजीव कानून से छिन गई। कौन-से उद्देश्य पर्यावरण अध्ययन के अनुकूल हैं?
        1. साँपों के बारे में उनके ज्ञान को पहचानना
        2. जीव-रक्षा और आजीविका दोनों पर विचार करना
        3. निष्कर्ष निकालना कि यह समुदाय क्रूर है
      options: [केवल 1 और 2, केवल 2 और 3, केवल 1 और 3, केवल 2]
      solution: यह विषय वास्तविक दुविधाओं के कई पक्ष रखता है और पारंपरिक ज्ञान का सम्मान करता है। वह किसी समुदाय पर ठप्पा नहीं लगाता।
  - id: evs-pedagogy-078
    topicId: evs-methods-and-activities
    level: advanced
    en:
      stem: |-
        A lesson on the 5E model has engaged the children. Arrange the next phases.
        1. Explain
        2. Evaluate
        3. Explore
        4. Elaborate
      options: ["3, 1, 4, 2", "1, 3, 4, 2", "3, 4, 1, 2", "1, 4, 3, 2"]
      solution: Children explore before any explanation, so that terms name something experienced. They then extend the idea and assess it.
    hi:
      stem: |-
        5E मॉडल के पाठ में बच्चों की रुचि जगाई जा चुकी है। अगले चरणों को क्रम में रखिए।
        1. व्याख्या
        2. मूल्यांकन
        3. खोजबीन
        4. विस्तार
      options: ["3, 1, 4, 2", "1, 3, 4, 2", "3, 4, 1, 2", "1, 4, 3, 2"]
      solution: व्याख्या से पहले खोजबीन होती है, ताकि शब्द किसी अनुभव से जुड़ें। फिर विचार का विस्तार और मूल्यांकन होता है।
  - id: evs-pedagogy-079
    topicId: evs-methods-and-activities
    level: advanced
    en:
      stem: |-
        Children set up four cups with equal amounts of water and sugar.
        P. Hot water, stirred
        Q. Cold water, not stirred
        R. Cold water, stirred
        S. Warm water, not stirred
        Which pair gives a fair test of the effect of stirring?
      options: [Q and R, P and Q, P and R, R and S]
      solution: Q and R differ only in stirring. P and R test temperature, while the other pairs change two factors at once.
    hi:
      stem: |-
        बच्चे बराबर पानी और चीनी वाले चार कप रखते हैं।
        P. गरम पानी, हिलाया गया
        Q. ठंडा पानी, नहीं हिलाया गया
        R. ठंडा पानी, हिलाया गया
        S. गुनगुना पानी, नहीं हिलाया गया
        हिलाने के प्रभाव की निष्पक्ष जाँच किस जोड़े से होगी?
      options: [Q और R, P और Q, P और R, R और S]
      solution: Q और R में केवल हिलाने का अंतर है। P और R तापमान की जाँच करते हैं, जबकि शेष जोड़ों में दो कारक साथ बदलते हैं।
  - id: evs-pedagogy-080
    topicId: evs-methods-and-activities
    level: advanced
    en:
      stem: |-
        Match the children's remarks with the process skills.
        1. Tomorrow the shoot will be taller.
        2. The shoot is as long as four matchsticks.
        3. Our chart shows that growth slowed after a week.
        a. Measuring
        b. Interpreting data
        c. Predicting
      options: ["1-c, 2-a, 3-b", "1-a, 2-b, 3-c", "1-c, 2-b, 3-a", "1-b, 2-c, 3-a"]
      solution: Predicting looks ahead, measuring compares with a unit, and interpreting finds a pattern in recorded data.
    hi:
      stem: |-
        बच्चों के कथनों को प्रक्रिया कौशलों से सुमेलित कीजिए।
        1. कल अंकुर और लंबा होगा।
        2. अंकुर चार तीलियों जितना लंबा है।
        3. चार्ट बताता है कि एक सप्ताह बाद बढ़त धीमी हुई।
        a. मापन
        b. आँकड़ों की व्याख्या
        c. पूर्वानुमान
      options: ["1-c, 2-a, 3-b", "1-a, 2-b, 3-c", "1-c, 2-b, 3-a", "1-b, 2-c, 3-a"]
      solution: पूर्वानुमान आगे की बात कहता है, मापन इकाई से तुलना करता है और व्याख्या दर्ज आँकड़ों में पैटर्न खोजती है।
  - id: evs-pedagogy-081
    topicId: evs-methods-and-activities
    level: advanced
    en:
      stem: |-
        Assertion (A): Asking children to predict before an experiment is useful.
        Reason (R): Children's predictions are usually identical to the scientific view.
      options: [A is true; R is false, A is false; R is true, Both are true; R explains A, Both are true; R does not explain A]
      solution: Predictions often differ from the scientific view, and that is their value. A surprising result then demands an explanation.
    hi:
      stem: |-
        अभिकथन (A): प्रयोग से पहले बच्चों से पूर्वानुमान कराना उपयोगी है।
        कारण (R): बच्चों के पूर्वानुमान प्रायः वैज्ञानिक मत के बिल्कुल समान होते हैं।
      options: [A सही है; R गलत है, A गलत है; R सही है, दोनों सही; R से A की व्याख्या होती है, दोनों सही; R से A की व्याख्या नहीं होती]
      solution: पूर्वानुमान अक्सर वैज्ञानिक मत से अलग होते हैं और यही उनकी उपयोगिता है। तब चौंकाने वाला परिणाम व्याख्या की माँग करता है।
  - id: evs-pedagogy-082
    topicId: evs-methods-and-activities
    level: advanced
    en:
      stem: |-
        Arrange the steps of a class project on a kitchen garden.
        1. Dividing the work and listing materials
        2. Reviewing what succeeded
        3. Discussing an unused patch of ground
        4. Choosing to grow vegetables
      options: ["3, 4, 1, 2", "4, 3, 1, 2", "3, 1, 4, 2", "4, 1, 3, 2"]
      solution: A project grows from a situation. Children then choose a purpose, plan and carry out the work, and evaluate it.
    hi:
      stem: |-
        सब्ज़ी की क्यारी की कक्षा-परियोजना के चरणों को क्रम में रखिए।
        1. काम बाँटना और सामग्री की सूची बनाना
        2. समीक्षा करना कि क्या सफल रहा
        3. खाली पड़ी ज़मीन पर चर्चा करना
        4. सब्ज़ियाँ उगाने का निश्चय करना
      options: ["3, 4, 1, 2", "4, 3, 1, 2", "3, 1, 4, 2", "4, 1, 3, 2"]
      solution: परियोजना किसी परिस्थिति से जन्म लेती है। फिर बच्चे उद्देश्य चुनते हैं, योजना बनाकर काम करते हैं और मूल्यांकन करते हैं।
  - id: evs-pedagogy-083
    topicId: evs-methods-and-activities
    level: advanced
    en:
      stem: |-
        Children survey only homes on the main road and conclude that the whole village has taps. Which steps would correct the flaw in their survey?
        1. Including homes from every hamlet
        2. Asking the same homes a second time
        3. Drawing a larger graph of the same data
      options: [1 only, 2 only, 1 and 2 only, 1 and 3 only]
      solution: The flaw is an unrepresentative sample. Repeating or redrawing the same data tells nothing about the homes left out.
    hi:
      stem: |-
        बच्चे केवल मुख्य सड़क के घरों का सर्वेक्षण करके मान लेते हैं कि पूरे गाँव में नल हैं। किन कदमों से उनके सर्वेक्षण का दोष दूर होगा?
        1. हर टोले के घर शामिल करना
        2. उन्हीं घरों से दोबारा पूछना
        3. उन्हीं आँकड़ों का बड़ा आलेख बनाना
      options: [केवल 1, केवल 2, केवल 1 और 2, केवल 1 और 3]
      solution: दोष यह है कि नमूना पूरे गाँव का प्रतिनिधि नहीं है। वही आँकड़े दोहराने से छूटे घरों के बारे में कुछ पता नहीं चलता।
  - id: evs-pedagogy-084
    topicId: evs-methods-and-activities
    level: advanced
    en:
      stem: |-
        Which teacher moves deepen an EVS discussion?
        1. Announcing the right view at the start
        2. Pausing for a few seconds after a question
        3. Asking a child to respond to another's idea
      options: [2 and 3 only, 1 and 2 only, 1 and 3 only, 3 only]
      solution: Wait time brings longer, more thoughtful answers, and responding to peers builds reasoning. An early verdict closes the talk.
    hi:
      stem: |-
        शिक्षक के कौन-से कदम चर्चा को गहरा करते हैं?
        1. शुरू में ही सही मत बता देना
        2. प्रश्न के बाद कुछ क्षण रुकना
        3. एक बच्चे से दूसरे के विचार पर राय माँगना
      options: [केवल 2 और 3, केवल 1 और 2, केवल 1 और 3, केवल 3]
      solution: सोचने का समय मिलने से उत्तर अधिक विचारपूर्ण होते हैं और साथियों को जवाब देने से तर्क बढ़ता है। पहले ही फ़ैसला सुनाने से बात रुक जाती है।
  - id: evs-pedagogy-085
    topicId: evs-methods-and-activities
    level: advanced
    en:
      stem: |-
        Which of these common ideas of children are misconceptions that teaching should address?
        1. Plants take ready-made food from the soil.
        2. Drops outside a cold glass have seeped through it.
        3. Air takes up space.
      options: [1 and 2 only, 2 and 3 only, 1 only, "1, 2 and 3"]
      solution: Green plants make their food, and the drops condense from the air. Air does occupy space, as an upturned glass in water shows.
    hi:
      stem: |-
        बच्चों के इन विचारों में कौन-सी भ्रांतियाँ हैं, जिन पर शिक्षण में काम होना चाहिए?
        1. पौधे मिट्टी से बना-बनाया भोजन लेते हैं।
        2. ठंडे गिलास के बाहर की बूँदें भीतर से रिसकर आती हैं।
        3. हवा जगह घेरती है।
      options: [केवल 1 और 2, केवल 2 और 3, केवल 1, "1, 2 और 3"]
      solution: हरे पौधे भोजन स्वयं बनाते हैं और बूँदें हवा की भाप के संघनन से बनती हैं। हवा सचमुच जगह घेरती है, जो पानी में उलटा गिलास डुबोने से दिखता है।
  - id: evs-pedagogy-086
    topicId: evs-resources-and-assessment
    level: advanced
    en:
      stem: |-
        Match the tasks with the cognitive levels.
        1. Name two fuels.
        2. Judge which fuel is best for your village, with reasons.
        3. Design a stove that gives less smoke.
        a. Creating
        b. Evaluating
        c. Remembering
      options: ["1-c, 2-b, 3-a", "1-a, 2-b, 3-c", "1-a, 2-c, 3-b", "1-c, 2-a, 3-b"]
      solution: Naming is recall, judging against criteria is evaluation, and designing something new is creation.
    hi:
      stem: |-
        कार्यों को संज्ञानात्मक स्तरों से सुमेलित कीजिए।
        1. दो ईंधनों के नाम बताओ।
        2. कारण सहित तय करो कि गाँव के लिए कौन-सा ईंधन सबसे अच्छा है।
        3. कम धुएँ वाले चूल्हे की रूपरेखा बनाओ।
        a. सृजन
        b. मूल्यांकन
        c. स्मरण
      options: ["1-c, 2-b, 3-a", "1-a, 2-b, 3-c", "1-a, 2-c, 3-b", "1-c, 2-a, 3-b"]
      solution: नाम बताना स्मरण है, कसौटी पर परखना मूल्यांकन है और नई रूपरेखा बनाना सृजन है।
  - id: evs-pedagogy-087
    topicId: evs-resources-and-assessment
    level: advanced
    en:
      stem: |-
        Which should an EVS portfolio contain?
        1. Early attempts as well as improved work
        2. The child's reflections on the work
        3. Survey sheets, drawings and collections
      options: ["1, 2 and 3", 1 and 2 only, 1 and 3 only, 2 and 3 only]
      solution: A portfolio should show growth through varied evidence and the child's own voice. Keeping only the best pieces hides progress.
    hi:
      stem: |-
        पर्यावरण अध्ययन के पोर्टफ़ोलियो में क्या होना चाहिए?
        1. आरंभिक प्रयास और सुधरा हुआ काम
        2. अपने काम पर बच्चे के विचार
        3. सर्वेक्षण-पत्रक, चित्र और संग्रह
      options: ["1, 2 और 3", केवल 1 और 2, केवल 1 और 3, केवल 2 और 3]
      solution: पोर्टफ़ोलियो में विविध साक्ष्य और बच्चे की अपनी बात से विकास दिखना चाहिए। केवल श्रेष्ठ काम रखने से प्रगति छिप जाती है।
  - id: evs-pedagogy-088
    topicId: evs-resources-and-assessment
    level: advanced
    en:
      stem: |-
        Assertion (A): Written tests alone give an incomplete picture of EVS learning.
        Reason (R): Written tests can be given to a whole class at one time.
      options: [Both are true; R does not explain A, Both are true; R explains A, A is true; R is false, A is false; R is true]
      solution: Both hold, but the reason for the gap is different. Practical skills, attitudes and cooperation barely show on paper.
    hi:
      stem: |-
        अभिकथन (A): केवल लिखित परीक्षा से पर्यावरण अध्ययन के अधिगम की अधूरी तस्वीर मिलती है।
        कारण (R): लिखित परीक्षा पूरी कक्षा की एक साथ ली जा सकती है।
      options: [दोनों सही; R से A की व्याख्या नहीं होती, दोनों सही; R से A की व्याख्या होती है, A सही है; R गलत है, A गलत है; R सही है]
      solution: दोनों सही हैं, पर अधूरेपन का कारण दूसरा है। व्यावहारिक कौशल, अभिवृत्ति और सहयोग कागज़ पर कम ही दिखते हैं।
  - id: evs-pedagogy-089
    topicId: evs-resources-and-assessment
    level: advanced
    en:
      stem: |-
        Which notes from a nature walk are objective records?
        1. Salma is lazy outdoors.
        2. Salma watched the anthill for five minutes.
        3. Salma asked where the ants were taking the grain.
      options: [2 and 3 only, 1 and 2 only, 1 and 3 only, 2 only]
      solution: A good record states what the child did and said. ‘Lazy’ is a judgement, and it may misread quiet observation.
    hi:
      stem: |-
        प्रकृति-भ्रमण की कौन-सी टिप्पणियाँ वस्तुनिष्ठ अभिलेख हैं?
        1. सलमा बाहर के कामों में आलसी है।
        2. सलमा पाँच मिनट तक चींटियों का बिल देखती रही।
        3. सलमा ने पूछा कि चींटियाँ दाना कहाँ ले जा रही हैं।
      options: [केवल 2 और 3, केवल 1 और 2, केवल 1 और 3, केवल 2]
      solution: अच्छा अभिलेख बताता है कि बच्चे ने क्या किया और कहा। ‘आलसी’ एक राय है, जो शांत अवलोकन को गलत समझ सकती है।
  - id: evs-pedagogy-090
    topicId: evs-resources-and-assessment
    level: advanced
    en:
      stem: |-
        Match the learning needs with the most suitable resources.
        1. Seeing the order of past events
        2. Seeing relations across generations
        3. Seeing the stages in making cloth
        a. Time line
        b. Flow chart
        c. Family tree
      options: ["1-a, 2-c, 3-b", "1-c, 2-b, 3-a", "1-a, 2-b, 3-c", "1-b, 2-a, 3-c"]
      solution: A time line orders dates, a family tree shows kinship, and a flow chart shows a process. The aid should fit the structure of the idea.
    hi:
      stem: |-
        सीखने की ज़रूरतों को सबसे उपयुक्त संसाधन से सुमेलित कीजिए।
        1. बीती घटनाओं का क्रम देखना
        2. पीढ़ियों के बीच संबंध देखना
        3. कपड़ा बनने के चरण देखना
        a. समय-रेखा
        b. प्रवाह-चार्ट
        c. वंश-वृक्ष
      options: ["1-a, 2-c, 3-b", "1-c, 2-b, 3-a", "1-a, 2-b, 3-c", "1-b, 2-a, 3-c"]
      solution: समय-रेखा तिथियों का क्रम, वंश-वृक्ष रिश्ते और प्रवाह-चार्ट प्रक्रिया दिखाता है। सामग्री विचार की संरचना के अनुरूप होनी चाहिए।
  - id: evs-pedagogy-091
    topicId: evs-resources-and-assessment
    level: advanced
    en:
      stem: |-
        A teacher uses a KWL chart for a unit on birds. Arrange the entries in the order in which they are filled.
        1. I found that tailorbirds stitch leaves.
        2. I have seen crows collect twigs.
        3. I wonder whether all birds build nests.
      options: ["2, 3, 1", "3, 2, 1", "2, 1, 3", "3, 1, 2"]
      solution: The columns are what I Know, what I Want to know and what I Learnt. The chart thus assesses before and after teaching.
    hi:
      stem: |-
        पक्षियों की इकाई में शिक्षक KWL चार्ट का उपयोग करता है। प्रविष्टियों को भरे जाने के क्रम में रखिए।
        1. मुझे पता चला कि दर्ज़िन चिड़िया पत्ते सिलती है।
        2. मैंने कौओं को तिनके जुटाते देखा है।
        3. क्या सभी पक्षी घोंसला बनाते होंगे?
      options: ["2, 3, 1", "3, 2, 1", "2, 1, 3", "3, 1, 2"]
      solution: स्तंभ हैं—क्या जानता हूँ, क्या जानना चाहता हूँ और क्या सीखा। इससे शिक्षण के पहले और बाद दोनों का आकलन होता है।
  - id: evs-pedagogy-092
    topicId: evs-resources-and-assessment
    level: advanced
    en:
      stem: |-
        A rubric is to assess inquiry skills in a project on local trees. Which criteria are valid for this purpose?
        1. Attractiveness of the file cover
        2. Use of evidence in conclusions
        3. Number of pages written
      options: [2 only, 1 and 2 only, 2 and 3 only, 3 only]
      solution: Criteria must reflect the intended learning. Decoration and length say little about inquiry and favour children with more help at home.
    hi:
      stem: |-
        स्थानीय पेड़ों की परियोजना में अन्वेषण कौशल आँकने के लिए रूब्रिक बनाना है। कौन-सी कसौटियाँ वैध हैं?
        1. फ़ाइल के आवरण की सुंदरता
        2. निष्कर्षों में प्रमाण का उपयोग
        3. लिखे गए पृष्ठों की संख्या
      options: [केवल 2, केवल 1 और 2, केवल 2 और 3, केवल 3]
      solution: कसौटियाँ अपेक्षित अधिगम से जुड़ी होनी चाहिए। सजावट और लंबाई अन्वेषण नहीं दिखातीं और घर से अधिक मदद पाने वालों को लाभ देती हैं।
