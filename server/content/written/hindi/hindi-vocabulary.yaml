id: hindi-vocabulary
subjectId: hindi
title:
  en: Hindi vocabulary
  hi: शब्द-भंडार
topics:
  - id: paryayvachi
    title:
      en: Hindi synonyms
      hi: पर्यायवाची शब्द
  - id: vilom
    title:
      en: Hindi antonyms
      hi: विलोम शब्द
  - id: vakyansh-ke-liye-ek-shabd
    title:
      en: One word for a phrase
      hi: वाक्यांश के लिए एक शब्द
questions:
  - id: hindi-vocabulary-001
    topicId: paryayvachi
    level: easy
    hi:
      stem: ‘आकाश’ का पर्यायवाची शब्द कौन-सा है?
      options:
        - गगन
        - पवन
        - सदन
        - कानन
      solution: गगन, नभ और व्योम आकाश के पर्याय हैं। पवन हवा को और सदन घर को कहते हैं।
  - id: hindi-vocabulary-002
    topicId: paryayvachi
    level: easy
    hi:
      stem: ‘पानी’ का पर्यायवाची शब्द कौन-सा है?
      options:
        - नीर
        - तीर
        - चीर
        - समीर
      solution: नीर, जल और सलिल पानी के पर्याय हैं। चीर वस्त्र को और समीर हवा को कहते हैं।
  - id: hindi-vocabulary-003
    topicId: paryayvachi
    level: easy
    hi:
      stem: ‘आँख’ का पर्यायवाची शब्द कौन-सा है?
      options:
        - लोचन
        - आनन
        - मस्तक
        - अधर
      solution: लोचन, नयन और नेत्र आँख के पर्याय हैं। आनन मुख को और अधर होंठ को कहते हैं।
  - id: hindi-vocabulary-004
    topicId: paryayvachi
    level: easy
    hi:
      stem: ‘फूल’ का पर्यायवाची शब्द कौन-सा है?
      options:
        - सुमन
        - पल्लव
        - उपवन
        - सुजन
      solution: सुमन, कुसुम और प्रसून फूल के पर्याय हैं। पल्लव नया पत्ता है और उपवन बगीचा।
  - id: hindi-vocabulary-005
    topicId: paryayvachi
    level: easy
    hi:
      stem: ‘राजा’ का पर्यायवाची शब्द कौन-सा है?
      options:
        - नरेश
        - दिनेश
        - गणेश
        - राकेश
      solution: नरेश का अर्थ है नरों का स्वामी अर्थात् राजा। दिनेश सूर्य को और राकेश चंद्रमा को कहते हैं।
  - id: hindi-vocabulary-006
    topicId: paryayvachi
    level: easy
    hi:
      stem: ‘नदी’ का पर्यायवाची शब्द कौन-सा है?
      options:
        - सरिता
        - सविता
        - वनिता
        - लतिका
      solution: सरिता, तटिनी और तरंगिणी नदी के पर्याय हैं। सविता सूर्य को और वनिता स्त्री को कहते हैं।
  - id: hindi-vocabulary-007
    topicId: paryayvachi
    level: easy
    hi:
      stem: ‘पेड़’ का पर्यायवाची शब्द कौन-सा है?
      options:
        - तरु
        - मरु
        - गिरि
        - तट
      solution: तरु, वृक्ष और विटप पेड़ के पर्याय हैं। मरु रेगिस्तान है और गिरि पहाड़।
  - id: hindi-vocabulary-008
    topicId: vilom
    level: easy
    hi:
      stem: ‘आय’ का विलोम शब्द क्या है?
      options:
        - व्यय
        - लाभ
        - बचत
        - संचय
      solution: आय आमदनी है और व्यय खर्च। लाभ का विलोम हानि होता है।
  - id: hindi-vocabulary-009
    topicId: vilom
    level: easy
    hi:
      stem: ‘उदय’ का विलोम शब्द क्या है?
      options:
        - अस्त
        - प्रभात
        - उन्नति
        - आरंभ
      solution: उदय का अर्थ निकलना और अस्त का अर्थ डूबना है, जैसे सूर्योदय और सूर्यास्त में।
  - id: hindi-vocabulary-010
    topicId: vilom
    level: easy
    hi:
      stem: ‘कठोर’ का विलोम शब्द क्या है?
      options:
        - कोमल
        - कठिन
        - निर्मल
        - चंचल
      solution: कठोर का अर्थ कड़ा और कोमल का अर्थ नरम है। कठिन का विलोम सरल होता है।
  - id: hindi-vocabulary-011
    topicId: vilom
    level: easy
    hi:
      stem: ‘प्रशंसा’ का विलोम शब्द क्या है?
      options:
        - निंदा
        - बड़ाई
        - आशंका
        - चिंता
      solution: प्रशंसा में गुण बताए जाते हैं और निंदा में दोष। बड़ाई प्रशंसा का पर्याय है।
  - id: hindi-vocabulary-012
    topicId: vilom
    level: easy
    hi:
      stem: ‘आयात’ का विलोम शब्द क्या है?
      options:
        - निर्यात
        - यातायात
        - व्यापार
        - आघात
      solution: विदेश से माल मँगाना आयात है और विदेश भेजना निर्यात।
  - id: hindi-vocabulary-013
    topicId: vilom
    level: easy
    hi:
      stem: ‘सजीव’ का विलोम शब्द क्या है?
      options:
        - निर्जीव
        - आजीवन
        - चिरंजीव
        - जीवित
      solution: ‘स’ सहित का और ‘निर्’ रहित का अर्थ देता है। इसी तरह सबल का विलोम निर्बल है।
  - id: hindi-vocabulary-014
    topicId: vilom
    level: easy
    hi:
      stem: ‘वरदान’ का विलोम शब्द क्या है?
      options:
        - अभिशाप
        - आशीर्वाद
        - योगदान
        - पश्चात्ताप
      solution: वरदान भला करने वाला वचन है और अभिशाप अनिष्ट करने वाला। आशीर्वाद वरदान के निकट का शब्द है।
  - id: hindi-vocabulary-015
    topicId: vakyansh-ke-liye-ek-shabd
    level: easy
    hi:
      stem: ‘जो कभी न मरे’ के लिए एक शब्द क्या है?
      options:
        - अमर
        - अजर
        - अचल
        - अटल
      solution: जिसकी मृत्यु न हो, वह अमर है। जो कभी बूढ़ा न हो, उसे अजर कहते हैं।
  - id: hindi-vocabulary-016
    topicId: vakyansh-ke-liye-ek-shabd
    level: easy
    hi:
      stem: ‘ईश्वर में विश्वास रखने वाला’ के लिए एक शब्द क्या है?
      options:
        - आस्तिक
        - नास्तिक
        - सात्त्विक
        - दार्शनिक
      solution: ईश्वर का अस्तित्व मानने वाला आस्तिक और न मानने वाला नास्तिक कहलाता है।
  - id: hindi-vocabulary-017
    topicId: vakyansh-ke-liye-ek-shabd
    level: easy
    hi:
      stem: ‘सप्ताह में एक बार होने वाला’ के लिए एक शब्द क्या है?
      options:
        - साप्ताहिक
        - पाक्षिक
        - त्रैमासिक
        - दैनिक
      solution: सप्ताह में ‘इक’ जुड़कर साप्ताहिक बना है। पंद्रह दिन में एक बार होने वाला पाक्षिक है।
  - id: hindi-vocabulary-018
    topicId: vakyansh-ke-liye-ek-shabd
    level: easy
    hi:
      stem: ‘साथ पढ़ने वाला’ के लिए एक शब्द क्या है?
      options:
        - सहपाठी
        - सहकर्मी
        - सहयात्री
        - सहोदर
      solution: ‘सह’ का अर्थ साथ और ‘पाठी’ का अर्थ पढ़ने वाला है। साथ काम करने वाला सहकर्मी कहलाता है।
  - id: hindi-vocabulary-019
    topicId: vakyansh-ke-liye-ek-shabd
    level: easy
    hi:
      stem: ‘जिसका कोई आकार न हो’ के लिए एक शब्द क्या है?
      options:
        - निराकार
        - निराधार
        - निराहार
        - निर्विकार
      solution: निर् + आकार = निराकार। जिसका आधार न हो, वह निराधार है।
  - id: hindi-vocabulary-020
    topicId: vakyansh-ke-liye-ek-shabd
    level: easy
    hi:
      stem: ‘जल में रहने वाला जीव’ के लिए एक शब्द क्या है?
      options:
        - जलचर
        - थलचर
        - नभचर
        - निशाचर
      solution: ‘चर’ का अर्थ विचरने वाला है। भूमि पर रहने वाले थलचर और आकाश में उड़ने वाले नभचर हैं।
  - id: hindi-vocabulary-021
    topicId: paryayvachi
    level: medium
    hi:
      stem: ‘कमल’ का पर्यायवाची शब्द कौन-सा है?
      options:
        - राजीव
        - पाटल
        - मंदार
        - किसलय
      solution: राजीव, अरविंद और पंकज कमल के पर्याय हैं। पाटल गुलाब के लिए और किसलय कोंपल के लिए आता है।
  - id: hindi-vocabulary-022
    topicId: paryayvachi
    level: medium
    hi:
      stem: ‘घोड़ा’ का पर्यायवाची शब्द कौन-सा है?
      options:
        - तुरंग
        - कुरंग
        - मतंग
        - विहंग
      solution: तुरंग, अश्व और हय घोड़े के पर्याय हैं। कुरंग हिरन, मतंग हाथी और विहंग पक्षी है।
  - id: hindi-vocabulary-023
    topicId: paryayvachi
    level: medium
    hi:
      stem: कौन-सा शब्द ‘पृथ्वी’ का पर्यायवाची नहीं है?
      options:
        - यामिनी
        - मेदिनी
        - वसुंधरा
        - अवनि
      solution: यामिनी का अर्थ रात है। मेदिनी, वसुंधरा और अवनि पृथ्वी के नाम हैं।
  - id: hindi-vocabulary-024
    topicId: paryayvachi
    level: medium
    hi:
      stem: ‘अमृत’ का पर्यायवाची शब्द कौन-सा है?
      options:
        - पीयूष
        - प्रत्यूष
        - गरल
        - मयूख
      solution: पीयूष, सुधा और अमिय अमृत के पर्याय हैं। गरल विष है और प्रत्यूष भोर।
  - id: hindi-vocabulary-025
    topicId: paryayvachi
    level: medium
    hi:
      stem: ‘बिजली’ का पर्यायवाची शब्द कौन-सा है?
      options:
        - दामिनी
        - भामिनी
        - कामिनी
        - मानिनी
      solution: दामिनी, चपला और तड़ित बिजली के पर्याय हैं। शेष तीनों शब्द स्त्री के लिए आते हैं।
  - id: hindi-vocabulary-026
    topicId: paryayvachi
    level: medium
    hi:
      stem: ‘तलवार’ का पर्यायवाची शब्द कौन-सा है?
      options:
        - असि
        - मसि
        - शर
        - चाप
      solution: असि, खड्ग और करवाल तलवार के पर्याय हैं। मसि स्याही, शर बाण और चाप धनुष है।
  - id: hindi-vocabulary-027
    topicId: paryayvachi
    level: medium
    hi:
      stem: कौन-सा शब्द ‘गंगा’ का पर्यायवाची नहीं है?
      options:
        - कालिंदी
        - भागीरथी
        - जाह्नवी
        - त्रिपथगा
      solution: कालिंदी यमुना का नाम है। भागीरथी, जाह्नवी और त्रिपथगा गंगा के नाम हैं।
  - id: hindi-vocabulary-028
    topicId: vilom
    level: medium
    hi:
      stem: ‘अनुराग’ का विलोम शब्द क्या है?
      options:
        - विराग
        - पराग
        - अनुताप
        - आसक्ति
      solution: अनुराग प्रेम या लगाव है और विराग उसका अभाव। आसक्ति अनुराग के निकट का शब्द है।
  - id: hindi-vocabulary-029
    topicId: vilom
    level: medium
    hi:
      stem: ‘उत्कर्ष’ का विलोम शब्द क्या है?
      options:
        - अपकर्ष
        - निष्कर्ष
        - आकर्ष
        - संघर्ष
      solution: उत्कर्ष उन्नति है और अपकर्ष अवनति। ‘उत्’ ऊपर का और ‘अप’ नीचे या हीन का बोध कराता है।
  - id: hindi-vocabulary-030
    topicId: vilom
    level: medium
    hi:
      stem: ‘स्थूल’ का विलोम शब्द क्या है?
      options:
        - सूक्ष्म
        - विशाल
        - स्थिर
        - अस्थायी
      solution: स्थूल का अर्थ मोटा या बड़े आकार का है और सूक्ष्म का अर्थ बहुत बारीक।
  - id: hindi-vocabulary-031
    topicId: vilom
    level: medium
    hi:
      stem: ‘कृतज्ञ’ का विलोम शब्द क्या है?
      options:
        - कृतघ्न
        - कृतार्थ
        - अल्पज्ञ
        - कृतकृत्य
      solution: उपकार मानने वाला कृतज्ञ और उसे न मानने वाला कृतघ्न है। कृतार्थ वह है जिसका उद्देश्य पूरा हो गया हो।
  - id: hindi-vocabulary-032
    topicId: vilom
    level: medium
    hi:
      stem: ‘संक्षेप’ का विलोम शब्द क्या है?
      options:
        - विस्तार
        - सारांश
        - आक्षेप
        - विस्तृत
      solution: संक्षेप संज्ञा है, अतः विलोम भी संज्ञा ‘विस्तार’ होगा। विशेषण ‘विस्तृत’ तो ‘संक्षिप्त’ का विलोम है।
  - id: hindi-vocabulary-033
    topicId: vilom
    level: medium
    hi:
      stem: ‘प्राचीन’ का विलोम शब्द क्या है?
      options:
        - अर्वाचीन
        - समीचीन
        - पुरातन
        - सनातन
      solution: अर्वाचीन का अर्थ आधुनिक या नया है। समीचीन का अर्थ उचित होता है।
  - id: hindi-vocabulary-034
    topicId: vilom
    level: medium
    hi:
      stem: ‘मुख्य’ का विलोम शब्द क्या है?
      options:
        - गौण
        - प्रधान
        - विमुख
        - मौन
      solution: जिसका महत्त्व कम हो, वह गौण है। ‘विमुख’ तो ‘सम्मुख’ या ‘उन्मुख’ का विलोम है।
  - id: hindi-vocabulary-035
    topicId: vakyansh-ke-liye-ek-shabd
    level: medium
    hi:
      stem: ‘जानने की इच्छा रखने वाला’ के लिए एक शब्द क्या है?
      options:
        - जिज्ञासु
        - पिपासु
        - सर्वज्ञ
        - विशेषज्ञ
      solution: जानने की इच्छा जिज्ञासा है और उसे रखने वाला जिज्ञासु। पिपासु का अर्थ प्यासा है।
  - id: hindi-vocabulary-036
    topicId: vakyansh-ke-liye-ek-shabd
    level: medium
    hi:
      stem: ‘कम बोलने वाला’ के लिए एक शब्द क्या है?
      options:
        - मितभाषी
        - मृदुभाषी
        - मितव्ययी
        - मिताहारी
      solution: ‘मित’ का अर्थ नपा-तुला है। मीठा बोलने वाला मृदुभाषी और कम खर्च करने वाला मितव्ययी है।
  - id: hindi-vocabulary-037
    topicId: vakyansh-ke-liye-ek-shabd
    level: medium
    hi:
      stem: ‘जिसका कोई शत्रु पैदा ही न हुआ हो’ के लिए एक शब्द क्या है?
      options:
        - अजातशत्रु
        - शत्रुघ्न
        - शत्रुंजय
        - अपराजेय
      solution: ‘अजात’ का अर्थ है जो जन्मा न हो। शत्रुघ्न शत्रु को मारने वाला और शत्रुंजय उसे जीतने वाला है।
  - id: hindi-vocabulary-038
    topicId: vakyansh-ke-liye-ek-shabd
    level: medium
    hi:
      stem: ‘जो पहले कभी न हुआ हो’ के लिए एक शब्द क्या है?
      options:
        - अभूतपूर्व
        - भूतपूर्व
        - अवश्यंभावी
        - पूर्ववर्ती
      solution: अभूतपूर्व घटना पहली बार होती है। जो पहले रह चुका हो, वह भूतपूर्व कहलाता है।
  - id: hindi-vocabulary-039
    topicId: vakyansh-ke-liye-ek-shabd
    level: medium
    hi:
      stem: ‘जंगल में लगने वाली आग’ के लिए एक शब्द क्या है?
      options:
        - दावानल
        - बड़वानल
        - जठरानल
        - विरहानल
      solution: ‘दाव’ का अर्थ वन और ‘अनल’ का अर्थ आग है। समुद्र की आग बड़वानल और पेट की आग जठरानल है।
  - id: hindi-vocabulary-040
    topicId: vakyansh-ke-liye-ek-shabd
    level: medium
    hi:
      stem: ‘बिना वेतन के काम करने वाला’ के लिए एक शब्द क्या है?
      options:
        - अवैतनिक
        - वेतनभोगी
        - अंशकालिक
        - अनैतिक
      solution: अवैतनिक पद पर वेतन नहीं मिलता। अंशकालिक कर्मचारी दिन के कुछ ही समय काम करता है।
  - id: hindi-vocabulary-041
    topicId: paryayvachi
    level: hard
    hi:
      stem: ‘शिलीमुख’ किसका पर्यायवाची है?
      options:
        - बाण
        - पर्वत
        - गुफा
        - हथौड़ा
      solution: शिलीमुख बाण का पर्याय है, जैसे विशिख और नाराच। इस शब्द का एक अन्य अर्थ भौंरा भी है।
  - id: hindi-vocabulary-042
    topicId: paryayvachi
    level: hard
    hi:
      stem: ‘इंद्र’ का पर्यायवाची शब्द कौन-सा है?
      options:
        - पुरंदर
        - दामोदर
        - लंबोदर
        - चंद्रशेखर
      solution: पुरंदर, शक्र और मघवा इंद्र के नाम हैं। दामोदर कृष्ण, लंबोदर गणेश और चंद्रशेखर शिव हैं।
  - id: hindi-vocabulary-043
    topicId: paryayvachi
    level: hard
    hi:
      stem: कौन-सा शब्द ‘कामदेव’ का पर्यायवाची नहीं है?
      options:
        - विरंचि
        - मन्मथ
        - अनंग
        - कंदर्प
      solution: विरंचि ब्रह्मा का नाम है। मन्मथ, अनंग और कंदर्प कामदेव के नाम हैं।
  - id: hindi-vocabulary-044
    topicId: paryayvachi
    level: hard
    hi:
      stem: ‘वैश्वानर’ किसका पर्यायवाची है?
      options:
        - अग्नि
        - बंदर
        - वायु
        - व्यापारी
      solution: वैश्वानर, हुताशन और कृशानु अग्नि के पर्याय हैं। इस शब्द का ‘वानर’ से संबंध नहीं है।
  - id: hindi-vocabulary-045
    topicId: paryayvachi
    level: hard
    hi:
      stem: ‘मछली’ का पर्यायवाची शब्द कौन-सा है?
      options:
        - झष
        - दादुर
        - उरग
        - वायस
      solution: झष, मीन और शफरी मछली के पर्याय हैं। दादुर मेंढक, उरग साँप और वायस कौआ है।
  - id: hindi-vocabulary-046
    topicId: paryayvachi
    level: hard
    hi:
      stem: ‘चाँदनी’ का पर्यायवाची शब्द कौन-सा है?
      options:
        - कौमुदी
        - कुमुदिनी
        - शर्वरी
        - कादंबिनी
      solution: कौमुदी, ज्योत्स्ना और चंद्रिका चाँदनी के पर्याय हैं। शर्वरी रात है और कादंबिनी मेघमाला।
  - id: hindi-vocabulary-047
    topicId: paryayvachi
    level: hard
    hi:
      stem: कौन-सा शब्द ‘सोना’ (धातु) का पर्यायवाची नहीं है?
      options:
        - रजत
        - हाटक
        - हेम
        - हिरण्य
      solution: रजत चाँदी को कहते हैं। हाटक, हेम और हिरण्य सोने के पर्याय हैं।
  - id: hindi-vocabulary-048
    topicId: vilom
    level: hard
    hi:
      stem: ‘स्थावर’ का विलोम शब्द क्या है?
      options:
        - जंगम
        - अचल
        - नश्वर
        - स्थविर
      solution: स्थावर एक जगह टिका रहता है और जंगम चलता-फिरता है। अचल स्थावर का पर्याय है।
  - id: hindi-vocabulary-049
    topicId: vilom
    level: hard
    hi:
      stem: ‘ऋजु’ का विलोम शब्द क्या है?
      options:
        - वक्र
        - सरल
        - मृदु
        - रिक्त
      solution: ऋजु का अर्थ सीधा और वक्र का अर्थ टेढ़ा है। सरल ऋजु का पर्याय है।
  - id: hindi-vocabulary-050
    topicId: vilom
    level: hard
    hi:
      stem: ‘आविर्भाव’ का विलोम शब्द क्या है?
      options:
        - तिरोभाव
        - प्रादुर्भाव
        - अंतर्भाव
        - समभाव
      solution: आविर्भाव प्रकट होना है और तिरोभाव ओझल हो जाना। प्रादुर्भाव आविर्भाव का पर्याय है।
  - id: hindi-vocabulary-051
    topicId: vilom
    level: hard
    hi:
      stem: ‘व्यष्टि’ का विलोम शब्द क्या है?
      options:
        - समष्टि
        - सृष्टि
        - अनावृष्टि
        - संतुष्टि
      solution: व्यष्टि अकेली इकाई है और समष्टि पूरा समूह। अर्थशास्त्र की दो शाखाएँ भी इन्हीं नामों से जानी जाती हैं।
  - id: hindi-vocabulary-052
    topicId: vilom
    level: hard
    hi:
      stem: ‘ऐहिक’ का विलोम शब्द क्या है?
      options:
        - पारलौकिक
        - सांसारिक
        - ऐतिहासिक
        - अनैच्छिक
      solution: ऐहिक का अर्थ है इस लोक से संबंधित, अतः विलोम पारलौकिक है। सांसारिक इसका पर्याय है।
  - id: hindi-vocabulary-053
    topicId: vilom
    level: hard
    hi:
      stem: ‘उन्मीलन’ का विलोम शब्द क्या है?
      options:
        - निमीलन
        - उन्मूलन
        - सम्मिलन
        - अनुशीलन
      solution: उन्मीलन आँख या कली का खुलना है और निमीलन उसका मुँदना। उन्मूलन का अर्थ जड़ से उखाड़ना है।
  - id: hindi-vocabulary-054
    topicId: vakyansh-ke-liye-ek-shabd
    level: hard
    hi:
      stem: ‘मोक्ष की इच्छा रखने वाला’ के लिए एक शब्द क्या है?
      options:
        - मुमुक्षु
        - मुमूर्षु
        - बुभुक्षु
        - युयुत्सु
      solution: मोक्ष चाहने वाला मुमुक्षु है। मुमूर्षु मरणासन्न, बुभुक्षु भूखा और युयुत्सु युद्ध का इच्छुक होता है।
  - id: hindi-vocabulary-055
    topicId: vakyansh-ke-liye-ek-shabd
    level: hard
    hi:
      stem: ‘जिसे समय पर तुरंत उपाय सूझ जाए’ के लिए एक शब्द क्या है?
      options:
        - प्रत्युत्पन्नमति
        - किंकर्तव्यविमूढ़
        - स्थितप्रज्ञ
        - दीर्घसूत्री
      solution: हाज़िर बुद्धि वाला व्यक्ति प्रत्युत्पन्नमति है। जो कर्तव्य तय न कर पाए, वह किंकर्तव्यविमूढ़ कहलाता है।
  - id: hindi-vocabulary-056
    topicId: vakyansh-ke-liye-ek-shabd
    level: hard
    hi:
      stem: ‘पर्वत के नीचे की समतल भूमि’ के लिए एक शब्द क्या है?
      options:
        - उपत्यका
        - अधित्यका
        - कंदरा
        - अंतरीप
      solution: पर्वत की तलहटी उपत्यका है, जबकि उसके ऊपर की समतल भूमि अधित्यका कहलाती है।
  - id: hindi-vocabulary-057
    topicId: vakyansh-ke-liye-ek-shabd
    level: hard
    hi:
      stem: ‘जो इंद्रियों की पहुँच से परे हो’ के लिए एक शब्द क्या है?
      options:
        - अतींद्रिय
        - जितेंद्रिय
        - ज्ञानेंद्रिय
        - इंद्रियगम्य
      solution: अति + इंद्रिय = अतींद्रिय। जिसने इंद्रियों को वश में कर लिया हो, वह जितेंद्रिय है।
  - id: hindi-vocabulary-058
    topicId: vakyansh-ke-liye-ek-shabd
    level: hard
    hi:
      stem: ‘दूसरों में दोष ढूँढ़ने वाला’ के लिए एक शब्द क्या है?
      options:
        - छिद्रान्वेषी
        - सत्यान्वेषी
        - परमुखापेक्षी
        - गुणग्राही
      solution: ‘छिद्र’ यहाँ दोष है और ‘अन्वेषी’ खोजने वाला। दूसरों का मुँह ताकने वाला परमुखापेक्षी कहलाता है।
  - id: hindi-vocabulary-059
    topicId: vakyansh-ke-liye-ek-shabd
    level: hard
    hi:
      stem: ‘आधी रात का समय’ के लिए एक शब्द क्या है?
      options:
        - निशीथ
        - प्रदोष
        - गोधूलि
        - अपराह्न
      solution: मध्यरात्रि को निशीथ कहते हैं। गोधूलि और प्रदोष साँझ के समय हैं तथा अपराह्न दोपहर के बाद का।
  - id: hindi-vocabulary-060
    topicId: vakyansh-ke-liye-ek-shabd
    level: hard
    hi:
      stem: ‘जिसका निवारण कठिनाई से हो सके’ के लिए एक शब्द क्या है?
      options:
        - दुर्निवार
        - अनिवार्य
        - दुर्बोध
        - अपरिहार्य
      solution: ‘दुर्’ कठिनाई बताता है, असंभव होना नहीं। जिसे टाला ही न जा सके, वह अनिवार्य या अपरिहार्य है।
  - id: hindi-vocabulary-061
    topicId: paryayvachi
    level: advanced
    hi:
      stem: ‘वारिज’, ‘वारिद’ और ‘वारिधि’ क्रमशः किसके पर्यायवाची हैं?
      options:
        - कमल, बादल, समुद्र
        - बादल, कमल, समुद्र
        - बादल, समुद्र, कमल
        - समुद्र, कमल, बादल
      solution: जल के पर्याय में ‘ज’ (जन्मा) जुड़ने से कमल, ‘द’ (देने वाला) से बादल और ‘धि’ (धारण करने वाला) से समुद्र का अर्थ बनता है।
  - id: hindi-vocabulary-062
    topicId: paryayvachi
    level: advanced
    hi:
      stem: किस समूह के सभी शब्द परस्पर पर्यायवाची हैं?
      options:
        - मार्तंड, अंशुमाली, आदित्य
        - मार्तंड, सुधांशु, आदित्य
        - मृगांक, हिमांशु, प्रभाकर
        - दिवाकर, निशाकर, भास्कर
      solution: मार्तंड, अंशुमाली और आदित्य सूर्य के नाम हैं। अन्य समूहों में चंद्रमा के नाम (सुधांशु, मृगांक, हिमांशु, निशाकर) सूर्य के नामों से मिले हुए हैं।
  - id: hindi-vocabulary-063
    topicId: paryayvachi
    level: advanced
    hi:
      stem: कौन-सा पर्यायवाची युग्म सुमेलित नहीं है?
      options:
        - शाखामृग – हिरन
        - चंचरीक – भौंरा
        - कुंजर – हाथी
        - पन्नग – साँप
      solution: शाखामृग डालों पर रहने वाले पशु अर्थात् बंदर को कहते हैं। शेष तीनों युग्म सही हैं।
  - id: hindi-vocabulary-064
    topicId: paryayvachi
    level: advanced
    hi:
      stem: कौन-सा एक शब्द ‘पक्षी’, ‘दाँत’ और ‘ब्राह्मण’ तीनों का पर्याय है?
      options:
        - द्विज
        - अंडज
        - विप्र
        - दशन
      solution: द्विज का अर्थ है दो बार जन्म लेने वाला। पक्षी अंडे के रूप में और फिर उससे, दाँत दो बार निकलकर तथा ब्राह्मण उपनयन से द्विज कहलाता है।
  - id: hindi-vocabulary-065
    topicId: paryayvachi
    level: advanced
    hi:
      stem: ‘तरणि’, ‘तरणी’ और ‘तरुणी’ के प्रचलित पर्याय क्रमशः कौन-से हैं?
      options:
        - सूर्य, नौका, युवती
        - युवती, नौका, सूर्य
        - सूर्य, युवती, नौका
        - नौका, युवती, सूर्य
      solution: ह्रस्व इ वाला ‘तरणि’ सूर्य है और दीर्घ ई वाला ‘तरणी’ नौका। ‘तरुणी’ तरुण का स्त्रीलिंग है।
  - id: hindi-vocabulary-066
    topicId: paryayvachi
    level: advanced
    hi:
      stem: |-
        कौन-से कथन सही हैं?
        1. ‘अरण्य’ और ‘कांतार’ वन के पर्याय हैं।
        2. ‘मारुत’ और ‘अनिल’ वायु के पर्याय हैं।
        3. ‘केकी’ और ‘कलापी’ मोर के पर्याय हैं।
      options:
        - 1, 2 और 3
        - केवल 1 और 2
        - केवल 2 और 3
        - केवल 1 और 3
      solution: तीनों कथन सही हैं। ‘अनिल’ को ‘अनल’ (आग) न समझें; मोर की बोली ‘केका’ और पूँछ ‘कलाप’ कहलाती है।
  - id: hindi-vocabulary-067
    topicId: vilom
    level: advanced
    hi:
      stem: कौन-सा युग्म परस्पर विलोम शब्दों का नहीं है?
      options:
        - कृपण – कदर्य
        - उद्धत – विनीत
        - तीक्ष्ण – कुंठित
        - शुष्क – आर्द्र
      solution: कृपण और कदर्य दोनों का अर्थ कंजूस है, अतः ये पर्याय हैं। कृपण का विलोम उदार या दानी है।
  - id: hindi-vocabulary-068
    topicId: vilom
    level: advanced
    hi:
      stem: ‘अथ’ और ‘ह्रास’ के विलोम क्रमशः क्या हैं?
      options:
        - इति और वृद्धि
        - आदि और वृद्धि
        - इति और रुदन
        - आदि और क्षय
      solution: अथ आरंभ है और इति समाप्ति। ह्रास का अर्थ घटना है; रुदन तो ‘हास’ का विलोम है।
  - id: hindi-vocabulary-069
    topicId: vilom
    level: advanced
    hi:
      stem: |-
        कौन-से विलोम युग्म सही हैं?
        1. अनुलोम – प्रतिलोम
        2. संश्लेषण – विश्लेषण
        3. अभिज्ञ – विज्ञ
      options:
        - केवल 1 और 2
        - केवल 1 और 3
        - केवल 2 और 3
        - 1, 2 और 3
      solution: अभिज्ञ और विज्ञ दोनों का अर्थ जानकार है। अभिज्ञ का विलोम अनभिज्ञ है; शेष दोनों युग्म सही हैं।
  - id: hindi-vocabulary-070
    topicId: vilom
    level: advanced
    hi:
      stem: |-
        उद्धृत शब्द के विलोम से रिक्त स्थान भरिए।
        मूल पुस्तक की भाषा ‘प्रांजल’ है, पर इस अनुवाद की भाषा ____ है।
      options:
        - क्लिष्ट
        - परिष्कृत
        - सुबोध
        - ललित
      solution: प्रांजल भाषा सरल, स्वच्छ और प्रवाहपूर्ण होती है। क्लिष्ट भाषा कठिनाई से समझ में आती है।
  - id: hindi-vocabulary-071
    topicId: vilom
    level: advanced
    hi:
      stem: |-
        उद्धृत शब्द के विलोम से रिक्त स्थान भरिए।
        उनका एक कार्य ‘श्लाघ्य’ था, तो दूसरा उतना ही ____।
      options:
        - गर्हित
        - स्तुत्य
        - वंदनीय
        - अभीष्ट
      solution: श्लाघ्य का अर्थ प्रशंसा के योग्य और गर्हित का अर्थ निंदित है। स्तुत्य श्लाघ्य का पर्याय है।
  - id: hindi-vocabulary-072
    topicId: vilom
    level: advanced
    hi:
      stem: जो संबंध ‘प्रवृत्ति’ का ‘निवृत्ति’ से है, वही ‘विधि’ का किससे है?
      options:
        - निषेध
        - विधान
        - प्रविधि
        - निधि
      solution: प्रवृत्ति और निवृत्ति विलोम हैं। इसी तरह विधि किसी काम को करने की आज्ञा है और निषेध उसकी मनाही।
  - id: hindi-vocabulary-073
    topicId: vilom
    level: advanced
    hi:
      stem: किस विकल्प के दोनों युग्म विलोम शब्दों के हैं?
      options:
        - क्षणिक – शाश्वत, मूक – वाचाल
        - क्षणिक – नश्वर, मूक – वाचाल
        - गरिमा – लघिमा, मुखर – वाचाल
        - तिमिर – तमस, गरिमा – लघिमा
      solution: क्षणिक पल भर का और शाश्वत सदा का है; मूक चुप और वाचाल बहुत बोलने वाला है। क्षणिक-नश्वर, मुखर-वाचाल और तिमिर-तमस निकट अर्थ वाले हैं।
  - id: hindi-vocabulary-074
    topicId: vakyansh-ke-liye-ek-shabd
    level: advanced
    hi:
      stem: ‘जीने की इच्छा’ और ‘जीतने की इच्छा’ के लिए क्रमशः कौन-से शब्द हैं?
      options:
        - जिजीविषा, जिगीषा
        - जिगीषा, जिजीविषा
        - जिगीषा, जिघांसा
        - जुगुप्सा, जिजीविषा
      solution: ‘जीव्’ से जिजीविषा और ‘जि’ (जीतना) से जिगीषा बनी है। जिघांसा मारने की इच्छा है और जुगुप्सा घृणा।
  - id: hindi-vocabulary-075
    topicId: vakyansh-ke-liye-ek-shabd
    level: advanced
    hi:
      stem: कौन-सा वाक्यांश अपने शब्द से सुमेलित नहीं है?
      options:
        - तैरने की इच्छा – तितिक्षा
        - पाने की इच्छा – लिप्सा
        - मार्ग का भोजन – पाथेय
        - हवन की सामग्री – हवि
      solution: तितिक्षा का अर्थ सहनशीलता है। तैरकर पार जाने की इच्छा ‘तितीर्षा’ कहलाती है।
  - id: hindi-vocabulary-076
    topicId: vakyansh-ke-liye-ek-shabd
    level: advanced
    hi:
      stem: ‘वह स्त्री जिसका पति परदेश गया हुआ हो’ के लिए एक शब्द क्या है?
      options:
        - प्रोषितपतिका
        - आगतपतिका
        - स्वाधीनपतिका
        - प्रवत्स्यत्पतिका
      solution: ‘प्रोषित’ का अर्थ है प्रवास पर गया हुआ। जिसका पति जाने वाला हो, वह प्रवत्स्यत्पतिका और जिसका लौट आया हो, वह आगतपतिका है।
  - id: hindi-vocabulary-077
    topicId: vakyansh-ke-liye-ek-shabd
    level: advanced
    hi:
      stem: |-
        कौन-से युग्म सही हैं?
        1. पसीने से उत्पन्न होने वाला – स्वेदज
        2. धरती फोड़कर उगने वाला – उद्भिज्ज
        3. बाद में जन्मा भाई – अग्रज
      options:
        - केवल 1 और 2
        - केवल 1 और 3
        - केवल 2 और 3
        - 1, 2 और 3
      solution: बाद में जन्मा भाई अनुज है; अग्रज पहले जन्मा होता है। स्वेद का अर्थ पसीना और उद्भिद् का अर्थ फोड़कर निकलने वाला है।
  - id: hindi-vocabulary-078
    topicId: vakyansh-ke-liye-ek-shabd
    level: advanced
    hi:
      stem: ‘पूर्व और उत्तर के बीच की दिशा’ तथा ‘दक्षिण और पश्चिम के बीच की दिशा’ क्रमशः क्या कहलाती हैं?
      options:
        - ईशान, नैर्ऋत्य
        - आग्नेय, वायव्य
        - ईशान, वायव्य
        - वायव्य, नैर्ऋत्य
      solution: उत्तर-पूर्व ईशान और दक्षिण-पश्चिम नैर्ऋत्य है। दक्षिण-पूर्व को आग्नेय और उत्तर-पश्चिम को वायव्य कहते हैं।
  - id: hindi-vocabulary-079
    topicId: vakyansh-ke-liye-ek-shabd
    level: advanced
    hi:
      stem: |-
        उद्धृत अंश के लिए एक शब्द चुनिए।
        उस आनंद का स्वरूप ‘ऐसा था जिसे वाणी से कहा न जा सके’।
      options:
        - अनिर्वचनीय
        - अविस्मरणीय
        - अनुल्लंघनीय
        - अपरिवर्तनीय
      solution: जिसका निर्वचन अर्थात् शब्दों में वर्णन न हो सके, वह अनिर्वचनीय है। जिसे भुलाया न जा सके, वह अविस्मरणीय है।
  - id: hindi-vocabulary-080
    topicId: vakyansh-ke-liye-ek-shabd
    level: advanced
    hi:
      stem: ‘जो मापा न जा सके’ और ‘जो प्रमाण से सिद्ध न हो सके’ के लिए क्रमशः कौन-से शब्द हैं?
      options:
        - अपरिमेय, अप्रमेय
        - अपरिमेय, अनुपमेय
        - अनुमेय, अप्रमेय
        - अनुमेय, अनुपमेय
      solution: परिमाण से अपरिमेय और प्रमाण से अप्रमेय का संबंध है। जिसकी उपमा न हो, वह अनुपमेय और जिसका अनुमान हो सके, वह अनुमेय है।
  - id: hindi-vocabulary-081
    topicId: paryayvachi
    level: easy
    reserved: true
    hi:
      stem: ‘मित्र’ का पर्यायवाची शब्द कौन-सा है?
      options:
        - सखा
        - रिपु
        - सुत
        - अतिथि
      solution: सखा, मीत और सहचर मित्र के पर्याय हैं। रिपु शत्रु है और सुत पुत्र।
  - id: hindi-vocabulary-082
    topicId: vilom
    level: easy
    reserved: true
    hi:
      stem: ‘आदान’ का विलोम शब्द क्या है?
      options:
        - प्रदान
        - निदान
        - ग्रहण
        - समाधान
      solution: आदान लेना है और प्रदान देना। इसी से ‘आदान-प्रदान’ अर्थात् लेन-देन बना है।
  - id: hindi-vocabulary-083
    topicId: vakyansh-ke-liye-ek-shabd
    level: medium
    reserved: true
    hi:
      stem: ‘जहाँ धरती और आकाश मिलते दिखाई दें’ के लिए एक शब्द क्या है?
      options:
        - क्षितिज
        - अंतरिक्ष
        - संगम
        - शिखर
      solution: धरती और आकाश के मिलने की आभासी रेखा क्षितिज है। नदियों के मिलने का स्थान संगम कहलाता है।
  - id: hindi-vocabulary-084
    topicId: paryayvachi
    level: medium
    reserved: true
    hi:
      stem: ‘सिंह’ का पर्यायवाची शब्द कौन-सा है?
      options:
        - केसरी
        - शशक
        - वृषभ
        - जंबुक
      solution: गर्दन के बालों (केसर) के कारण सिंह केसरी कहलाता है। शशक खरगोश, वृषभ बैल और जंबुक सियार है।
  - id: hindi-vocabulary-085
    topicId: vilom
    level: medium
    reserved: true
    hi:
      stem: ‘प्रत्यक्ष’ का विलोम शब्द क्या है?
      options:
        - परोक्ष
        - समक्ष
        - विपक्ष
        - निष्पक्ष
      solution: जो आँखों के सामने हो, वह प्रत्यक्ष और जो आँखों से परे हो, वह परोक्ष है।
  - id: hindi-vocabulary-086
    topicId: vakyansh-ke-liye-ek-shabd
    level: hard
    reserved: true
    hi:
      stem: ‘जो बाएँ हाथ से भी बाण चला सके’ के लिए एक शब्द क्या है?
      options:
        - सव्यसाची
        - धनुर्धर
        - शब्दवेधी
        - आजानुबाहु
      solution: ‘सव्य’ का अर्थ बायाँ है; इसी कौशल से अर्जुन सव्यसाची कहलाए। घुटनों तक लंबी भुजाओं वाला आजानुबाहु है।
  - id: hindi-vocabulary-087
    topicId: vilom
    level: hard
    reserved: true
    hi:
      stem: ‘प्राची’ का विलोम शब्द क्या है?
      options:
        - प्रतीची
        - उदीची
        - अवाची
        - प्राचीर
      solution: प्राची पूर्व दिशा है और प्रतीची पश्चिम। उदीची उत्तर को और अवाची दक्षिण को कहते हैं।
