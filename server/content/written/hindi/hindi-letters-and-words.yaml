id: hindi-letters-and-words
subjectId: hindi
title:
  en: Letters and word formation
  hi: वर्ण एवं शब्द-रचना
topics:
  - id: varnamala
    title:
      en: Hindi alphabet
      hi: वर्णमाला
  - id: tatsam-tadbhav
    title:
      en: Tatsam and tadbhav words
      hi: तत्सम-तद्भव
  - id: upsarg-pratyay
    title:
      en: Prefixes and suffixes
      hi: उपसर्ग-प्रत्यय
questions:
  - id: hindi-letters-and-words-001
    topicId: varnamala
    level: easy
    hi:
      stem: भाषा की सबसे छोटी लिखित इकाई क्या कहलाती है?
      options:
        - वर्ण
        - शब्द
        - पद
        - वाक्य
      solution: वर्ण के और खंड नहीं किए जा सकते। वर्णों से शब्द और शब्दों से वाक्य बनते हैं।
  - id: hindi-letters-and-words-002
    topicId: varnamala
    level: easy
    hi:
      stem: निम्नलिखित में से ह्रस्व स्वर कौन-सा है?
      options:
        - उ
        - ऊ
        - आ
        - ई
      solution: अ, इ, उ और ऋ ह्रस्व स्वर हैं, क्योंकि इनके उच्चारण में एक मात्रा का समय लगता है। आ, ई और ऊ दीर्घ हैं।
  - id: hindi-letters-and-words-003
    topicId: varnamala
    level: easy
    hi:
      stem: ‘क्ष’ किन वर्णों के मेल से बना है?
      options:
        - क् + ष
        - क् + श
        - क् + छ
        - क् + स
      solution: ‘क्ष’ संयुक्त व्यंजन है, जो क् और ष के मेल से बनता है। बोलचाल में ‘छ’ जैसा सुनाई देने पर भी इसमें छ नहीं है।
  - id: hindi-letters-and-words-004
    topicId: varnamala
    level: easy
    hi:
      stem: चवर्ग का पाँचवाँ वर्ण कौन-सा है?
      options:
        - ञ
        - ङ
        - ण
        - न
      solution: चवर्ग में च, छ, ज, झ, ञ आते हैं। ङ कवर्ग का, ण टवर्ग का और न तवर्ग का पाँचवाँ वर्ण है।
  - id: hindi-letters-and-words-005
    topicId: varnamala
    level: easy
    hi:
      stem: किस वर्ण का उच्चारण दोनों होंठों के मिलने से होता है?
      options:
        - ब
        - द
        - ग
        - ज
      solution: पवर्ग के वर्ण (प, फ, ब, भ, म) दोनों होंठों के स्पर्श से बोले जाते हैं, इसलिए ओष्ठ्य कहलाते हैं।
  - id: hindi-letters-and-words-006
    topicId: varnamala
    level: easy
    hi:
      stem: किस शब्द में ‘ऋ’ की मात्रा लगी है?
      options:
        - कृपा
        - क्रम
        - कर्म
        - क्रिया
      solution: ‘कृपा’ में क् के साथ ऋ की मात्रा है। क्रम, कर्म और क्रिया में व्यंजन ‘र’ के अलग-अलग रूप हैं।
  - id: hindi-letters-and-words-007
    topicId: varnamala
    level: easy
    hi:
      stem: ‘प्रातः’ शब्द के अंत में लगे दो बिंदुओं वाले चिह्न को क्या कहते हैं?
      options:
        - विसर्ग
        - अनुस्वार
        - हलंत
        - चंद्रबिंदु
      solution: यह चिह्न विसर्ग है, जिसका उच्चारण हल्के ‘ह’ जैसा होता है। यह अतः, पुनः जैसे संस्कृत से आए शब्दों में मिलता है।
  - id: hindi-letters-and-words-008
    topicId: tatsam-tadbhav
    level: easy
    hi:
      stem: ‘आग’ का तत्सम रूप क्या है?
      options:
        - अग्नि
        - अनल
        - अगन
        - पावक
      solution: संस्कृत के ‘अग्नि’ से ‘आग’ बना है। अनल और पावक इसके पर्यायवाची हैं, मूल रूप नहीं।
  - id: hindi-letters-and-words-009
    topicId: tatsam-tadbhav
    level: easy
    hi:
      stem: ‘दुग्ध’ का तद्भव रूप क्या है?
      options:
        - दूध
        - दही
        - दूब
        - दुगुना
      solution: ‘दुग्ध’ प्राकृत में ‘दुद्ध’ और हिंदी में ‘दूध’ हुआ। ‘दही’ का तत्सम ‘दधि’ है।
  - id: hindi-letters-and-words-010
    topicId: tatsam-tadbhav
    level: easy
    hi:
      stem: ‘सूरज’ का तत्सम रूप क्या है?
      options:
        - सूर्य
        - रवि
        - सौर
        - दिनकर
      solution: ‘सूर्य’ का बदला हुआ रूप ‘सूरज’ है। रवि और दिनकर समान अर्थ वाले अलग शब्द हैं।
  - id: hindi-letters-and-words-011
    topicId: tatsam-tadbhav
    level: easy
    hi:
      stem: ‘हस्त’ का तद्भव रूप क्या है?
      options:
        - हाथ
        - हाथी
        - हँसी
        - हाट
      solution: ‘हस्त’ से ‘हत्थ’ और फिर ‘हाथ’ बना। ‘हाथी’ का तत्सम ‘हस्ती’ है।
  - id: hindi-letters-and-words-012
    topicId: tatsam-tadbhav
    level: easy
    hi:
      stem: निम्नलिखित में से तत्सम शब्द कौन-सा है?
      options:
        - रात्रि
        - गाँव
        - कान
        - दाँत
      solution: ‘रात्रि’ संस्कृत से ज्यों का त्यों आया है। गाँव, कान और दाँत क्रमशः ग्राम, कर्ण और दंत के तद्भव हैं।
  - id: hindi-letters-and-words-013
    topicId: tatsam-tadbhav
    level: easy
    hi:
      stem: निम्नलिखित में से तद्भव शब्द कौन-सा है?
      options:
        - मोर
        - पुष्प
        - सर्प
        - चंद्र
      solution: ‘मोर’ संस्कृत के ‘मयूर’ से बदलकर बना है। शेष तीनों अपने संस्कृत रूप में हैं।
  - id: hindi-letters-and-words-014
    topicId: upsarg-pratyay
    level: easy
    hi:
      stem: ‘अपमान’ शब्द में कौन-सा उपसर्ग है?
      options:
        - अप
        - अ
        - अपि
        - मान
      solution: अप + मान = अपमान। ‘अप’ बुरे या हीन का अर्थ देता है, जैसे अपयश और अपशब्द में।
  - id: hindi-letters-and-words-015
    topicId: upsarg-pratyay
    level: easy
    hi:
      stem: ‘लिखावट’ शब्द में कौन-सा प्रत्यय है?
      options:
        - आवट
        - वट
        - आहट
        - अट
      solution: ‘लिख’ धातु में ‘आवट’ जुड़ने से ‘लिखावट’ बनता है। सजावट और बनावट भी ऐसे ही बने हैं।
  - id: hindi-letters-and-words-016
    topicId: upsarg-pratyay
    level: easy
    hi:
      stem: ‘बेईमान’ शब्द में कौन-सा उपसर्ग है?
      options:
        - बे
        - बेई
        - ब
        - मान
      solution: बे + ईमान = बेईमान। फ़ारसी से आए उपसर्ग ‘बे’ का अर्थ है ‘बिना’।
  - id: hindi-letters-and-words-017
    topicId: upsarg-pratyay
    level: easy
    hi:
      stem: ‘बचपन’ शब्द में कौन-सा प्रत्यय है?
      options:
        - पन
        - अन
        - न
        - बच
      solution: ‘बच्चा’ में ‘पन’ जुड़कर ‘बचपन’ बना है। यह प्रत्यय भाववाचक संज्ञा बनाता है, जैसे लड़कपन।
  - id: hindi-letters-and-words-018
    topicId: upsarg-pratyay
    level: easy
    hi:
      stem: ‘पुत्र’ में कौन-सा उपसर्ग लगाने से ‘अच्छा पुत्र’ अर्थ निकलेगा?
      options:
        - सु
        - कु
        - अ
        - प्र
      solution: ‘सु’ का अर्थ अच्छा है, अतः सुपुत्र = अच्छा पुत्र। ‘कु’ इसका उलटा अर्थ देता है।
  - id: hindi-letters-and-words-019
    topicId: upsarg-pratyay
    level: easy
    hi:
      stem: ‘दयालु’ शब्द में मूल शब्द क्या है?
      options:
        - दया
        - दयाल
        - दाय
        - आलु
      solution: दया + आलु = दयालु। इसी प्रत्यय से कृपालु और श्रद्धालु भी बनते हैं।
  - id: hindi-letters-and-words-020
    topicId: upsarg-pratyay
    level: easy
    hi:
      stem: शब्द के आरंभ में जुड़कर उसका अर्थ बदलने वाला शब्दांश क्या कहलाता है?
      options:
        - उपसर्ग
        - प्रत्यय
        - विभक्ति
        - सर्वनाम
      solution: उपसर्ग शब्द से पहले जुड़ता है, जैसे ‘हार’ से प्रहार और उपहार। प्रत्यय शब्द के अंत में जुड़ता है।
  - id: hindi-letters-and-words-021
    topicId: varnamala
    level: medium
    hi:
      stem: निम्नलिखित में से अंतःस्थ व्यंजनों का समूह कौन-सा है?
      options:
        - य, र, ल, व
        - श, ष, स, ह
        - क, ख, ग, घ
        - ङ, ञ, ण, न
      solution: य, र, ल, व का उच्चारण स्वर और व्यंजन के बीच का है, इसलिए ये अंतःस्थ हैं। श, ष, स, ह ऊष्म व्यंजन हैं।
  - id: hindi-letters-and-words-022
    topicId: varnamala
    level: medium
    hi:
      stem: ‘ज्ञ’ किन वर्णों का संयुक्त रूप है?
      options:
        - ज् + ञ
        - ग् + य
        - ज् + य
        - ग् + ञ
      solution: ‘ज्ञ’ ज् और ञ से बना है। हिंदी में इसे प्रायः ‘ग्य’ बोला जाता है, पर रचना में ग् नहीं है।
  - id: hindi-letters-and-words-023
    topicId: varnamala
    level: medium
    hi:
      stem: ‘ठ’ का उच्चारण-स्थान क्या है?
      options:
        - मूर्धा
        - तालु
        - दंत
        - कंठ
      solution: टवर्ग के वर्ण बोलते समय जीभ मुड़कर मूर्धा को छूती है, इसलिए ये मूर्धन्य कहलाते हैं।
  - id: hindi-letters-and-words-024
    topicId: varnamala
    level: medium
    hi:
      stem: निम्नलिखित में से महाप्राण व्यंजन कौन-सा है?
      options:
        - ध
        - द
        - त
        - न
      solution: हर वर्ग का दूसरा और चौथा वर्ण महाप्राण होता है। ‘ध’ तवर्ग का चौथा वर्ण है।
  - id: hindi-letters-and-words-025
    topicId: varnamala
    level: medium
    hi:
      stem: निम्नलिखित में से अघोष व्यंजन कौन-सा है?
      options:
        - च
        - ज
        - ड
        - ब
      solution: हर वर्ग के पहले दो वर्ण अघोष हैं, क्योंकि उनमें स्वरतंत्रियाँ नहीं काँपतीं। ज, ड और ब सघोष हैं।
  - id: hindi-letters-and-words-026
    topicId: varnamala
    level: medium
    hi:
      stem: किस शब्द में द्वित्व व्यंजन है?
      options:
        - पक्का
        - वक्ता
        - प्यास
        - स्वाद
      solution: एक ही व्यंजन लगातार दो बार आए तो द्वित्व होता है, जैसे क् + क। शेष शब्दों में दो भिन्न व्यंजन जुड़े हैं।
  - id: hindi-letters-and-words-027
    topicId: varnamala
    level: medium
    hi:
      stem: परंपरागत वर्णमाला में ‘क’ से ‘म’ तक कितने व्यंजन हैं?
      options:
        - '25'
        - '20'
        - '28'
        - '33'
      solution: पाँच वर्गों में पाँच-पाँच वर्ण हैं, अतः कुल 25 हुए। इन्हें वर्गीय या स्पर्श व्यंजन कहते हैं।
  - id: hindi-letters-and-words-028
    topicId: tatsam-tadbhav
    level: medium
    hi:
      stem: ‘हल्दी’ का तत्सम रूप क्या है?
      options:
        - हरिद्रा
        - हरीतिमा
        - हरीतकी
        - हरदी
      solution: ‘हरिद्रा’ से ‘हल्दी’ बना है। ‘हरीतकी’ हरड़ का संस्कृत नाम है।
  - id: hindi-letters-and-words-029
    topicId: tatsam-tadbhav
    level: medium
    hi:
      stem: ‘गोधूम’ का तद्भव रूप क्या है?
      options:
        - गेहूँ
        - गोबर
        - गोंद
        - धुआँ
      solution: ‘गोधूम’ से ‘गेहूँ’ बना है। ‘धुआँ’ का संबंध ‘धूम’ से है।
  - id: hindi-letters-and-words-030
    topicId: tatsam-tadbhav
    level: medium
    hi:
      stem: ‘आँसू’ का तत्सम रूप क्या है?
      options:
        - अश्रु
        - अंशु
        - अक्षि
        - आशु
      solution: ‘अश्रु’ से ‘आँसू’ बना है। ‘अंशु’ का अर्थ किरण और ‘आशु’ का अर्थ शीघ्र है।
  - id: hindi-letters-and-words-031
    topicId: tatsam-tadbhav
    level: medium
    hi:
      stem: ‘कुंभकार’ का तद्भव रूप क्या है?
      options:
        - कुम्हार
        - कहार
        - कुमार
        - कुम्हड़ा
      solution: कुंभ अर्थात् घड़ा बनाने वाला ‘कुंभकार’ हिंदी में ‘कुम्हार’ हुआ। इसी तरह लौहकार से लुहार बना।
  - id: hindi-letters-and-words-032
    topicId: tatsam-tadbhav
    level: medium
    hi:
      stem: ‘खेत’ किस तत्सम शब्द से बना है?
      options:
        - क्षेत्र
        - क्षिति
        - क्षत
        - खेद
      solution: ‘क्षेत्र’ से ‘खेत’ बना है। संस्कृत का ‘क्ष’ तद्भव में प्रायः ‘ख’ या ‘छ’ हो जाता है।
  - id: hindi-letters-and-words-033
    topicId: tatsam-tadbhav
    level: medium
    hi:
      stem: पक्षियों के इन नामों में से कौन-सा तत्सम नहीं है?
      options:
        - कौआ
        - कपोत
        - उलूक
        - शुक
      solution: ‘कौआ’ तद्भव है, जिसका तत्सम रूप ‘काक’ है। कपोत (कबूतर), उलूक (उल्लू) और शुक (तोता) तत्सम हैं।
  - id: hindi-letters-and-words-034
    topicId: upsarg-pratyay
    level: medium
    hi:
      stem: ‘अत्याचार’ शब्द के आरंभ में कौन-सा उपसर्ग है?
      options:
        - अति
        - अत्
        - अत्या
        - अधि
      solution: अति + आचार = अत्याचार। संधि में ‘अति’ की इ बदलकर य् हो गई है।
  - id: hindi-letters-and-words-035
    topicId: upsarg-pratyay
    level: medium
    hi:
      stem: ‘सामाजिक’ शब्द में कौन-सा प्रत्यय है?
      options:
        - इक
        - ईक
        - जिक
        - आजिक
      solution: समाज + इक = सामाजिक। ‘इक’ जुड़ने पर पहले स्वर की वृद्धि होती है, इसलिए ‘स’ का ‘सा’ हुआ।
  - id: hindi-letters-and-words-036
    topicId: upsarg-pratyay
    level: medium
    hi:
      stem: ‘पराजय’ शब्द में कौन-सा उपसर्ग है?
      options:
        - परा
        - पर
        - परि
        - प्र
      solution: परा + जय = पराजय। यहाँ ‘परा’ उलटे का अर्थ देता है, जैसे पराभव में।
  - id: hindi-letters-and-words-037
    topicId: upsarg-pratyay
    level: medium
    hi:
      stem: ‘भुलक्कड़’ शब्द में कौन-सा प्रत्यय है?
      options:
        - अक्कड़
        - कड़
        - लक्कड़
        - अड़
      solution: भूल + अक्कड़ = भुलक्कड़। यह प्रत्यय आदत बताता है, जैसे घुमक्कड़ में।
  - id: hindi-letters-and-words-038
    topicId: upsarg-pratyay
    level: medium
    hi:
      stem: किस शब्द में उपसर्ग और प्रत्यय दोनों हैं?
      options:
        - असफलता
        - सुंदरता
        - चमकीला
        - चतुराई
      solution: ‘असफलता’ में ‘अ’ उपसर्ग और ‘ता’ प्रत्यय है। शेष शब्दों में केवल प्रत्यय (ता, ईला, आई) लगे हैं।
  - id: hindi-letters-and-words-039
    topicId: upsarg-pratyay
    level: medium
    hi:
      stem: ‘संकल्प’ शब्द में कौन-सा उपसर्ग है?
      options:
        - सम्
        - सन्
        - सत्
        - सह
      solution: सम् + कल्प = संकल्प। व्यंजन से पहले ‘सम्’ का म् अनुस्वार के रूप में लिखा जाता है।
  - id: hindi-letters-and-words-040
    topicId: upsarg-pratyay
    level: medium
    hi:
      stem: किस शब्द में ‘अन’ उपसर्ग नहीं है?
      options:
        - अनार
        - अनपढ़
        - अनजान
        - अनमोल
      solution: ‘अनार’ मूल शब्द है, उसके सार्थक खंड नहीं होते। शेष में ‘अन’ अभाव का अर्थ देता है।
  - id: hindi-letters-and-words-041
    topicId: varnamala
    level: hard
    hi:
      stem: निम्नलिखित में से उत्क्षिप्त व्यंजन कौन-से हैं?
      options:
        - ड़, ढ़
        - ड, ढ
        - ज़, फ़
        - क्ष, त्र
      solution: ड़ और ढ़ बोलते समय जीभ ऊपर उठकर झटके से नीचे गिरती है। ये शब्द के आरंभ में नहीं आते।
  - id: hindi-letters-and-words-042
    topicId: varnamala
    level: hard
    hi:
      stem: निम्नलिखित में से पार्श्विक व्यंजन कौन-सा है?
      options:
        - ल
        - र
        - य
        - व
      solution: ‘ल’ बोलते समय हवा जीभ के पार्श्व अर्थात् किनारों से निकलती है। ‘र’ लुंठित या प्रकंपी है।
  - id: hindi-letters-and-words-043
    topicId: varnamala
    level: hard
    hi:
      stem: परंपरागत व्याकरण के अनुसार ‘ए’ और ‘ऐ’ का उच्चारण-स्थान क्या है?
      options:
        - कंठ-तालु
        - कंठ-ओष्ठ
        - दंत-ओष्ठ
        - कंठ-नासिका
      solution: ए और ऐ में कंठ्य ‘अ’ तथा तालव्य ‘इ’ का योग माना जाता है। ओ और औ कंठोष्ठ्य हैं।
  - id: hindi-letters-and-words-044
    topicId: varnamala
    level: hard
    hi:
      stem: अनुस्वार और विसर्ग को सम्मिलित रूप से क्या कहा जाता है?
      options:
        - अयोगवाह
        - अर्धस्वर
        - संध्यक्षर
        - संयुक्ताक्षर
      solution: ये न पूरी तरह स्वर हैं, न व्यंजन, फिर भी ध्वनि का वहन करते हैं, इसलिए अयोगवाह हैं। अर्धस्वर य और व को कहते हैं।
  - id: hindi-letters-and-words-045
    topicId: varnamala
    level: hard
    hi:
      stem: ‘श्रमिक’ का सही वर्ण-विच्छेद कौन-सा है?
      options:
        - श् + र् + अ + म् + इ + क् + अ
        - श् + अ + र् + म् + इ + क् + अ
        - स् + र् + अ + म् + इ + क् + अ
        - श् + र् + अ + इ + म् + क् + अ
      solution: ‘श्र’ = श् + र् + अ। इ की मात्रा लिखी पहले जाती है, पर बोली व्यंजन के बाद जाती है।
  - id: hindi-letters-and-words-046
    topicId: varnamala
    level: hard
    hi:
      stem: निम्नलिखित में से अग्र स्वर कौन-सा है?
      options:
        - ई
        - ऊ
        - ओ
        - औ
      solution: इ, ई, ए और ऐ के उच्चारण में जीभ का अगला भाग सक्रिय रहता है। ऊ, ओ और औ पश्च स्वर हैं।
  - id: hindi-letters-and-words-047
    topicId: varnamala
    level: hard
    hi:
      stem: ‘कंठ’ शब्द का अनुस्वार किस पंचम वर्ण के स्थान पर आया है?
      options:
        - ण्
        - न्
        - ङ्
        - ञ्
      solution: अनुस्वार अपने बाद वाले व्यंजन के वर्ग का पंचम वर्ण दर्शाता है। ‘ठ’ टवर्ग का है, अतः मूल रूप ‘कण्ठ’ है।
  - id: hindi-letters-and-words-048
    topicId: tatsam-tadbhav
    level: hard
    hi:
      stem: ‘पलंग’ का तत्सम रूप क्या है?
      options:
        - पर्यंक
        - प्लवंग
        - पल्लव
        - पर्यंत
      solution: ‘पर्यंक’ से ‘पल्लंक’ होकर ‘पलंग’ बना। ‘प्लवंग’ का अर्थ बंदर और ‘पल्लव’ का अर्थ नया पत्ता है।
  - id: hindi-letters-and-words-049
    topicId: tatsam-tadbhav
    level: hard
    hi:
      stem: ‘सपत्नी’ का तद्भव रूप क्या है?
      options:
        - सौत
        - सपना
        - समधिन
        - साली
      solution: पति की दूसरी पत्नी के लिए संस्कृत शब्द ‘सपत्नी’ है, जिससे ‘सौत’ बना। ‘सपना’ स्वप्न से बना है।
  - id: hindi-letters-and-words-050
    topicId: tatsam-tadbhav
    level: hard
    hi:
      stem: ‘नेवला’ का तत्सम रूप क्या है?
      options:
        - नकुल
        - नवल
        - नक्र
        - नूपुर
      solution: ‘नकुल’ से ‘नेउल’ और फिर ‘नेवला’ बना। ‘नक्र’ का अर्थ मगर है।
  - id: hindi-letters-and-words-051
    topicId: tatsam-tadbhav
    level: hard
    hi:
      stem: ‘अक्षवाट’ का तद्भव रूप क्या है?
      options:
        - अखाड़ा
        - अखरोट
        - अच्छत
        - अटारी
      solution: ‘अक्षवाट’ से ‘अखाड़ा’ बना है। अखरोट ‘अक्षोट’ से और अटारी ‘अट्टालिका’ से बना है।
  - id: hindi-letters-and-words-052
    topicId: tatsam-tadbhav
    level: hard
    hi:
      stem: ‘सरसों’ का तत्सम रूप क्या है?
      options:
        - सर्षप
        - सरसिज
        - सर्वस्व
        - सारस
      solution: सरसों के लिए संस्कृत शब्द ‘सर्षप’ है। ‘सरसिज’ का अर्थ कमल है।
  - id: hindi-letters-and-words-053
    topicId: tatsam-tadbhav
    level: hard
    hi:
      stem: ‘लवंग’ और ‘लवण’ के तद्भव रूप क्रमशः क्या हैं?
      options:
        - लौंग और नोन
        - नोन और लौंग
        - लौकी और लावा
        - लौंग और लगन
      solution: ‘लवंग’ से लौंग और ‘लवण’ से लोन या नोन (नमक) बना है। दोनों में ‘अव’ सिमटकर एक स्वर हो गया है।
  - id: hindi-letters-and-words-054
    topicId: upsarg-pratyay
    level: hard
    hi:
      stem: ‘अध्यक्ष’ शब्द में कौन-सा उपसर्ग है?
      options:
        - अधि
        - अध
        - अधः
        - अति
      solution: अधि + अक्ष = अध्यक्ष। ‘अधि’ का अर्थ ऊपर या श्रेष्ठ है, जबकि ‘अध’ आधे का अर्थ देता है।
  - id: hindi-letters-and-words-055
    topicId: upsarg-pratyay
    level: hard
    hi:
      stem: किस शब्द में कृत् प्रत्यय है?
      options:
        - तैराक
        - सपेरा
        - ममेरा
        - लुहार
      solution: "कृत् प्रत्यय धातु में लगता है: तैर + आक। शेष शब्द साँप, मामा और लोहा संज्ञाओं में तद्धित प्रत्यय लगने से बने हैं।"
  - id: hindi-letters-and-words-056
    topicId: upsarg-pratyay
    level: hard
    hi:
      stem: ‘माधुर्य’ शब्द में कौन-सा प्रत्यय है?
      options:
        - य
        - र्य
        - उर्य
        - ईय
      solution: मधुर + य = माधुर्य। ‘य’ जुड़ने पर पहले स्वर की वृद्धि होती है, जैसे सुंदर से सौंदर्य।
  - id: hindi-letters-and-words-057
    topicId: upsarg-pratyay
    level: hard
    hi:
      stem: किस शब्द में लघुतावाचक प्रत्यय है?
      options:
        - डिबिया
        - रसोइया
        - मुखिया
        - बढ़िया
      solution: डिब्बा + इया = डिबिया, अर्थात् छोटा डिब्बा। शेष शब्दों में छोटेपन का भाव नहीं है।
  - id: hindi-letters-and-words-058
    topicId: upsarg-pratyay
    level: hard
    hi:
      stem: ‘उद्योग’ में ‘इक’ प्रत्यय लगाने से कौन-सा शब्द बनेगा?
      options:
        - औद्योगिक
        - उद्योगिक
        - ओद्योगिक
        - औद्यौगिक
      solution: ‘इक’ लगने पर केवल पहले स्वर की वृद्धि होती है। ‘उ’ का ‘औ’ हो जाता है और ‘द्यो’ वैसा ही रहता है।
  - id: hindi-letters-and-words-059
    topicId: upsarg-pratyay
    level: hard
    hi:
      stem: ‘अन्वेषण’ शब्द में कौन-सा उपसर्ग है?
      options:
        - अनु
        - अन्
        - अन
        - अव
      solution: अनु + एषण = अन्वेषण। ‘अनु’ का उ अगले स्वर के कारण व् में बदल गया है।
  - id: hindi-letters-and-words-060
    topicId: upsarg-pratyay
    level: hard
    hi:
      stem: किस शब्द में अरबी-फ़ारसी से आया उपसर्ग है?
      options:
        - लापता
        - निडर
        - भरपेट
        - अधपका
      solution: ‘ला’ अरबी से आया उपसर्ग है, जिसका अर्थ ‘बिना’ है। नि, भर और अध हिंदी के उपसर्ग हैं।
  - id: hindi-letters-and-words-061
    topicId: varnamala
    level: advanced
    hi:
      stem: कौन-सा वर्ण तालव्य, सघोष और महाप्राण तीनों है?
      options:
        - झ
        - छ
        - ज
        - ढ
      solution: चवर्ग तालव्य है और वर्ग का चौथा वर्ण सघोष महाप्राण होता है। छ अघोष, ज अल्पप्राण और ढ मूर्धन्य है।
  - id: hindi-letters-and-words-062
    topicId: varnamala
    level: advanced
    hi:
      stem: |-
        शब्दकोश में इन शब्दों का सही क्रम क्या होगा?
        1. क्षमा
        2. कंचन
        3. क्रम
        4. कौशल
      options:
        - 2, 4, 3, 1
        - 2, 3, 1, 4
        - 4, 2, 1, 3
        - 2, 4, 1, 3
      solution: पहले अनुस्वार वाला ‘कं’, फिर मात्राओं वाले रूप और अंत में संयुक्ताक्षर आते हैं। क् + र, क् + ष से पहले आता है।
  - id: hindi-letters-and-words-063
    topicId: varnamala
    level: advanced
    hi:
      stem: |-
        निम्नलिखित में से कौन-से कथन सही हैं?
        1. सभी स्वर सघोष होते हैं।
        2. वर्गों के पंचम वर्ण महाप्राण होते हैं।
        3. श, ष और स अघोष हैं।
      options:
        - केवल 1 और 3
        - केवल 1 और 2
        - केवल 2 और 3
        - 1, 2 और 3
      solution: स्वरों में स्वरतंत्रियाँ काँपती हैं, पर श, ष, स में नहीं। पंचम वर्ण अल्पप्राण होते हैं, अतः दूसरा कथन गलत है।
  - id: hindi-letters-and-words-064
    topicId: varnamala
    level: advanced
    hi:
      stem: ‘राष्ट्रीय’ शब्द के वर्ण-विच्छेद में कितने व्यंजन और कितने स्वर मिलते हैं?
      options:
        - 5 व्यंजन और 3 स्वर
        - 4 व्यंजन और 3 स्वर
        - 5 व्यंजन और 2 स्वर
        - 4 व्यंजन और 2 स्वर
      solution: र् + आ + ष् + ट् + र् + ई + य् + अ। व्यंजन र्, ष्, ट्, र्, य् हैं और स्वर आ, ई, अ।
  - id: hindi-letters-and-words-065
    topicId: varnamala
    level: advanced
    hi:
      stem: परंपरागत व्याकरण के अनुसार किस समूह के सभी वर्णों का उच्चारण-स्थान एक है?
      options:
        - इ, च, य, श
        - उ, प, व, स
        - ऋ, ट, ल, ष
        - अ, क, ह, य
      solution: इ, चवर्ग, य और श सभी तालव्य हैं। शेष समूहों में दंत्य स, दंत्य ल और तालव्य य मेल नहीं खाते।
  - id: hindi-letters-and-words-066
    topicId: varnamala
    level: advanced
    hi:
      stem: किस शब्द के सभी व्यंजन अल्पप्राण और सघोष हैं?
      options:
        - गगन
        - कमल
        - भजन
        - पवन
      solution: ग और न दोनों अल्पप्राण सघोष हैं। कमल का क और पवन का प अघोष हैं, जबकि भजन का भ महाप्राण है।
  - id: hindi-letters-and-words-067
    topicId: varnamala
    level: advanced
    hi:
      stem: किस शब्द में स्वर-रहित ‘र्’ का उच्चारण ‘व’ से ठीक पहले होता है?
      options:
        - आशीर्वाद
        - तीव्रता
        - व्रतधारी
        - परवरिश
      solution: रेफ जिस वर्ण के ऊपर लगता है, उससे पहले बोला जाता है, अतः ‘र्वा’ = र् + व् + आ। ‘व्र’ में व् पहले और र बाद में आता है।
  - id: hindi-letters-and-words-068
    topicId: tatsam-tadbhav
    level: advanced
    hi:
      stem: कौन-सा तत्सम-तद्भव युग्म सुमेलित नहीं है?
      options:
        - श्वश्रू – ससुर
        - जामाता – जमाई
        - भगिनी – बहन
        - भागिनेय – भानजा
      solution: ‘श्वश्रू’ का तद्भव ‘सास’ है। ‘ससुर’ का तत्सम रूप ‘श्वशुर’ है।
  - id: hindi-letters-and-words-069
    topicId: tatsam-tadbhav
    level: advanced
    hi:
      stem: किस समूह के सभी शब्द तत्सम हैं?
      options:
        - घृत, कूप, पिपासा
        - घृत, कुआँ, पिपासा
        - कर्पूर, काजल, कंटक
        - निद्रा, जिह्वा, आँख
      solution: घृत, कूप और पिपासा से क्रमशः घी, कुआँ और प्यास बने हैं। अन्य समूहों में कुआँ, काजल और आँख तद्भव हैं।
  - id: hindi-letters-and-words-070
    topicId: tatsam-tadbhav
    level: advanced
    hi:
      stem: किस समूह के सभी शब्द तद्भव हैं?
      options:
        - साँझ, भीख, ओखली
        - साँझ, भिक्षा, ओखली
        - बिजली, मक्षिका, ऊँट
        - सावन, भादों, फाल्गुन
      solution: साँझ, भीख और ओखली क्रमशः संध्या, भिक्षा और उलूखल से बने हैं। भिक्षा, मक्षिका और फाल्गुन तत्सम हैं।
  - id: hindi-letters-and-words-071
    topicId: tatsam-tadbhav
    level: advanced
    hi:
      stem: ‘वृद्ध किसान ने आम के वृक्ष के नीचे अपना मस्तक झुकाया।’ इस वाक्य के कौन-से दोनों शब्द तद्भव हैं?
      options:
        - किसान और आम
        - वृद्ध और आम
        - किसान और वृक्ष
        - वृद्ध और वृक्ष
      solution: किसान ‘कृषाण’ से और आम ‘आम्र’ से बना है। वृद्ध, वृक्ष और मस्तक तत्सम हैं।
  - id: hindi-letters-and-words-072
    topicId: tatsam-tadbhav
    level: advanced
    hi:
      stem: |-
        कौन-से तत्सम-तद्भव युग्म सही हैं?
        1. शर्करा – शक्कर
        2. शृगाल – सियार
        3. वानर – बंदर
      options:
        - 1, 2 और 3
        - केवल 1 और 2
        - केवल 1 और 3
        - केवल 2 और 3
      solution: तीनों युग्म सही हैं। ‘शृगाल’ से ‘सियार’ बना है, जबकि मिलते-जुलते ‘शृंगार’ का तद्भव ‘सिंगार’ है।
  - id: hindi-letters-and-words-073
    topicId: tatsam-tadbhav
    level: advanced
    hi:
      stem: ‘यमुना’ से ‘जमुना’ बनने में जो ध्वनि-परिवर्तन हुआ है, वही किस युग्म में है?
      options:
        - योगी – जोगी
        - वधू – बहू
        - मुख – मुँह
        - ज्येष्ठ – जेठ
      solution: दोनों में आरंभ का ‘य’ बदलकर ‘ज’ हुआ है। ‘ज्येष्ठ’ में ज पहले से है और य का केवल लोप हुआ है।
  - id: hindi-letters-and-words-074
    topicId: upsarg-pratyay
    level: advanced
    hi:
      stem: ‘प्रत्युपकार’ शब्द में कौन-से उपसर्ग हैं?
      options:
        - प्रति और उप
        - प्र और उप
        - प्रति और अप
        - प्र और अति
      solution: प्रति + उप + कार = प्रत्युपकार, अर्थात् उपकार के बदले किया गया उपकार।
  - id: hindi-letters-and-words-075
    topicId: upsarg-pratyay
    level: advanced
    hi:
      stem: ‘दुर्व्यवहार’ शब्द में कुल कितने उपसर्ग हैं?
      options:
        - तीन
        - दो
        - एक
        - चार
      solution: दुर् + वि + अव + हार = दुर्व्यवहार। ‘वि’ और ‘अव’ संधि के कारण ‘व्यव’ दिखाई देते हैं।
  - id: hindi-letters-and-words-076
    topicId: upsarg-pratyay
    level: advanced
    hi:
      stem: किस समूह के सभी शब्दों में संतान का बोध कराने वाला (अपत्यवाचक) प्रत्यय है?
      options:
        - कौंतेय, राघव, दाशरथि
        - कौंतेय, लाघव, दाशरथि
        - पाथेय, पांडव, वासुदेव
        - गांगेय, गौरव, जानकी
      solution: ये क्रमशः कुंती, रघु और दशरथ की संतान के बोधक हैं। लाघव और गौरव भाववाचक हैं तथा पाथेय का अर्थ राह का भोजन है।
  - id: hindi-letters-and-words-077
    topicId: upsarg-pratyay
    level: advanced
    hi:
      stem: कौन-सा शब्द अपने प्रत्यय से सुमेलित नहीं है?
      options:
        - गायक – इक
        - लालिमा – इमा
        - कर्तव्य – तव्य
        - पुष्पित – इत
      solution: ‘गायक’ में कर्ता का बोध कराने वाला ‘अक’ प्रत्यय है, जैसे लेखक और पाठक में। ‘इक’ से धार्मिक जैसे विशेषण बनते हैं।
  - id: hindi-letters-and-words-078
    topicId: upsarg-pratyay
    level: advanced
    hi:
      stem: किस समूह के सभी शब्दों में ‘आई’ तद्धित प्रत्यय के रूप में आया है?
      options:
        - भलाई, चौड़ाई, पंडिताई
        - भलाई, पढ़ाई, पंडिताई
        - लड़ाई, सिलाई, चढ़ाई
        - बुराई, गहराई, कमाई
      solution: भला, चौड़ा और पंडित धातु नहीं हैं, अतः इनमें लगा ‘आई’ तद्धित है। पढ़ाई, लड़ाई और कमाई में यह धातु से जुड़ा कृत् प्रत्यय है।
  - id: hindi-letters-and-words-079
    topicId: upsarg-pratyay
    level: advanced
    hi:
      stem: |-
        कौन-से कथन सही हैं?
        1. ‘निरपराध’ में निर् और अप उपसर्ग हैं।
        2. ‘स्वागत’ में स्व उपसर्ग है।
        3. ‘पर्यावरण’ में परि और आ उपसर्ग हैं।
      options:
        - केवल 1 और 3
        - केवल 1 और 2
        - केवल 2 और 3
        - 1, 2 और 3
      solution: ‘स्वागत’ = सु + आगत, अतः उसमें ‘सु’ है, ‘स्व’ नहीं। निर् + अप + राध और परि + आ + वरण सही विभाजन हैं।
  - id: hindi-letters-and-words-080
    topicId: upsarg-pratyay
    level: advanced
    hi:
      stem: ‘अनौपचारिकता’ का सही विभाजन कौन-सा है?
      options:
        - अन् + उपचार + इक + ता
        - अनु + उपचार + इक + ता
        - अ + नौपचार + इक + ता
        - अन् + अपचार + इक + ता
      solution: उपचार + इक से ‘औपचारिक’ बना। उसमें निषेधसूचक ‘अन्’ और भाववाचक ‘ता’ जुड़े हैं।
  - id: hindi-letters-and-words-081
    topicId: varnamala
    level: easy
    reserved: true
    hi:
      stem: किस स्वर का कोई अलग मात्रा-चिह्न नहीं होता?
      options:
        - अ
        - इ
        - उ
        - ए
      solution: ‘अ’ व्यंजन में मिला रहता है, जैसे क् + अ = क। उसका अभाव दिखाने के लिए हल् चिह्न लगाते हैं।
  - id: hindi-letters-and-words-082
    topicId: tatsam-tadbhav
    level: easy
    reserved: true
    hi:
      stem: ‘घर’ का तत्सम रूप क्या है?
      options:
        - गृह
        - ग्रह
        - घट
        - भवन
      solution: ‘घर’ का तत्सम ‘गृह’ है। ‘ग्रह’ मंगल, शनि जैसे आकाशीय पिंडों को कहते हैं।
  - id: hindi-letters-and-words-083
    topicId: upsarg-pratyay
    level: medium
    reserved: true
    hi:
      stem: ‘दुर्गम’ शब्द में कौन-सा उपसर्ग है?
      options:
        - दुर्
        - दु
        - दुर्ग
        - दूर
      solution: दुर् + गम = दुर्गम, अर्थात् जहाँ जाना कठिन हो। ‘दुर्’ कठिन या बुरे का अर्थ देता है।
  - id: hindi-letters-and-words-084
    topicId: tatsam-tadbhav
    level: medium
    reserved: true
    hi:
      stem: ‘कच्छप’ का तद्भव रूप क्या है?
      options:
        - कछुआ
        - कछार
        - केंचुआ
        - कच्चा
      solution: ‘कच्छप’ से ‘कछुआ’ बना है। संस्कृत में इसे ‘कूर्म’ भी कहते हैं।
  - id: hindi-letters-and-words-085
    topicId: varnamala
    level: medium
    reserved: true
    hi:
      stem: किस शब्द में अनुनासिक स्वर है?
      options:
        - चाँद
        - चंदन
        - संत
        - अंक
      solution: चंद्रबिंदु अनुनासिकता का चिह्न है, जिसमें स्वर मुँह और नाक दोनों से बोला जाता है। शेष शब्दों में अनुस्वार है।
  - id: hindi-letters-and-words-086
    topicId: upsarg-pratyay
    level: hard
    reserved: true
    hi:
      stem: ‘अभ्यागत’ शब्द के आरंभ में कौन-सा उपसर्ग है?
      options:
        - अभि
        - अभ्य
        - अधि
        - अ
      solution: अभि + आगत = अभ्यागत, अर्थात् सामने आया हुआ अतिथि। ‘अभि’ का अर्थ ‘की ओर’ या ‘सामने’ है।
