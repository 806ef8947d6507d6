id: inclusive-education
subjectId: pedagogy
title:
  en: Inclusive education
  hi: समावेशी शिक्षा
topics:
  - id: inclusion-and-equity
    title:
      en: Inclusion and equity
      hi: समावेशन एवं समता
  - id: learners-with-disabilities
    title:
      en: Learners with disabilities
      hi: दिव्यांग शिक्षार्थी
  - id: gifted-and-creative-learners
    title:
      en: Gifted and creative learners
      hi: प्रतिभाशाली एवं सृजनात्मक शिक्षार्थी
questions:
  - id: inclusive-education-001
    topicId: inclusion-and-equity
    level: easy
    en:
      stem: In inclusive education, children with and without disabilities study in
      options: [the same classrooms, separate sections, separate daily shifts, neighbouring schools]
      solution: Inclusion means learning together in regular classrooms, with each child getting the support needed.
    hi:
      stem: समावेशी शिक्षा में दिव्यांग और अन्य बच्चे कहाँ पढ़ते हैं?
      options: [एक ही कक्षा में, अलग अनुभागों में, अलग पालियों में, पास-पास के विद्यालयों में]
      solution: समावेशन का अर्थ है नियमित कक्षा में साथ सीखना, जहाँ हर बच्चे को ज़रूरी सहायता मिले।
  - id: inclusive-education-002
    topicId: inclusion-and-equity
    level: easy
    en:
      stem: The RTE Act, 2009 guarantees free and compulsory education to which age group in general?
      options: [6 to 14 years, 3 to 14 years, 5 to 15 years, 6 to 16 years]
      solution: The Act gives effect to Article 21A and covers elementary education in a neighbourhood school.
    hi:
      stem: शिक्षा का अधिकार अधिनियम, 2009 सामान्यतः किस आयु-वर्ग को निःशुल्क और अनिवार्य शिक्षा की गारंटी देता है?
      options: [6 से 14 वर्ष, 3 से 14 वर्ष, 5 से 15 वर्ष, 6 से 16 वर्ष]
      solution: यह अधिनियम अनुच्छेद 21A को लागू करता है और पड़ोस के विद्यालय में प्रारंभिक शिक्षा का अधिकार देता है।
  - id: inclusive-education-003
    topicId: inclusion-and-equity
    level: easy
    en:
      stem: In which year did India enact the Rights of Persons with Disabilities Act?
      options: [2016, 1995, 2009, 2020]
      solution: The Act of 2016 replaced the disability law of 1995 and made inclusive education a duty of recognised schools.
    hi:
      stem: भारत में दिव्यांगजन अधिकार अधिनियम किस वर्ष बना?
      options: [2016, 1995, 2009, 2020]
      solution: 2016 के अधिनियम ने 1995 के कानून का स्थान लिया और समावेशी शिक्षा को मान्यता प्राप्त विद्यालयों का दायित्व बनाया।
  - id: inclusive-education-004
    topicId: inclusion-and-equity
    level: easy
    en:
      stem: Giving each child support according to need, rather than identical support, reflects
      options: [equity, uniformity, meritocracy, standardisation]
      solution: Equity recognises that children start from different positions and need different help to get a fair chance.
    hi:
      stem: सबको एक जैसी सहायता के बजाय आवश्यकता के अनुसार सहायता देना क्या दर्शाता है?
      options: [समता, एकरूपता, योग्यतावाद, मानकीकरण]
      solution: समता मानती है कि बच्चों की आरंभिक स्थितियाँ अलग हैं और उचित अवसर के लिए उन्हें अलग-अलग सहायता चाहिए।
  - id: inclusive-education-005
    topicId: inclusion-and-equity
    level: easy
    en:
      stem: A ‘first-generation learner’ is a child whose
      options: [parents had no schooling, siblings are all younger, family has recently migrated, school has recently opened]
      solution: Such a child may get little help with schoolwork at home, so the school should not take that help for granted.
    hi:
      stem: ‘पहली पीढ़ी का शिक्षार्थी’ वह बच्चा है—
      options: [जिसके माता-पिता स्कूल नहीं गए, जिसके सब भाई-बहन छोटे हैं, जिसका परिवार हाल में आकर बसा है, जिसका विद्यालय नया खुला है]
      solution: ऐसे बच्चे को घर पर पढ़ाई में कम मदद मिल सकती है, इसलिए विद्यालय को उस मदद के भरोसे नहीं रहना चाहिए।
  - id: inclusive-education-006
    topicId: inclusion-and-equity
    level: easy
    en:
      stem: Which of these is an attitudinal barrier to inclusion?
      options: [Low expectations of a child, Narrow doorways, A textbook in small print, A long distance to the school]
      solution: Attitudinal barriers lie in people's beliefs. The others are barriers of building, material and location.
    hi:
      stem: इनमें से कौन-सी समावेशन में अभिवृत्ति संबंधी बाधा है?
      options: [बच्चे से कम अपेक्षा रखना, सँकरे दरवाज़े, छोटे अक्षरों वाली पाठ्यपुस्तक, विद्यालय की अधिक दूरी]
      solution: अभिवृत्ति संबंधी बाधाएँ लोगों की सोच में होती हैं। शेष बाधाएँ भवन, सामग्री और स्थान की हैं।
  - id: inclusive-education-007
    topicId: inclusion-and-equity
    level: easy
    en:
      stem: In the education of children with special needs, IEP stands for
      options: [Individualised Education Programme, Integrated Evaluation Procedure, Inclusive Enrolment Policy, Institutional Enrichment Plan]
      solution: An IEP is a written plan of one child's goals and supports, prepared with the parents and reviewed regularly.
    hi:
      stem: विशेष आवश्यकता वाले बच्चों की शिक्षा में IEP का अर्थ क्या है?
      options: [वैयक्तिक शिक्षा कार्यक्रम, एकीकृत मूल्यांकन प्रक्रिया, समावेशी नामांकन नीति, संस्थागत संवर्धन योजना]
      solution: IEP एक बच्चे के लक्ष्यों और सहायता की लिखित योजना है। यह अभिभावकों के साथ बनती है और इसकी नियमित समीक्षा होती है।
  - id: inclusive-education-008
    topicId: learners-with-disabilities
    level: easy
    en:
      stem: Dyslexia mainly affects a child's ability to
      options: [read, hear, walk, calculate]
      solution: Dyslexia makes accurate, fluent word reading and spelling difficult despite adequate teaching.
    hi:
      stem: डिस्लेक्सिया मुख्यतः किस क्षमता को प्रभावित करता है?
      options: [पढ़ना, सुनना, चलना, गणना करना]
      solution: डिस्लेक्सिया में पर्याप्त शिक्षण के बाद भी शब्दों को सही व प्रवाह से पढ़ने और वर्तनी में कठिनाई होती है।
  - id: inclusive-education-009
    topicId: learners-with-disabilities
    level: easy
    en:
      stem: A persistent, specific difficulty with numbers and arithmetic is called
      options: [dyscalculia, dysgraphia, dysarthria, dysphasia]
      solution: Children with dyscalculia struggle with number sense and number facts. Concrete materials and number lines help.
    hi:
      stem: संख्याओं और अंकगणित में लगातार बनी रहने वाली विशिष्ट कठिनाई क्या कहलाती है?
      options: [डिस्कैल्कुलिया, डिस्ग्राफ़िया, डिसार्थ्रिया, डिस्फ़ेज़िया]
      solution: इसमें संख्या-बोध और संख्या-तथ्यों में कठिनाई होती है। ठोस सामग्री और संख्या रेखा सहायक होती हैं।
  - id: inclusive-education-010
    topicId: learners-with-disabilities
    level: easy
    en:
      stem: How many dot positions does a standard Braille cell have?
      options: [6, 4, 5, 9]
      solution: The cell has two columns of three dots. Different patterns of raised dots stand for letters and signs.
    hi:
      stem: मानक ब्रेल सेल में बिंदुओं के कितने स्थान होते हैं?
      options: [6, 4, 5, 9]
      solution: सेल में तीन-तीन बिंदुओं के दो स्तंभ होते हैं। उभरे बिंदुओं के अलग-अलग संयोजन अक्षर और चिह्न बनाते हैं।
  - id: inclusive-education-011
    topicId: learners-with-disabilities
    level: easy
    en:
      stem: Persistent inattention, restlessness and impulsiveness are the main signs of
      options: [ADHD, dyslexia, cerebral palsy, low vision]
      solution: In attention deficit hyperactivity disorder these signs appear in more than one setting, such as home and school.
    hi:
      stem: लगातार ध्यान भटकना, बेचैनी और आवेगशीलता किसके मुख्य लक्षण हैं?
      options: [ADHD, डिस्लेक्सिया, प्रमस्तिष्क घात, अल्प दृष्टि]
      solution: अवधान न्यूनता अतिसक्रियता विकार में ये लक्षण घर और विद्यालय जैसे एक से अधिक परिवेशों में दिखते हैं।
  - id: inclusive-education-012
    topicId: learners-with-disabilities
    level: easy
    en:
      stem: Which provision most directly helps a child who uses a wheelchair?
      options: [A ramp, A screen reader, A tactile map, A captioned video]
      solution: A gently sloping ramp gives independent access to the building. The others address visual or hearing needs.
    hi:
      stem: व्हीलचेयर का उपयोग करने वाले बच्चे के लिए कौन-सी व्यवस्था सीधे सहायक है?
      options: [रैंप, स्क्रीन रीडर, स्पर्शनीय मानचित्र, उपशीर्षक वाला वीडियो]
      solution: हल्की ढलान वाले रैंप से बच्चा स्वयं भवन में आ-जा सकता है। शेष साधन दृष्टि या श्रवण संबंधी आवश्यकताओं के लिए हैं।
  - id: inclusive-education-013
    topicId: learners-with-disabilities
    level: easy
    en:
      stem: A child squints at the board and holds books very close. What should be checked first?
      options: [Eyesight, Hearing, Intelligence, Vocabulary]
      solution: These are common signs of a vision problem. An eye test should come before any conclusion about learning ability.
    hi:
      stem: बच्चा आँखें सिकोड़कर बोर्ड देखता है और किताब बहुत पास रखता है। पहले किसकी जाँच होनी चाहिए?
      options: [दृष्टि, श्रवण, बुद्धि, शब्द-भंडार]
      solution: ये दृष्टि की समस्या के सामान्य संकेत हैं। सीखने की क्षमता पर कोई राय बनाने से पहले आँखों की जाँच ज़रूरी है।
  - id: inclusive-education-014
    topicId: learners-with-disabilities
    level: easy
    en:
      stem: A child explains ideas well aloud but has a lasting, severe difficulty in forming letters. This suggests
      options: [dysgraphia, stammering, dyscalculia, hyperactivity]
      solution: Dysgraphia affects handwriting and written expression. Typing or oral answers let the child show what is known.
    hi:
      stem: बच्चा बोलकर अच्छी तरह समझाता है, पर अक्षर बनाने में उसे लगातार गंभीर कठिनाई होती है। यह किसका संकेत है?
      options: [डिस्ग्राफ़िया, हकलाना, डिस्कैल्कुलिया, अतिसक्रियता]
      solution: डिस्ग्राफ़िया लिखावट और लिखित अभिव्यक्ति को प्रभावित करता है। टाइप करके या बोलकर बच्चा अपना ज्ञान दिखा सकता है।
  - id: inclusive-education-015
    topicId: gifted-and-creative-learners
    level: easy
    en:
      stem: Creativity is most closely linked with which kind of thinking?
      options: [Divergent, Convergent, Egocentric, Concrete]
      solution: Divergent thinking produces many possible answers. Convergent thinking narrows down to one correct answer.
    hi:
      stem: सृजनात्मकता किस प्रकार के चिंतन से सबसे अधिक जुड़ी है?
      options: [अपसारी, अभिसारी, आत्मकेंद्रित, मूर्त]
      solution: अपसारी चिंतन से अनेक संभव उत्तर निकलते हैं। अभिसारी चिंतन एक सही उत्तर तक पहुँचता है।
  - id: inclusive-education-016
    topicId: gifted-and-creative-learners
    level: easy
    en:
      stem: Which trait is most typical of gifted children?
      options: [Intense curiosity, Liking for repetition, Ready conformity, Very neat handwriting]
      solution: Gifted children tend to ask probing questions and grasp ideas quickly. Neatness and conformity are not signs of giftedness.
    hi:
      stem: प्रतिभाशाली बच्चों की सबसे सामान्य विशेषता कौन-सी है?
      options: [तीव्र जिज्ञासा, दोहराव में रुचि, सहज आज्ञाकारिता, बहुत सुंदर लिखावट]
      solution: प्रतिभाशाली बच्चे गहरे प्रश्न पूछते हैं और बात जल्दी समझते हैं। सुलेख और आज्ञाकारिता प्रतिभा के लक्षण नहीं हैं।
  - id: inclusive-education-017
    topicId: gifted-and-creative-learners
    level: easy
    en:
      stem: A group lists as many ideas as it can while postponing criticism. This technique is
      options: [brainstorming, debating, micro-teaching, demonstration]
      solution: Alex Osborn's brainstorming separates producing ideas from judging them, so that unusual ideas can surface.
    hi:
      stem: समूह आलोचना को टालकर अधिक से अधिक विचार सुझाता है। यह कौन-सी तकनीक है?
      options: [विचार-मंथन, वाद-विवाद, सूक्ष्म शिक्षण, प्रदर्शन]
      solution: एलेक्स ऑसबोर्न की यह तकनीक विचार देने और उन्हें परखने को अलग रखती है, ताकि अनोखे विचार सामने आएँ।
  - id: inclusive-education-018
    topicId: gifted-and-creative-learners
    level: easy
    en:
      stem: Letting a highly able child skip a class is an example of
      options: [acceleration, remediation, detention, rehabilitation]
      solution: Acceleration moves a learner through the curriculum faster. Social and emotional readiness should be considered too.
    hi:
      stem: अत्यंत योग्य बच्चे को एक कक्षा लाँघने देना किसका उदाहरण है?
      options: [त्वरण, उपचारण, अवरोधन, पुनर्वास]
      solution: त्वरण में बच्चा पाठ्यचर्या को तेज़ गति से पूरा करता है। इसमें सामाजिक और संवेगात्मक तैयारी भी देखनी चाहिए।
  - id: inclusive-education-019
    topicId: gifted-and-creative-learners
    level: easy
    en:
      stem: Which task gives the most scope for creativity?
      options: [Inventing a new ending for a story, Retelling a story in order, Copying a story neatly, Listing the characters in a story]
      solution: An open-ended task allows many valid responses. The other tasks reproduce what is already given.
    hi:
      stem: किस कार्य में सृजनात्मकता की सबसे अधिक गुंजाइश है?
      options: [कहानी का नया अंत गढ़ना, कहानी क्रम से सुनाना, कहानी सुलेख में उतारना, कहानी के पात्रों की सूची बनाना]
      solution: मुक्त-अंत वाले कार्य में अनेक उत्तर मान्य होते हैं। शेष कार्यों में दी हुई बात ही दोहराई जाती है।
  - id: inclusive-education-020
    topicId: gifted-and-creative-learners
    level: easy
    en:
      stem: The Torrance tests are used to assess
      options: [creative thinking, reading readiness, social maturity, vocational interest]
      solution: E. Paul Torrance's tests have verbal and figural tasks, such as completing an unfinished drawing.
    hi:
      stem: टॉरेंस परीक्षणों से किसका आकलन होता है?
      options: [सृजनात्मक चिंतन, पठन तत्परता, सामाजिक परिपक्वता, व्यावसायिक रुचि]
      solution: ई. पॉल टॉरेंस के परीक्षणों में शाब्दिक और आकृति वाले कार्य होते हैं, जैसे अधूरा चित्र पूरा करना।
  - id: inclusive-education-021
    topicId: inclusion-and-equity
    level: medium
    en:
      stem: A school admits a deaf child but expects her to adjust to unchanged teaching. This is
      options: [integration, inclusion, segregation, differentiation]
      solution: In integration the child must fit the existing system. In inclusion the system changes to fit the child.
    hi:
      stem: विद्यालय बधिर बच्ची को प्रवेश देता है, पर चाहता है कि वह पुराने ढंग के शिक्षण में स्वयं ढले। यह क्या है?
      options: [समेकन, समावेशन, पृथक्करण, विभेदीकरण]
      solution: समेकन (एकीकरण) में बच्चे को व्यवस्था के अनुसार ढलना पड़ता है। समावेशन में व्यवस्था बच्चे के अनुसार बदलती है।
  - id: inclusive-education-022
    topicId: inclusion-and-equity
    level: medium
    en:
      stem: Under the RTE Act, private unaided schools must admit children of weaker sections and disadvantaged groups to at least what share of entry-class seats?
      options: [25%, 15%, 10%, 33%]
      solution: These children study free of charge and the government reimburses the school. The provision aims at socially mixed classrooms.
    hi:
      stem: शिक्षा का अधिकार अधिनियम के अनुसार निजी गैर-सहायता प्राप्त विद्यालयों में प्रवेश-कक्षा की कम से कम कितनी सीटें दुर्बल और वंचित वर्ग के लिए हैं?
      options: [25%, 15%, 10%, 33%]
      solution: ये बच्चे निःशुल्क पढ़ते हैं और सरकार विद्यालय को प्रतिपूर्ति देती है। इसका उद्देश्य सामाजिक रूप से मिश्रित कक्षाएँ बनाना है।
  - id: inclusive-education-023
    topicId: inclusion-and-equity
    level: medium
    en:
      stem: A child aged 10 has never been to school. Under the RTE Act, she should be admitted to
      options: [the class suited to her age, the first class, the class decided by a test, a separate evening school]
      solution: The Act provides for age-appropriate admission, along with special training to help her catch up.
    hi:
      stem: 10 वर्ष की बच्ची कभी विद्यालय नहीं गई। शिक्षा का अधिकार अधिनियम के अनुसार उसे कहाँ प्रवेश मिलेगा?
      options: [आयु के अनुरूप कक्षा में, पहली कक्षा में, परीक्षा से तय हुई कक्षा में, अलग सांध्य विद्यालय में]
      solution: अधिनियम आयु के अनुरूप प्रवेश देता है। साथियों के स्तर तक पहुँचने के लिए उसे विशेष प्रशिक्षण भी मिलता है।
  - id: inclusive-education-024
    topicId: inclusion-and-equity
    level: medium
    en:
      stem: A teacher varies materials, activities and outputs to suit learners' readiness. This is
      options: [differentiated instruction, programmed instruction, direct instruction, standardised instruction]
      solution: Differentiation keeps the main learning goal common while offering different routes to it.
    hi:
      stem: शिक्षक बच्चों की तत्परता के अनुसार सामग्री, गतिविधियाँ और कार्य का रूप बदलता है। यह क्या है?
      options: [विभेदित अनुदेशन, अभिक्रमित अनुदेशन, प्रत्यक्ष अनुदेशन, मानकीकृत अनुदेशन]
      solution: विभेदित अनुदेशन में मुख्य लक्ष्य साझा रहता है, पर उस तक पहुँचने के रास्ते अलग होते हैं।
  - id: inclusive-education-025
    topicId: inclusion-and-equity
    level: medium
    en:
      stem: The social model locates disability mainly in
      options: [barriers in the environment, impairments of the body, a lack of personal effort, the family's genetic history]
      solution: In this model, inaccessible buildings, rules and attitudes disable people. The medical model locates the problem in the person.
    hi:
      stem: सामाजिक मॉडल दिव्यांगता का मुख्य स्रोत किसे मानता है?
      options: [परिवेश की बाधाओं को, शरीर की क्षति को, निजी प्रयास की कमी को, परिवार के आनुवंशिक इतिहास को]
      solution: इस मॉडल में दुर्गम भवन, नियम और सोच व्यक्ति को अक्षम बनाते हैं। चिकित्सा मॉडल समस्या को व्यक्ति में देखता है।
  - id: inclusive-education-026
    topicId: inclusion-and-equity
    level: medium
    en:
      stem: A tribal child new to school speaks little of the school language. What best supports her learning?
      options: [Using her language as a bridge, Drilling the school alphabet daily, Advising parents to change language, Waiting until she starts to speak]
      solution: Concepts and confidence built in the home language carry over to the school language, and her identity is respected.
    hi:
      stem: नई आई आदिवासी बच्ची विद्यालय की भाषा बहुत कम बोलती है। उसके सीखने में सबसे सहायक क्या होगा?
      options: [उसकी भाषा को सेतु बनाना, रोज़ वर्णमाला का अभ्यास कराना, घर की भाषा बदलने की सलाह देना, उसके बोलने की प्रतीक्षा करना]
      solution: घर की भाषा में बनी समझ और आत्मविश्वास विद्यालय की भाषा में भी काम आते हैं। इससे उसकी पहचान का सम्मान भी होता है।
  - id: inclusive-education-027
    topicId: inclusion-and-equity
    level: medium
    en:
      stem: Kasturba Gandhi Balika Vidyalayas are
      options: [residential schools for disadvantaged girls, day schools for girls gifted in sport, training colleges for women teachers, open schools for working women]
      solution: The scheme began in 2004 in educationally backward blocks, to keep girls of marginalised groups in school beyond the primary stage.
    hi:
      stem: कस्तूरबा गांधी बालिका विद्यालय क्या हैं?
      options: [वंचित बालिकाओं के आवासीय विद्यालय, खिलाड़ी बालिकाओं के दिवस विद्यालय, शिक्षिकाओं के प्रशिक्षण महाविद्यालय, कामकाजी महिलाओं के मुक्त विद्यालय]
      solution: यह योजना 2004 में शैक्षिक रूप से पिछड़े प्रखंडों में शुरू हुई, ताकि वंचित बालिकाएँ प्राथमिक स्तर के बाद भी पढ़ें।
  - id: inclusive-education-028
    topicId: learners-with-disabilities
    level: medium
    en:
      stem: Differences in social communication together with repetitive behaviour are characteristic of
      options: [autism, dyspraxia, dyslexia, hearing loss]
      solution: Autism is a spectrum, so strengths and support needs vary widely. Sensitivity to sound or touch is also common.
    hi:
      stem: सामाजिक संप्रेषण में भिन्नता के साथ दोहराव वाला व्यवहार किसकी विशेषता है?
      options: [स्वलीनता, डिस्प्रैक्सिया, डिस्लेक्सिया, श्रवण ह्रास]
      solution: स्वलीनता (ऑटिज़्म) में क्षमताएँ और आवश्यकताएँ हर बच्चे में अलग होती हैं। ध्वनि या स्पर्श के प्रति संवेदनशीलता भी आम है।
  - id: inclusive-education-029
    topicId: learners-with-disabilities
    level: medium
    en:
      stem: To help a child who lip-reads, the teacher should
      options: [face the child and speak naturally, exaggerate every lip movement, stand in front of a bright window, move around the room while talking]
      solution: Lip-reading needs a steady, well-lit view of the face. Exaggeration distorts lip patterns, and light from behind hides them.
    hi:
      stem: होंठ पढ़कर समझने वाले बच्चे की सहायता के लिए शिक्षक को क्या करना चाहिए?
      options: [सामने देखकर सहज ढंग से बोलना, होंठों को बढ़ा-चढ़ाकर हिलाना, रोशन खिड़की के आगे खड़े होना, कक्षा में घूम-घूमकर बात करना]
      solution: होंठ पढ़ने के लिए चेहरा स्थिर और साफ़ दिखना चाहिए। बढ़ा-चढ़ाकर बोलने से होंठों की आकृति बिगड़ती है और पीछे की रोशनी उसे छिपा देती है।
  - id: inclusive-education-030
    topicId: learners-with-disabilities
    level: medium
    en:
      stem: The Taylor frame helps learners with blindness to
      options: [do arithmetic, find their way, magnify print, record lectures]
      solution: Pegs set at different angles in the frame stand for digits and signs, so that sums can be laid out by touch.
    hi:
      stem: टेलर फ़्रेम दृष्टिहीन बच्चों की किसमें सहायता करता है?
      options: [गणना करने में, रास्ता खोजने में, अक्षर बड़े करने में, पाठ रिकॉर्ड करने में]
      solution: फ़्रेम में अलग-अलग कोणों पर लगी खूँटियाँ अंक और चिह्न दर्शाती हैं, जिससे सवाल छूकर हल किए जाते हैं।
  - id: inclusive-education-031
    topicId: learners-with-disabilities
    level: medium
    en:
      stem: A child loses focus quickly and keeps leaving her seat. Which arrangement suits her best?
      options: [Short tasks with movement breaks, Long tasks with a final reward, Several instructions given together, A seat beside the open window]
      solution: Brief steps, planned movement and quick feedback match her attention span. Distant rewards and distractions work against it.
    hi:
      stem: बच्ची का ध्यान जल्दी भटकता है और वह बार-बार सीट छोड़ती है। कौन-सी व्यवस्था सबसे उपयुक्त है?
      options: [छोटे कार्य और बीच में विराम, लंबे कार्य और अंत में पुरस्कार, कई निर्देश एक साथ देना, खुली खिड़की के पास सीट]
      solution: छोटे चरण, चलने-फिरने के विराम और तुरंत प्रतिपुष्टि उसके अवधान के अनुकूल हैं। देर से मिलने वाला पुरस्कार कम असर करता है।
  - id: inclusive-education-032
    topicId: learners-with-disabilities
    level: medium
    en:
      stem: When a child stammers while answering, the teacher should
      options: [wait for the child to finish, complete the sentence for the child, ask the child to start again, pass the question to a friend]
      solution: Unhurried listening reduces time pressure. Finishing sentences, though kindly meant, takes away the child's turn.
    hi:
      stem: उत्तर देते समय बच्चा हकलाए, तो शिक्षक को क्या करना चाहिए?
      options: [बात पूरी होने तक रुकना, उसका वाक्य स्वयं पूरा कर देना, फिर से शुरू करने को कहना, प्रश्न उसके मित्र से पूछ लेना]
      solution: धैर्य से सुनने पर जल्दी बोलने का दबाव घटता है। वाक्य पूरा कर देना सद्भाव से हो, तब भी बच्चे का अवसर छीनता है।
  - id: inclusive-education-033
    topicId: learners-with-disabilities
    level: medium
    en:
      stem: Down syndrome is usually caused by
      options: [an extra chromosome, a shortage of iodine, an injury during birth, a viral infection]
      solution: It results from an extra copy of chromosome 21. Early support helps these children learn in regular schools.
    hi:
      stem: डाउन सिंड्रोम प्रायः किस कारण होता है?
      options: [अतिरिक्त गुणसूत्र, आयोडीन की कमी, जन्म के समय लगी चोट, विषाणु संक्रमण]
      solution: यह गुणसूत्र 21 की एक अतिरिक्त प्रति से होता है। आरंभिक सहायता से ये बच्चे नियमित विद्यालय में सीख सकते हैं।
  - id: inclusive-education-034
    topicId: learners-with-disabilities
    level: medium
    en:
      stem: Teaching hand-washing by splitting it into small ordered steps uses
      options: [task analysis, item analysis, error analysis, factor analysis]
      solution: Each step is taught and practised until the whole routine is mastered. It is widely used for children with intellectual disability.
    hi:
      stem: हाथ धोना छोटे क्रमबद्ध चरणों में बाँटकर सिखाने में किसका उपयोग होता है?
      options: [कार्य विश्लेषण, पद विश्लेषण, त्रुटि विश्लेषण, कारक विश्लेषण]
      solution: हर चरण का अभ्यास तब तक होता है जब तक पूरा काम न आ जाए। बौद्धिक दिव्यांगता वाले बच्चों के लिए यह बहुत उपयोगी है।
  - id: inclusive-education-035
    topicId: gifted-and-creative-learners
    level: medium
    en:
      stem: An able child stays in her class but explores its topics in greater depth through projects. This is
      options: [enrichment, streaming, remedial teaching, overlearning]
      solution: Enrichment adds depth and breadth while the child remains with her age group.
    hi:
      stem: एक योग्य बच्ची अपनी ही कक्षा में रहकर परियोजनाओं से विषयों को अधिक गहराई से पढ़ती है। यह क्या है?
      options: [संवर्धन, योग्यता-वर्गीकरण, उपचारात्मक शिक्षण, अति-अधिगम]
      solution: संवर्धन में बच्ची अपने आयु-समूह के साथ रहती है और उसके अध्ययन में गहराई व विस्तार जुड़ता है।
  - id: inclusive-education-036
    topicId: gifted-and-creative-learners
    level: medium
    en:
      stem: A child suggests a use for a brick that nobody else in the school has thought of. This mainly shows
      options: [originality, fluency, elaboration, accuracy]
      solution: Originality is judged by how rare an idea is, however few ideas the child gives.
    hi:
      stem: बच्चा ईंट का ऐसा उपयोग सुझाता है जो विद्यालय में किसी और ने नहीं सोचा। यह मुख्यतः क्या दर्शाता है?
      options: [मौलिकता, प्रवाह, विस्तारण, परिशुद्धता]
      solution: मौलिकता इससे आँकी जाती है कि विचार कितना दुर्लभ है, भले ही विचारों की संख्या कम हो।
  - id: inclusive-education-037
    topicId: gifted-and-creative-learners
    level: medium
    en:
      stem: A child's school performance stays far below her measured ability. She is described as
      options: [an underachiever, an overachiever, a slow learner, a first-generation learner]
      solution: Underachievement is a gap between potential and performance. Boredom, anxiety or peer pressure may cause it.
    hi:
      stem: बच्ची का विद्यालयी प्रदर्शन उसकी मापी गई योग्यता से लगातार बहुत नीचे है। उसे क्या कहेंगे?
      options: [अल्प-उपलब्धि वाली, अति-उपलब्धि वाली, मंद गति से सीखने वाली, पहली पीढ़ी की शिक्षार्थी]
      solution: क्षमता और प्रदर्शन का अंतर अल्प-उपलब्धि है। इसका कारण ऊब, चिंता या साथियों का दबाव हो सकता है।
  - id: inclusive-education-038
    topicId: gifted-and-creative-learners
    level: medium
    en:
      stem: Which is the soundest basis for identifying gifted children?
      options: [Evidence from several sources, A single group IQ test, Rank in the annual examination, Fluency in spoken English]
      solution: Tests, observation, work samples and nominations together reveal talents that any one measure would miss.
    hi:
      stem: प्रतिभाशाली बच्चों की पहचान का सबसे ठोस आधार क्या है?
      options: [कई स्रोतों से मिले साक्ष्य, एक सामूहिक बुद्धि परीक्षण, वार्षिक परीक्षा में मिला स्थान, अंग्रेज़ी बोलने में प्रवाह]
      solution: परीक्षण, अवलोकन, कार्य के नमूने और अनुशंसाएँ मिलकर वे प्रतिभाएँ दिखाते हैं जो किसी एक माप से छूट जाती हैं।
  - id: inclusive-education-039
    topicId: gifted-and-creative-learners
    level: medium
    en:
      stem: Who coined the term ‘lateral thinking’?
      options: [Edward de Bono, Edward Thorndike, Graham Wallas, Lewis Terman]
      solution: De Bono used it for solving problems from unexpected angles. He also devised the Six Thinking Hats.
    hi:
      stem: ‘पार्श्विक चिंतन’ (लैटरल थिंकिंग) शब्द किसने दिया?
      options: [एडवर्ड डी बोनो, एडवर्ड थॉर्नडाइक, ग्राहम वालस, लुईस टर्मन]
      solution: डी बोनो ने इसे समस्या को अप्रत्याशित कोण से सुलझाने के लिए प्रयोग किया। ‘सिक्स थिंकिंग हैट्स’ भी उन्हीं की तकनीक है।
  - id: inclusive-education-040
    topicId: gifted-and-creative-learners
    level: medium
    en:
      stem: Besides being novel, a creative product is generally expected to be
      options: [appropriate to its purpose, quick to produce, difficult to understand, produced without any help]
      solution: Standard definitions of creativity require both novelty and usefulness. An idea that is merely odd does not qualify.
    hi:
      stem: सृजनात्मक रचना से नवीन होने के अतिरिक्त और क्या अपेक्षा की जाती है?
      options: [वह उद्देश्य के अनुकूल हो, वह जल्दी तैयार हो, वह समझने में कठिन हो, वह बिना किसी सहायता के बनी हो]
      solution: सृजनात्मकता की मानक परिभाषा में नवीनता और उपयोगिता दोनों हैं। केवल विचित्र होने से विचार सृजनात्मक नहीं हो जाता।
  - id: inclusive-education-041
    topicId: inclusion-and-equity
    level: hard
    en:
      stem: Which document of 1994 urged that regular schools should accommodate all children?
      options: [Salamanca Statement, Jomtien Declaration, Dakar Framework, Incheon Declaration]
      solution: It was adopted in Spain at the World Conference on Special Needs Education and became a landmark for inclusive schooling.
    hi:
      stem: 1994 के किस दस्तावेज़ ने आग्रह किया कि नियमित विद्यालय सभी बच्चों को स्थान दें?
      options: [सलामांका वक्तव्य, जोमतियन घोषणा, डकार कार्य-रूपरेखा, इंचियोन घोषणा]
      solution: यह स्पेन में विशेष आवश्यकता शिक्षा के विश्व सम्मेलन में स्वीकार हुआ और समावेशी शिक्षा का मील का पत्थर बना।
  - id: inclusive-education-042
    topicId: inclusion-and-equity
    level: hard
    en:
      stem: Where a disability is defined in measurable terms, what minimum extent makes it a ‘benchmark disability’ in Indian law?
      options: [40%, 30%, 50%, 60%]
      solution: It must be certified by the competent authority. Such children have a right to free education from 6 to 18 years.
    hi:
      stem: मापी जा सकने वाली दिव्यांगता भारतीय कानून में कम से कम कितनी होने पर ‘संदर्भित (बेंचमार्क) दिव्यांगता’ कहलाती है?
      options: [40%, 30%, 50%, 60%]
      solution: इसे सक्षम प्राधिकारी प्रमाणित करता है। ऐसे बच्चों को 6 से 18 वर्ष तक निःशुल्क शिक्षा का अधिकार है।
  - id: inclusive-education-043
    topicId: inclusion-and-equity
    level: hard
    en:
      stem: Reminded of a negative belief about their community just before a test, children score lower. This is
      options: [stereotype threat, social loafing, role confusion, reactive inhibition]
      solution: Worry about confirming the belief uses up attention. Steele and Aronson demonstrated the effect in test situations.
    hi:
      stem: परीक्षा से ठीक पहले अपने समुदाय के बारे में नकारात्मक धारणा याद दिलाने पर बच्चों के अंक घट जाते हैं। यह क्या है?
      options: [रूढ़िधारणा का खतरा, सामाजिक श्रमावनयन, भूमिका की भ्रांति, प्रतिक्रियात्मक अवरोध]
      solution: धारणा को सच कर देने की चिंता ध्यान बँटा देती है। स्टील और एरॉनसन ने परीक्षा की स्थितियों में यह प्रभाव दिखाया।
  - id: inclusive-education-044
    topicId: inclusion-and-equity
    level: hard
    en:
      stem: Schools reward the speech and tastes that privileged children bring from home. Bourdieu called this advantage
      options: [cultural capital, cultural lag, cultural relativism, cultural diffusion]
      solution: When schools treat inherited language and manners as merit, they reproduce social inequality.
    hi:
      stem: संपन्न बच्चे घर से जो बोलचाल और रुचियाँ लाते हैं, विद्यालय उन्हें पुरस्कृत करता है। बोर्दियू ने इस बढ़त को क्या कहा?
      options: [सांस्कृतिक पूँजी, सांस्कृतिक विलंबना, सांस्कृतिक सापेक्षता, सांस्कृतिक प्रसार]
      solution: विरासत में मिली भाषा और तौर-तरीकों को योग्यता मानकर विद्यालय सामाजिक असमानता को दोहराते हैं।
  - id: inclusive-education-045
    topicId: inclusion-and-equity
    level: hard
    en:
      stem: Which change is a curricular modification rather than an accommodation?
      options: [Setting simpler learning goals, Giving extra time in a test, Providing a large-print textbook, Allowing the use of a scribe]
      solution: A modification changes what is to be learnt. An accommodation changes only how the child accesses or shows the same learning.
    hi:
      stem: कौन-सा बदलाव अनुकूलन (अकोमोडेशन) न होकर पाठ्यचर्या का रूपांतरण (मॉडिफ़िकेशन) है?
      options: [सरल अधिगम लक्ष्य रखना, परीक्षा में अतिरिक्त समय देना, बड़े अक्षरों की पुस्तक देना, श्रुतलेखक की अनुमति देना]
      solution: रूपांतरण में यह बदलता है कि क्या सीखना है। अनुकूलन में केवल उसी बात को सीखने या दिखाने का तरीका बदलता है।
  - id: inclusive-education-046
    topicId: inclusion-and-equity
    level: hard
    en:
      stem: Which statutory body maintains the central register of special educators in India?
      options: [Rehabilitation Council of India, National Council for Teacher Education, National Institute of Open Schooling, University Grants Commission]
      solution: Under an Act of 1992, the RCI regulates training in special education and registers qualified professionals.
    hi:
      stem: भारत में विशेष शिक्षकों का केंद्रीय रजिस्टर कौन-सा सांविधिक निकाय रखता है?
      options: [भारतीय पुनर्वास परिषद, राष्ट्रीय अध्यापक शिक्षा परिषद, राष्ट्रीय मुक्त विद्यालयी शिक्षा संस्थान, विश्वविद्यालय अनुदान आयोग]
      solution: 1992 के अधिनियम के अंतर्गत यह परिषद विशेष शिक्षा के प्रशिक्षण का नियमन और योग्य पेशेवरों का पंजीकरण करती है।
  - id: inclusive-education-047
    topicId: inclusion-and-equity
    level: hard
    en:
      stem: Which explanation of poor children's low marks reflects a ‘deficit’ view?
      options: [Their homes do not value learning, Their textbooks ignore their lives, Their schools are short of teachers, Their tests use unfamiliar language]
      solution: A deficit view blames supposed shortcomings in the child or community. The other explanations examine the school system.
    hi:
      stem: निर्धन बच्चों के कम अंकों की कौन-सी व्याख्या ‘न्यूनता दृष्टिकोण’ दर्शाती है?
      options: [उनके घरों में पढ़ाई की कद्र नहीं है, पुस्तकों में उनका जीवन नहीं है, उनके विद्यालयों में शिक्षक कम हैं, परीक्षा की भाषा उनके लिए अपरिचित है]
      solution: न्यूनता दृष्टिकोण बच्चे या समुदाय की कथित कमियों को दोष देता है। शेष व्याख्याएँ विद्यालयी व्यवस्था को परखती हैं।
  - id: inclusive-education-048
    topicId: learners-with-disabilities
    level: hard
    en:
      stem: A child with normal muscle strength has lasting trouble planning movements such as buttoning and catching. This suggests
      options: [dyspraxia, dysphasia, muscular dystrophy, dysarthria]
      solution: Dyspraxia, or developmental coordination disorder, affects motor planning. Muscular dystrophy weakens the muscles themselves.
    hi:
      stem: पेशियों में सामान्य बल होने पर भी बच्चे को बटन लगाने और गेंद लपकने जैसी क्रियाओं के संयोजन में लगातार कठिनाई है। यह किसका संकेत है?
      options: [डिस्प्रैक्सिया, डिस्फ़ेज़िया, पेशीय दुष्पोषण (डिस्ट्रॉफ़ी), डिसार्थ्रिया]
      solution: डिस्प्रैक्सिया गतियों की योजना और समन्वय को प्रभावित करता है। पेशीय दुष्पोषण में पेशियाँ ही कमज़ोर होती जाती हैं।
  - id: inclusive-education-049
    topicId: learners-with-disabilities
    level: hard
    en:
      stem: Research most consistently traces specific word-reading difficulty to a weakness in
      options: [phonological processing, sharpness of vision, general intelligence, motivation to succeed]
      solution: The core problem is in handling speech sounds and linking them to letters, so structured sound–letter teaching helps.
    hi:
      stem: शोध के अनुसार शब्द पढ़ने की विशिष्ट कठिनाई का सबसे सुसंगत कारण किसकी कमज़ोरी है?
      options: [ध्वन्यात्मक प्रक्रमण, दृष्टि की तीक्ष्णता, सामान्य बुद्धि, सफल होने की अभिप्रेरणा]
      solution: मूल समस्या वाक्-ध्वनियों को पहचानकर अक्षरों से जोड़ने में है, इसलिए ध्वनि–अक्षर का क्रमबद्ध शिक्षण सहायक है।
  - id: inclusive-education-050
    topicId: learners-with-disabilities
    level: hard
    en:
      stem: Intellectual disability is identified by significant limitations in intellectual functioning and in
      options: [adaptive behaviour, physical growth, sensory acuity, emotional attachment]
      solution: A low test score is not enough. Everyday conceptual, social and practical skills must also be limited, with onset in the developmental period.
    hi:
      stem: बौद्धिक दिव्यांगता की पहचान बौद्धिक कार्यक्षमता के साथ और किसमें उल्लेखनीय सीमाओं से होती है?
      options: [अनुकूली व्यवहार, शारीरिक वृद्धि, संवेदी तीक्ष्णता, संवेगात्मक लगाव]
      solution: परीक्षण में कम अंक पर्याप्त नहीं हैं। दैनिक वैचारिक, सामाजिक और व्यावहारिक कौशल भी विकास-काल से ही सीमित होने चाहिए।
  - id: inclusive-education-051
    topicId: learners-with-disabilities
    level: hard
    en:
      stem: Asked ‘Do you want water?’, a child replies ‘Do you want water?’ This speech pattern is
      options: [echolalia, cluttering, lisping, selective mutism]
      solution: Echolalia is the repetition of others' words. It often has a communicative purpose, such as saying yes.
    hi:
      stem: ‘पानी चाहिए क्या?’ पूछने पर बच्चा उत्तर में ‘पानी चाहिए क्या?’ ही कहता है। यह क्या कहलाता है?
      options: [इकोलेलिया, क्लटरिंग, तुतलाना, चयनात्मक मूकता]
      solution: दूसरों के शब्द दोहराना इकोलेलिया है। अक्सर इसके पीछे संवाद का उद्देश्य होता है, जैसे हाँ कहना।
  - id: inclusive-education-052
    topicId: learners-with-disabilities
    level: hard
    en:
      stem: A child who cannot speak points to symbols on a board to make requests. This is an example of
      options: [alternative communication, auditory training, speech reading, orientation and mobility training]
      solution: Augmentative and alternative communication uses pictures, signs or devices to supplement or replace speech.
    hi:
      stem: बोल न पाने वाला बच्चा बोर्ड पर बने प्रतीकों की ओर इशारा करके चीज़ें माँगता है। यह किसका उदाहरण है?
      options: [वैकल्पिक संप्रेषण, श्रवण प्रशिक्षण, ओष्ठ पठन, अभिमुखता एवं चलिष्णुता प्रशिक्षण]
      solution: संवर्धी एवं वैकल्पिक संप्रेषण में चित्र, संकेत या उपकरण वाणी के पूरक या विकल्प बनते हैं।
  - id: inclusive-education-053
    topicId: learners-with-disabilities
    level: hard
    en:
      stem: Hearing loss caused by fluid in the middle ear is classed as
      options: [conductive, sensorineural, central, psychogenic]
      solution: Conductive loss arises in the outer or middle ear and is often treatable. Sensorineural loss involves the inner ear or nerve.
    hi:
      stem: मध्य कर्ण में द्रव भरने से हुआ श्रवण ह्रास किस प्रकार का है?
      options: [चालकीय, संवेदी-तंत्रिकीय, केंद्रीय, मनोजनित]
      solution: चालकीय ह्रास बाहरी या मध्य कर्ण में होता है और प्रायः उपचार योग्य है। संवेदी-तंत्रिकीय ह्रास आंतरिक कर्ण या तंत्रिका से जुड़ा है।
  - id: inclusive-education-054
    topicId: learners-with-disabilities
    level: hard
    en:
      stem: All pupils are screened, and those who lag get increasingly intensive tiers of monitored support. This model is
      options: [response to intervention, ability–achievement discrepancy, reverse mainstreaming, programmed learning]
      solution: It offers help early and uses the child's progress to decide the next tier, instead of waiting for a large gap to appear.
    hi:
      stem: सभी बच्चों की जाँच के बाद पिछड़ रहे बच्चों को निगरानी के साथ क्रमशः अधिक गहन स्तर की सहायता दी जाती है। यह कौन-सा मॉडल है?
      options: [हस्तक्षेप के प्रति अनुक्रिया, योग्यता–उपलब्धि विसंगति, विपरीत मुख्यधाराकरण, अभिक्रमित अधिगम]
      solution: इसमें बड़ा अंतर उभरने की प्रतीक्षा किए बिना सहायता मिलती है और बच्चे की प्रगति से अगला स्तर तय होता है।
  - id: inclusive-education-055
    topicId: gifted-and-creative-learners
    level: hard
    en:
      stem: Renzulli's three rings of giftedness are above-average ability, creativity and
      options: [task commitment, social leadership, family support, memory span]
      solution: Gifted behaviour appears where the three overlap. Task commitment is sustained motivation for a particular problem.
    hi:
      stem: रेंज़ुली के त्रि-वलय मॉडल में औसत से अधिक योग्यता और सृजनात्मकता के साथ तीसरा तत्व क्या है?
      options: [कार्य-प्रतिबद्धता, सामाजिक नेतृत्व, परिवार का सहयोग, स्मृति-विस्तार]
      solution: प्रतिभाशाली व्यवहार तीनों के मेल से उभरता है। कार्य-प्रतिबद्धता किसी समस्या में लगातार लगे रहने की प्रेरणा है।
  - id: inclusive-education-056
    topicId: gifted-and-creative-learners
    level: hard
    en:
      stem: A ‘twice-exceptional’ learner is one who is gifted and also
      options: [has a disability, speaks two languages, excels in a sport, has skipped two classes]
      solution: The gift and the disability can mask each other, so the child may look average and receive support for neither.
    hi:
      stem: ‘दोहरी विशिष्टता’ वाला शिक्षार्थी प्रतिभाशाली होने के साथ—
      options: [दिव्यांग भी होता है, द्विभाषी भी होता है, खेल में भी निपुण होता है, दो कक्षाएँ लाँघ चुका होता है]
      solution: प्रतिभा और दिव्यांगता एक-दूसरे को ढक सकती हैं। तब बच्चा औसत लगता है और उसे किसी के लिए सहायता नहीं मिलती।
  - id: inclusive-education-057
    topicId: gifted-and-creative-learners
    level: hard
    en:
      stem: After a pre-test, a teacher excuses a child from content already mastered and uses the time for new challenges. This is curriculum
      options: [compacting, mapping, spiralling, standardising]
      solution: Compacting removes needless repetition for advanced learners and frees time for more demanding work.
    hi:
      stem: पूर्व-परीक्षण के बाद शिक्षक बच्चे को पहले से सीखे अंशों से छूट देकर वह समय नई चुनौतियों में लगाता है। यह पाठ्यचर्या का क्या है?
      options: [संघनन, मानचित्रण, सर्पिलीकरण, मानकीकरण]
      solution: संघनन (कॉम्पैक्टिंग) आगे चल रहे बच्चों के लिए अनावश्यक दोहराव हटाकर कठिन कार्य का समय निकालता है।
  - id: inclusive-education-058
    topicId: gifted-and-creative-learners
    level: hard
    en:
      stem: A child aged 7 reasons like a teenager but handles frustration like others of her age. This is
      options: [asynchronous development, developmental regression, emotional fixation, global developmental delay]
      solution: In gifted children, intellect often runs ahead of emotional and physical development. Adults should not expect equal maturity in all areas.
    hi:
      stem: 7 वर्ष की बच्ची किशोरों जैसा तर्क करती है, पर निराशा में अपनी आयु के बच्चों जैसा व्यवहार करती है। यह क्या है?
      options: [अतुल्यकालिक विकास, विकासात्मक प्रतिगमन, संवेगात्मक स्थिरण, समग्र विकासात्मक विलंब]
      solution: प्रतिभाशाली बच्चों में बुद्धि प्रायः संवेगात्मक और शारीरिक विकास से आगे रहती है। हर क्षेत्र में समान परिपक्वता की अपेक्षा उचित नहीं।
  - id: inclusive-education-059
    topicId: gifted-and-creative-learners
    level: hard
    en:
      stem: Which creativity technique of William Gordon uses analogies to ‘make the familiar strange’?
      options: [Synectics, Mnemonics, Attribute listing, Mind mapping]
      solution: Synectics joins apparently unrelated things, for example by asking how a school is like a beehive.
    hi:
      stem: विलियम गॉर्डन की कौन-सी तकनीक सादृश्यों से ‘परिचित को अपरिचित’ बनाती है?
      options: [सिनेक्टिक्स, स्मृति-सहायक विधि, गुण-सूचीकरण, माइंड मैपिंग]
      solution: सिनेक्टिक्स असंबद्ध लगने वाली चीज़ों को जोड़ती है, जैसे यह पूछना कि विद्यालय मधुमक्खी के छत्ते जैसा कैसे है।
  - id: inclusive-education-060
    topicId: gifted-and-creative-learners
    level: hard
    en:
      stem: Several very able children all get full marks in a class test, hiding the differences among them. This is a
      options: [ceiling effect, floor effect, halo effect, recency effect]
      solution: The test has too few hard items to show their real level. A test meant for a higher class gives a better picture.
    hi:
      stem: कई अति योग्य बच्चों को कक्षा-परीक्षा में पूरे अंक मिलते हैं और उनके बीच का अंतर छिप जाता है। यह क्या है?
      options: [सीलिंग प्रभाव, फ़्लोर प्रभाव, हेलो प्रभाव, अभिनवता प्रभाव]
      solution: परीक्षण में उनका वास्तविक स्तर दिखाने लायक कठिन प्रश्न नहीं हैं। ऊँची कक्षा का परीक्षण बेहतर जानकारी देगा।
  - id: inclusive-education-061
    topicId: inclusion-and-equity
    level: advanced
    en:
      stem: |-
        Match the practices with the principles of Universal Design for Learning.
        1. Offering a lesson as text and audio
        2. Accepting spoken or drawn answers
        3. Letting pupils choose topics of interest
        a. Action and expression
        b. Representation
        c. Engagement
      options: ["1-b, 2-a, 3-c", "1-b, 2-c, 3-a", "1-c, 2-a, 3-b", "1-c, 2-b, 3-a"]
      solution: Representation concerns how content is presented, expression how learning is shown, and engagement why pupils take part.
    hi:
      stem: |-
        व्यवहारों को अधिगम के सार्वभौमिक अभिकल्प (UDL) के सिद्धांतों से सुमेलित कीजिए।
        1. पाठ लिखित और श्रव्य रूप में देना
        2. बोलकर या चित्र से दिए उत्तर स्वीकारना
        3. रुचि का विषय चुनने देना
        a. क्रिया एवं अभिव्यक्ति
        b. प्रस्तुतीकरण
        c. संलग्नता
      options: ["1-b, 2-a, 3-c", "1-b, 2-c, 3-a", "1-c, 2-a, 3-b", "1-c, 2-b, 3-a"]
      solution: प्रस्तुतीकरण विषयवस्तु देने के ढंग से, अभिव्यक्ति सीखा हुआ दिखाने से और संलग्नता भाग लेने की प्रेरणा से जुड़ी है।
  - id: inclusive-education-062
    topicId: inclusion-and-equity
    level: advanced
    en:
      stem: |-
        Arrange these in chronological order.
        1. Samagra Shiksha
        2. Integrated Education for Disabled Children scheme
        3. Sarva Shiksha Abhiyan
        4. UN Convention on the Rights of Persons with Disabilities
      options: ["2, 3, 4, 1", "3, 2, 4, 1", "2, 4, 3, 1", "3, 2, 1, 4"]
      solution: The integrated education scheme began in 1974 and Sarva Shiksha Abhiyan in 2001. The Convention was adopted in 2006, and Samagra Shiksha began in 2018.
    hi:
      stem: |-
        इन्हें कालक्रम में रखिए।
        1. समग्र शिक्षा
        2. निःशक्त बच्चों के लिए समेकित शिक्षा योजना
        3. सर्व शिक्षा अभियान
        4. दिव्यांगजन अधिकारों पर संयुक्त राष्ट्र अभिसमय
      options: ["2, 3, 4, 1", "3, 2, 4, 1", "2, 4, 3, 1", "3, 2, 1, 4"]
      solution: समेकित शिक्षा योजना 1974 में और सर्व शिक्षा अभियान 2001 में शुरू हुआ। अभिसमय 2006 में स्वीकार हुआ और समग्र शिक्षा 2018 में आई।
  - id: inclusive-education-063
    topicId: inclusion-and-equity
    level: advanced
    en:
      stem: |-
        Which of these does the RTE Act prohibit?
        1. A screening test for admission
        2. Denying admission for lack of age proof
        3. Mental harassment of a child
      options: ["1, 2 and 3", 1 and 2 only, 1 and 3 only, 2 and 3 only]
      solution: Sections 13, 14 and 17 respectively forbid these. Each protects children who are most easily kept out or pushed out of school.
    hi:
      stem: |-
        शिक्षा का अधिकार अधिनियम इनमें से किन पर रोक लगाता है?
        1. प्रवेश के लिए बच्चों की छँटनी परीक्षा (स्क्रीनिंग)
        2. आयु का प्रमाण न होने पर प्रवेश से इनकार
        3. बच्चे का मानसिक उत्पीड़न
      options: ["1, 2 और 3", केवल 1 और 2, केवल 1 और 3, केवल 2 और 3]
      solution: क्रमशः धारा 13, 14 और 17 इन पर रोक लगाती हैं। ये उन बच्चों की रक्षा करती हैं जो सबसे आसानी से विद्यालय से बाहर रह जाते हैं।
  - id: inclusive-education-064
    topicId: inclusion-and-equity
    level: advanced
    en:
      stem: |-
        Assertion (A): Labelling a child ‘weak’ can lower the child's later achievement.
        Reason (R): Teachers' expectations affect the attention and opportunities that they give.
      options: [Both are true; R explains A, Both are true; R does not explain A, A is true; R is false, A is false; R is true]
      solution: A label lowers expectations, and reduced opportunities then make it come true. This is a self-fulfilling prophecy.
    hi:
      stem: |-
        अभिकथन (A): बच्चे पर ‘कमज़ोर’ का ठप्पा लगाने से उसकी आगे की उपलब्धि घट सकती है।
        कारण (R): शिक्षक की अपेक्षाएँ उसके दिए ध्यान और अवसरों को प्रभावित करती हैं।
      options: [दोनों सही; R से A की व्याख्या होती है, दोनों सही; R से A की व्याख्या नहीं होती, A सही है; R गलत है, A गलत है; R सही है]
      solution: ठप्पे से अपेक्षाएँ घटती हैं और कम अवसर उसे सच बना देते हैं। इसे स्वतःसाधक भविष्योक्ति कहते हैं।
  - id: inclusive-education-065
    topicId: inclusion-and-equity
    level: advanced
    en:
      stem: |-
        Which are proposed in the National Education Policy 2020?
        1. A Gender-Inclusion Fund
        2. Closure of all special schools
        3. Special Education Zones for disadvantaged regions
      options: [1 and 3 only, 1 and 2 only, 2 and 3 only, 3 only]
      solution: The fund and the zones target disadvantaged groups. The policy keeps the choice of regular or special schooling for children with benchmark disabilities.
    hi:
      stem: |-
        राष्ट्रीय शिक्षा नीति 2020 में किनका प्रस्ताव है?
        1. जेंडर समावेशन निधि
        2. सभी विशेष विद्यालय बंद करना
        3. वंचित इलाकों के लिए विशेष शिक्षा क्षेत्र
      options: [केवल 1 और 3, केवल 1 और 2, केवल 2 और 3, केवल 3]
      solution: निधि और क्षेत्र वंचित समूहों के लिए हैं। नीति संदर्भित दिव्यांगता वाले बच्चों को नियमित या विशेष विद्यालय चुनने का विकल्प देती है।
  - id: inclusive-education-066
    topicId: inclusion-and-equity
    level: advanced
    en:
      stem: |-
        Match the Articles of the Constitution with their subjects.
        1. Article 30
        2. Article 45
        3. Article 46
        a. Educational interests of weaker sections
        b. Minorities' educational institutions
        c. Early childhood care and education
      options: ["1-b, 2-c, 3-a", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c", "1-c, 2-a, 3-b"]
      solution: Article 30 is a fundamental right of minorities. Articles 45 and 46 are directive principles for young children and weaker sections respectively.
    hi:
      stem: |-
        संविधान के अनुच्छेदों को उनके विषय से सुमेलित कीजिए।
        1. अनुच्छेद 30
        2. अनुच्छेद 45
        3. अनुच्छेद 46
        a. दुर्बल वर्गों के शैक्षिक हित
        b. अल्पसंख्यकों की शिक्षण संस्थाएँ
        c. प्रारंभिक बाल्यावस्था देखभाल और शिक्षा
      options: ["1-b, 2-c, 3-a", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c", "1-c, 2-a, 3-b"]
      solution: अनुच्छेद 30 अल्पसंख्यकों का मूल अधिकार है। अनुच्छेद 45 और 46 क्रमशः छोटे बच्चों और दुर्बल वर्गों से जुड़े निदेशक तत्व हैं।
  - id: inclusive-education-067
    topicId: inclusion-and-equity
    level: advanced
    en:
      stem: |-
        Assertion (A): Inclusive education is concerned only with children who have disabilities.
        Reason (R): Caste, poverty, language and gender can also cause exclusion from learning.
      options: [A is false; R is true, A is true; R is false, Both are true; R explains A, Both are true; R does not explain A]
      solution: Inclusion addresses every barrier to presence, participation and achievement. Disability is one such ground among several.
    hi:
      stem: |-
        अभिकथन (A): समावेशी शिक्षा का संबंध केवल दिव्यांग बच्चों से है।
        कारण (R): जाति, गरीबी, भाषा और जेंडर भी बच्चों को सीखने से वंचित कर सकते हैं।
      options: [A गलत है; R सही है, A सही है; R गलत है, दोनों सही; R से A की व्याख्या होती है, दोनों सही; R से A की व्याख्या नहीं होती]
      solution: समावेशन उपस्थिति, भागीदारी और उपलब्धि की हर बाधा को दूर करता है। दिव्यांगता ऐसे कई आधारों में से एक है।
  - id: inclusive-education-068
    topicId: learners-with-disabilities
    level: advanced
    en:
      stem: |-
        Which statements about specific learning disabilities are correct?
        1. They are caused by poor teaching.
        2. They can occur with above-average intelligence.
        3. They often continue into adulthood.
      options: [2 and 3 only, 1 and 2 only, 1 and 3 only, 2 only]
      solution: They are neurodevelopmental and usually lifelong, though good teaching reduces their impact. Difficulty due only to poor teaching is not such a disability.
    hi:
      stem: |-
        विशिष्ट अधिगम अक्षमताओं के बारे में कौन-से कथन सही हैं?
        1. ये खराब शिक्षण से उत्पन्न होती हैं।
        2. ये औसत से अधिक बुद्धि वालों में भी हो सकती हैं।
        3. ये प्रायः वयस्क होने पर भी बनी रहती हैं।
      options: [केवल 2 और 3, केवल 1 और 2, केवल 1 और 3, केवल 2]
      solution: ये तंत्रिका-विकास से जुड़ी और प्रायः आजीवन होती हैं, पर अच्छा शिक्षण इनका असर घटाता है। केवल खराब शिक्षण से हुई कठिनाई अक्षमता नहीं है।
  - id: inclusive-education-069
    topicId: learners-with-disabilities
    level: advanced
    en:
      stem: |-
        Match the aids with the needs that they serve.
        1. Screen reader
        2. FM system
        3. Adapted pencil grip
        a. Hearing loss
        b. Fine motor difficulty
        c. Blindness
      options: ["1-c, 2-a, 3-b", "1-b, 2-a, 3-c", "1-b, 2-c, 3-a", "1-a, 2-b, 3-c"]
      solution: A screen reader speaks on-screen text, an FM system sends the teacher's voice to a hearing aid, and a grip steadies the pencil.
    hi:
      stem: |-
        सहायक साधनों को आवश्यकताओं से सुमेलित कीजिए।
        1. स्क्रीन रीडर
        2. एफ़एम प्रणाली
        3. अनुकूलित पेंसिल ग्रिप
        a. श्रवण ह्रास
        b. सूक्ष्म गत्यात्मक कठिनाई
        c. दृष्टिहीनता
      options: ["1-c, 2-a, 3-b", "1-b, 2-a, 3-c", "1-b, 2-c, 3-a", "1-a, 2-b, 3-c"]
      solution: स्क्रीन रीडर लिखा हुआ बोलकर सुनाता है, एफ़एम प्रणाली शिक्षक की आवाज़ श्रवण यंत्र तक पहुँचाती है और ग्रिप पकड़ को स्थिर करती है।
  - id: inclusive-education-070
    topicId: learners-with-disabilities
    level: advanced
    en:
      stem: |-
        Assertion (A): Many children with cerebral palsy can follow the regular curriculum.
        Reason (R): Cerebral palsy is a progressive disease of the muscles.
      options: [A is true; R is false, A is false; R is true, Both are true; R explains A, Both are true; R does not explain A]
      solution: Cerebral palsy comes from non-progressive damage to the developing brain. It affects movement and need not affect intelligence.
    hi:
      stem: |-
        अभिकथन (A): प्रमस्तिष्क घात वाले अनेक बच्चे नियमित पाठ्यचर्या पढ़ सकते हैं।
        कारण (R): प्रमस्तिष्क घात पेशियों का लगातार बढ़ने वाला रोग है।
      options: [A सही है; R गलत है, A गलत है; R सही है, दोनों सही; R से A की व्याख्या होती है, दोनों सही; R से A की व्याख्या नहीं होती]
      solution: यह विकसित होते मस्तिष्क की ऐसी क्षति से होता है जो आगे नहीं बढ़ती। इससे गति प्रभावित होती है, बुद्धि पर असर ज़रूरी नहीं।
  - id: inclusive-education-071
    topicId: learners-with-disabilities
    level: advanced
    en:
      stem: |-
        An autistic child is distressed by sudden changes and noise. Which measures are suitable?
        1. A picture timetable
        2. Advance notice of transitions
        3. Insistence on eye contact during instructions
      options: [1 and 2 only, 2 and 3 only, 1 and 3 only, "1, 2 and 3"]
      solution: Visual schedules and advance notice make the day predictable. Forced eye contact can add stress and make listening harder.
    hi:
      stem: |-
        स्वलीनता वाला बच्चा अचानक बदलाव और शोर से परेशान होता है। कौन-से उपाय उपयुक्त हैं?
        1. चित्रों वाली समय-सारणी
        2. गतिविधि बदलने की पूर्व सूचना
        3. निर्देश देते समय आँख मिलाने का आग्रह
      options: [केवल 1 और 2, केवल 2 और 3, केवल 1 और 3, "1, 2 और 3"]
      solution: चित्र-सारणी और पूर्व सूचना से बच्चा दिनचर्या का अनुमान लगा पाता है। आँख मिलाने का दबाव तनाव बढ़ाकर सुनना कठिन कर सकता है।
  - id: inclusive-education-072
    topicId: learners-with-disabilities
    level: advanced
    en:
      stem: |-
        Arrange the steps of supporting a child with a suspected disability.
        1. Writing individual goals
        2. Classroom screening
        3. Reviewing progress towards the goals
        4. Detailed professional assessment
      options: ["2, 4, 1, 3", "4, 2, 1, 3", "2, 1, 4, 3", "1, 2, 4, 3"]
      solution: Screening only flags a concern. A full assessment establishes the needs on which goals are based and later reviewed.
    hi:
      stem: |-
        संभावित दिव्यांगता वाले बच्चे की सहायता के चरणों को क्रम में रखिए।
        1. वैयक्तिक लक्ष्य लिखना
        2. कक्षा में आरंभिक जाँच
        3. लक्ष्यों की दिशा में प्रगति की समीक्षा
        4. विशेषज्ञ द्वारा विस्तृत आकलन
      options: ["2, 4, 1, 3", "4, 2, 1, 3", "2, 1, 4, 3", "1, 2, 4, 3"]
      solution: आरंभिक जाँच केवल संकेत देती है। विस्तृत आकलन से आवश्यकताएँ पता चलती हैं, जिनसे लक्ष्य बनते हैं और फिर समीक्षा होती है।
  - id: inclusive-education-073
    topicId: learners-with-disabilities
    level: advanced
    en:
      stem: |-
        Which statements about Indian Sign Language are correct?
        1. It has a grammar of its own.
        2. It is a word-for-word coding of Hindi.
        3. It uses facial expression to carry meaning.
      options: [1 and 3 only, 1 and 2 only, 2 and 3 only, 3 only]
      solution: It is a full natural language in which hands, face and space carry grammar. It is not derived from any spoken language.
    hi:
      stem: |-
        भारतीय सांकेतिक भाषा के बारे में कौन-से कथन सही हैं?
        1. इसका अपना व्याकरण है।
        2. यह हिंदी का शब्दशः संकेत-रूप है।
        3. इसमें चेहरे के भाव अर्थ व्यक्त करते हैं।
      options: [केवल 1 और 3, केवल 1 और 2, केवल 2 और 3, केवल 3]
      solution: यह पूर्ण स्वाभाविक भाषा है, जिसमें हाथ, चेहरा और स्थान व्याकरण व्यक्त करते हैं। यह किसी बोली जाने वाली भाषा से नहीं निकली।
  - id: inclusive-education-074
    topicId: learners-with-disabilities
    level: advanced
    en:
      stem: |-
        Which are specified disabilities under the Rights of Persons with Disabilities Act?
        1. Thalassaemia
        2. Dwarfism
        3. Speech and language disability
      options: ["1, 2 and 3", 1 and 2 only, 1 and 3 only, 2 and 3 only]
      solution: The Act widened the list from 7 to 21 conditions. Blood disorders, dwarfism and speech and language disability were among the additions.
    hi:
      stem: |-
        दिव्यांगजन अधिकार अधिनियम में कौन-सी विनिर्दिष्ट दिव्यांगताएँ हैं?
        1. थैलेसीमिया
        2. बौनापन
        3. वाक् एवं भाषा दिव्यांगता
      options: ["1, 2 और 3", केवल 1 और 2, केवल 1 और 3, केवल 2 और 3]
      solution: अधिनियम ने सूची को 7 से बढ़ाकर 21 किया। रक्त विकार, बौनापन और वाक् एवं भाषा दिव्यांगता नई जोड़ी गई स्थितियों में हैं।
  - id: inclusive-education-075
    topicId: gifted-and-creative-learners
    level: advanced
    en:
      stem: |-
        Arrange Wallas's stages of creative thinking in order.
        1. Illumination
        2. Preparation
        3. Verification
        4. Incubation
      options: ["2, 4, 1, 3", "2, 1, 4, 3", "4, 2, 3, 1", "2, 1, 3, 4"]
      solution: A person studies the problem, sets it aside, gets a sudden idea and then tests that idea.
    hi:
      stem: |-
        वालस के सृजनात्मक चिंतन के चरणों को क्रम में रखिए।
        1. प्रदीप्ति
        2. तैयारी
        3. सत्यापन
        4. उद्भवन
      options: ["2, 4, 1, 3", "2, 1, 4, 3", "4, 2, 3, 1", "2, 1, 3, 4"]
      solution: व्यक्ति समस्या का अध्ययन करता है, उसे कुछ समय छोड़ देता है, फिर अचानक विचार सूझता है और अंत में वह उसे जाँचता है।
  - id: inclusive-education-076
    topicId: gifted-and-creative-learners
    level: advanced
    en:
      stem: Asked for uses of a bottle, Ali names eight liquids to store in it. Bina names four uses, as a vase, a rolling pin, a whistle and a float. Who scores higher on what?
      options: [Ali on fluency; Bina on flexibility, Ali on flexibility; Bina on fluency, Ali on both fluency and flexibility, Bina on both fluency and flexibility]
      solution: Fluency counts ideas, so Ali leads there. Flexibility counts categories, and all of Ali's ideas fall into one.
    hi:
      stem: बोतल के उपयोग पूछने पर अली उसमें रखे जाने वाले आठ द्रव गिनाता है। बीना चार उपयोग बताती है—फूलदान, बेलन, सीटी और तैरने का सहारा। कौन किसमें आगे है?
      options: [अली प्रवाह में; बीना लचीलेपन में, अली लचीलेपन में; बीना प्रवाह में, अली प्रवाह और लचीलेपन दोनों में, बीना प्रवाह और लचीलेपन दोनों में]
      solution: प्रवाह में विचारों की संख्या गिनी जाती है, जिसमें अली आगे है। लचीलेपन में श्रेणियाँ गिनी जाती हैं और अली के सब विचार एक ही श्रेणी के हैं।
  - id: inclusive-education-077
    topicId: gifted-and-creative-learners
    level: advanced
    en:
      stem: |-
        Assertion (A): A high IQ does not guarantee high creativity.
        Reason (R): Conventional intelligence tests mostly reward finding one correct answer.
      options: [Both are true; R explains A, Both are true; R does not explain A, A is true; R is false, A is false; R is true]
      solution: Such tests barely sample the ability to generate new ideas. Hence children with the same IQ can differ widely in creativity.
    hi:
      stem: |-
        अभिकथन (A): ऊँची बुद्धिलब्धि ऊँची सृजनात्मकता की गारंटी नहीं है।
        कारण (R): पारंपरिक बुद्धि परीक्षण मुख्यतः एक सही उत्तर खोजने की क्षमता मापते हैं।
      options: [दोनों सही; R से A की व्याख्या होती है, दोनों सही; R से A की व्याख्या नहीं होती, A सही है; R गलत है, A गलत है; R सही है]
      solution: ये परीक्षण नए विचार उत्पन्न करने की क्षमता को लगभग नहीं मापते। इसलिए समान बुद्धिलब्धि वाले बच्चों की सृजनात्मकता बहुत भिन्न हो सकती है।
  - id: inclusive-education-078
    topicId: gifted-and-creative-learners
    level: advanced
    en:
      stem: |-
        Which statements about gifted children are correct?
        1. They excel in every school subject.
        2. They reach their potential without support.
        3. They are found in all social groups.
      options: [3 only, 1 and 3 only, 2 and 3 only, 1 only]
      solution: Giftedness occurs in every community but is often specific to a field. Without challenge and guidance it may stay undeveloped.
    hi:
      stem: |-
        प्रतिभाशाली बच्चों के बारे में कौन-से कथन सही हैं?
        1. वे हर विषय में उत्कृष्ट होते हैं।
        2. वे बिना सहायता के अपनी पूरी क्षमता पा लेते हैं।
        3. वे सभी सामाजिक वर्गों में मिलते हैं।
      options: [केवल 3, केवल 1 और 3, केवल 2 और 3, केवल 1]
      solution: प्रतिभा हर समुदाय में होती है, पर प्रायः किसी क्षेत्र विशेष में। चुनौती और मार्गदर्शन के बिना वह अविकसित रह सकती है।
  - id: inclusive-education-079
    topicId: gifted-and-creative-learners
    level: advanced
    en:
      stem: |-
        Match the researchers with their work.
        1. Terman
        2. Mednick
        3. Baqer Mehdi
        a. Indian tests of creative thinking
        b. Remote Associates Test
        c. Long-term study of gifted children
      options: ["1-c, 2-b, 3-a", "1-a, 2-b, 3-c", "1-b, 2-c, 3-a", "1-b, 2-a, 3-c"]
      solution: Terman followed high-IQ children for decades. Mednick saw creativity as linking distant ideas, and Mehdi built verbal and non-verbal tests in India.
    hi:
      stem: |-
        शोधकर्ताओं को उनके कार्य से सुमेलित कीजिए।
        1. टर्मन
        2. मेडनिक
        3. बाकर मेहदी
        a. सृजनात्मक चिंतन के भारतीय परीक्षण
        b. दूरस्थ साहचर्य परीक्षण
        c. प्रतिभाशाली बच्चों का दीर्घकालीन अध्ययन
      options: ["1-c, 2-b, 3-a", "1-a, 2-b, 3-c", "1-b, 2-c, 3-a", "1-b, 2-a, 3-c"]
      solution: टर्मन ने उच्च बुद्धिलब्धि वाले बच्चों का दशकों अध्ययन किया। मेडनिक ने दूर के विचार जोड़ने को सृजन माना और मेहदी ने भारत में शाब्दिक व अशाब्दिक परीक्षण बनाए।
  - id: inclusive-education-080
    topicId: gifted-and-creative-learners
    level: advanced
    en:
      stem: |-
        According to research on creativity, which conditions tend to reduce it?
        1. Being closely watched while working
        2. Having a choice of materials
        3. Expecting critical evaluation
      options: [1 and 3 only, 1 and 2 only, 2 and 3 only, 3 only]
      solution: Amabile found that surveillance and expected judgement weaken interest in the task itself. Choice strengthens that interest.
    hi:
      stem: |-
        शोध के अनुसार कौन-सी स्थितियाँ सृजनात्मकता को प्रायः घटाती हैं?
        1. काम करते समय कड़ी निगरानी
        2. सामग्री चुनने की छूट
        3. आलोचनात्मक मूल्यांकन की आशंका
      options: [केवल 1 और 3, केवल 1 और 2, केवल 2 और 3, केवल 3]
      solution: अमाबिले ने पाया कि निगरानी और आँके जाने की आशंका से काम में रुचि घटती है। चुनाव की छूट उस रुचि को बढ़ाती है।
