id: sports-and-organisations
subjectId: gk
title:
  en: Sports, organisations and awards
  hi: खेल, संगठन एवं पुरस्कार
topics:
  - id: sports
    title:
      en: Sports
      hi: खेलकूद
  - id: organisations
    title:
      en: Organisations
      hi: संगठन
  - id: days-and-awards
    title:
      en: Days and awards
      hi: दिवस एवं पुरस्कार
questions:
  - id: sports-and-organisations-001
    topicId: sports
    level: easy
    en:
      stem: The Ranji Trophy belongs to which sport?
      options: [Cricket, Hockey, Football, Badminton]
      solution: It is India’s domestic first-class championship. It is named after Ranjitsinhji of Nawanagar.
    hi:
      stem: रणजी ट्रॉफी किस खेल से संबंधित है?
      options: [क्रिकेट, हॉकी, फुटबॉल, बैडमिंटन]
      solution: यह भारत की घरेलू प्रथम श्रेणी प्रतियोगिता है। इसका नाम नवानगर के रणजीतसिंहजी पर है।
  - id: sports-and-organisations-002
    topicId: sports
    level: easy
    en:
      stem: How many players of a kabaddi team are on court at the start of a match?
      options: [7, 6, 9, 11]
      solution: Each side starts with 7 players. Volleyball has 6 and kho-kho has 9.
    hi:
      stem: कबड्डी मैच के आरंभ में एक टीम के कितने खिलाड़ी मैदान में होते हैं?
      options: [7, 6, 9, 11]
      solution: हर टीम 7 खिलाड़ियों से आरंभ करती है। वॉलीबॉल में 6 और खो-खो में 9 खिलाड़ी होते हैं।
  - id: sports-and-organisations-003
    topicId: sports
    level: easy
    en:
      stem: How many rings are in the Olympic symbol?
      options: [Five, Four, Six, Seven]
      solution: The rings stand for the union of five inhabited regions of the world. They are blue, yellow, black, green and red.
    hi:
      stem: ओलंपिक प्रतीक में कितने छल्ले होते हैं?
      options: [पाँच, चार, छह, सात]
      solution: ये छल्ले विश्व के पाँच आबाद भूभागों की एकता दर्शाते हैं। इनके रंग नीला, पीला, काला, हरा और लाल हैं।
  - id: sports-and-organisations-004
    topicId: sports
    level: easy
    en:
      stem: Who captained India to the 1983 Cricket World Cup title?
      options: [Kapil Dev, Sunil Gavaskar, Mohinder Amarnath, Ravi Shastri]
      solution: Kapil Dev’s team beat the West Indies at Lord’s. Mohinder Amarnath was the player of the final.
    hi:
      stem: 1983 का क्रिकेट विश्व कप भारत ने किसकी कप्तानी में जीता?
      options: [कपिल देव, सुनील गावस्कर, मोहिंदर अमरनाथ, रवि शास्त्री]
      solution: कपिल देव की टीम ने लॉर्ड्स में वेस्टइंडीज को हराया। मोहिंदर अमरनाथ फाइनल के सर्वश्रेष्ठ खिलाड़ी रहे।
  - id: sports-and-organisations-005
    topicId: sports
    level: easy
    en:
      stem: Mary Kom is famous in which sport?
      options: [Boxing, Wrestling, Archery, Weightlifting]
      solution: The boxer from Manipur won six world titles. She also took an Olympic bronze in London.
    hi:
      stem: मैरी कॉम किस खेल के लिए प्रसिद्ध हैं?
      options: [मुक्केबाजी, कुश्ती, तीरंदाजी, भारोत्तोलन]
      solution: मणिपुर की इस मुक्केबाज ने छह विश्व खिताब जीते। उन्होंने लंदन ओलंपिक में कांस्य भी जीता।
  - id: sports-and-organisations-006
    topicId: sports
    level: easy
    en:
      stem: Which athlete was known as the Flying Sikh?
      options: [Milkha Singh, Balbir Singh, Ajit Pal Singh, Gurbachan Singh]
      solution: Milkha Singh was a champion quarter-miler. He narrowly missed a medal at the Rome Olympics of 1960.
    hi:
      stem: किस खिलाड़ी को ‘उड़न सिख’ कहा जाता था?
      options: [मिल्खा सिंह, बलबीर सिंह, अजीत पाल सिंह, गुरबचन सिंह]
      solution: मिल्खा सिंह चौथाई मील दौड़ के चैंपियन थे। 1960 के रोम ओलंपिक में वे बहुत कम अंतर से पदक चूके।
  - id: sports-and-organisations-007
    topicId: sports
    level: easy
    en:
      stem: The term ‘penalty corner’ is used in
      options: [hockey, cricket, tennis, basketball]
      solution: It is awarded mainly for a defender’s foul inside the striking circle. Teams often score from it with a drag flick.
    hi:
      stem: ‘पेनल्टी कॉर्नर’ शब्द किस खेल में प्रयुक्त होता है?
      options: [हॉकी, क्रिकेट, टेनिस, बास्केटबॉल]
      solution: यह मुख्यतः गोल के सामने के घेरे में रक्षक के फाउल पर मिलता है। टीमें इस पर प्रायः ड्रैग फ्लिक से गोल करती हैं।
  - id: sports-and-organisations-008
    topicId: organisations
    level: easy
    en:
      stem: Where is the headquarters of the United Nations?
      options: [New York, Geneva, Paris, Washington]
      solution: The General Assembly and the Security Council meet in New York. Geneva, Vienna and Nairobi have major UN offices.
    hi:
      stem: संयुक्त राष्ट्र का मुख्यालय कहाँ है?
      options: [न्यूयॉर्क, जिनेवा, पेरिस, वॉशिंगटन]
      solution: महासभा और सुरक्षा परिषद की बैठकें न्यूयॉर्क में होती हैं। जिनेवा, वियना और नैरोबी में इसके बड़े कार्यालय हैं।
  - id: sports-and-organisations-009
    topicId: organisations
    level: easy
    en:
      stem: In which city is ISRO headquartered?
      options: [Bengaluru, Hyderabad, Chennai, Ahmedabad]
      solution: ISRO, formed in 1969, is run from Bengaluru. Its rockets are launched from Sriharikota.
    hi:
      stem: इसरो का मुख्यालय किस शहर में है?
      options: [बेंगलुरु, हैदराबाद, चेन्नई, अहमदाबाद]
      solution: 1969 में बने इसरो का संचालन बेंगलुरु से होता है। इसके रॉकेट श्रीहरिकोटा से छोड़े जाते हैं।
  - id: sports-and-organisations-010
    topicId: organisations
    level: easy
    en:
      stem: Which UN body works chiefly for the welfare of children?
      options: [UNICEF, UNESCO, UNCTAD, UNIDO]
      solution: UNICEF was set up in 1946 to help children after the war. It supports immunisation, nutrition and schooling.
    hi:
      stem: संयुक्त राष्ट्र की कौन-सी संस्था मुख्यतः बाल कल्याण के लिए काम करती है?
      options: [यूनिसेफ, यूनेस्को, अंकटाड, यूनिडो]
      solution: यूनिसेफ 1946 में युद्ध प्रभावित बच्चों के लिए बना। यह टीकाकरण, पोषण और शिक्षा में सहायता देता है।
  - id: sports-and-organisations-011
    topicId: organisations
    level: easy
    en:
      stem: Which country is not a permanent member of the UN Security Council?
      options: [Germany, France, China, Russia]
      solution: The permanent members are China, France, Russia, the UK and the USA. Each has a veto.
    hi:
      stem: कौन-सा देश संयुक्त राष्ट्र सुरक्षा परिषद का स्थायी सदस्य नहीं है?
      options: [जर्मनी, फ्रांस, चीन, रूस]
      solution: चीन, फ्रांस, रूस, ब्रिटेन और अमेरिका स्थायी सदस्य हैं। हर एक के पास वीटो है।
  - id: sports-and-organisations-012
    topicId: organisations
    level: easy
    en:
      stem: The World Health Organization is headquartered in
      options: [Geneva, Rome, London, Brussels]
      solution: The WHO began work in Geneva in 1948. Its South-East Asia office is in New Delhi.
    hi:
      stem: विश्व स्वास्थ्य संगठन का मुख्यालय कहाँ है?
      options: [जिनेवा, रोम, लंदन, ब्रसेल्स]
      solution: इसने 1948 में जिनेवा से काम आरंभ किया। इसका दक्षिण-पूर्व एशिया कार्यालय नई दिल्ली में है।
  - id: sports-and-organisations-013
    topicId: organisations
    level: easy
    en:
      stem: Which organisation develops missiles for India’s armed forces?
      options: [DRDO, ICAR, ICMR, TRAI]
      solution: The Defence Research and Development Organisation was formed in 1958. Agni and Prithvi are among its missiles.
    hi:
      stem: भारतीय सेनाओं के लिए मिसाइलें कौन-सा संगठन विकसित करता है?
      options: [DRDO, ICAR, ICMR, TRAI]
      solution: रक्षा अनुसंधान एवं विकास संगठन 1958 में बना। अग्नि और पृथ्वी इसकी मिसाइलें हैं।
  - id: sports-and-organisations-014
    topicId: organisations
    level: easy
    en:
      stem: OPEC is an organisation of countries that export
      options: [petroleum, coal, wheat, iron ore]
      solution: Its members coordinate their oil output. It was founded at Baghdad in 1960.
    hi:
      stem: ओपेक किस वस्तु के निर्यातक देशों का संगठन है?
      options: [पेट्रोलियम, कोयला, गेहूँ, लौह अयस्क]
      solution: इसके सदस्य तेल उत्पादन में तालमेल रखते हैं। इसकी स्थापना 1960 में बगदाद में हुई।
  - id: sports-and-organisations-015
    topicId: days-and-awards
    level: easy
    en:
      stem: When is World Environment Day observed?
      options: [5 June, 22 April, 22 March, 16 September]
      solution: The date marks the opening of the Stockholm conference of 1972. Earth Day falls on 22 April.
    hi:
      stem: विश्व पर्यावरण दिवस कब मनाया जाता है?
      options: [5 जून, 22 अप्रैल, 22 मार्च, 16 सितंबर]
      solution: इसी तिथि को 1972 का स्टॉकहोम सम्मेलन आरंभ हुआ था। पृथ्वी दिवस 22 अप्रैल को होता है।
  - id: sports-and-organisations-016
    topicId: days-and-awards
    level: easy
    en:
      stem: Which is India’s highest civilian award?
      options: [Bharat Ratna, Padma Vibhushan, Padma Bhushan, Ashoka Chakra]
      solution: It was instituted in 1954, and its medal is shaped like a peepal leaf. The Padma Vibhushan ranks next.
    hi:
      stem: भारत का सर्वोच्च नागरिक सम्मान कौन-सा है?
      options: [भारत रत्न, पद्म विभूषण, पद्म भूषण, अशोक चक्र]
      solution: यह 1954 में आरंभ हुआ और इसका पदक पीपल के पत्ते के आकार का है। इसके बाद पद्म विभूषण आता है।
  - id: sports-and-organisations-017
    topicId: days-and-awards
    level: easy
    en:
      stem: When is the International Day of Yoga observed?
      options: [21 June, 21 May, 11 July, 12 August]
      solution: The UN adopted the day on India’s proposal. It was first observed in 2015.
    hi:
      stem: अंतरराष्ट्रीय योग दिवस कब मनाया जाता है?
      options: [21 जून, 21 मई, 11 जुलाई, 12 अगस्त]
      solution: संयुक्त राष्ट्र ने इसे भारत के प्रस्ताव पर अपनाया। यह पहली बार 2015 में मनाया गया।
  - id: sports-and-organisations-018
    topicId: days-and-awards
    level: easy
    en:
      stem: Teachers’ Day in India marks the birthday of
      options: [S. Radhakrishnan, Rajendra Prasad, Jawaharlal Nehru, Abul Kalam Azad]
      solution: The philosopher and President was born on 5 September. Azad’s birthday is National Education Day.
    hi:
      stem: भारत में शिक्षक दिवस किसके जन्मदिन पर मनाया जाता है?
      options: [एस. राधाकृष्णन, राजेंद्र प्रसाद, जवाहरलाल नेहरू, अबुल कलाम आजाद]
      solution: दार्शनिक और पूर्व राष्ट्रपति राधाकृष्णन का जन्म 5 सितंबर को हुआ था। आजाद का जन्मदिन राष्ट्रीय शिक्षा दिवस है।
  - id: sports-and-organisations-019
    topicId: days-and-awards
    level: easy
    en:
      stem: The Dadasaheb Phalke Award honours work in
      options: [cinema, literature, science, journalism]
      solution: It is India’s highest film honour. Devika Rani was its first recipient.
    hi:
      stem: दादासाहेब फाल्के पुरस्कार किस क्षेत्र में दिया जाता है?
      options: [सिनेमा, साहित्य, विज्ञान, पत्रकारिता]
      solution: यह भारत का सर्वोच्च फिल्म सम्मान है। इसे सबसे पहले देविका रानी ने पाया।
  - id: sports-and-organisations-020
    topicId: days-and-awards
    level: easy
    en:
      stem: Who was the first Indian to win a Nobel Prize?
      options: [Rabindranath Tagore, C. V. Raman, Amartya Sen, Har Gobind Khorana]
      solution: Tagore won the literature prize in 1913. Raman won the physics prize in 1930.
    hi:
      stem: नोबेल पुरस्कार पाने वाले पहले भारतीय कौन थे?
      options: [रवींद्रनाथ टैगोर, सी. वी. रमन, अमर्त्य सेन, हरगोविंद खुराना]
      solution: टैगोर को 1913 में साहित्य का पुरस्कार मिला। रमन को 1930 में भौतिकी का पुरस्कार मिला।
  - id: sports-and-organisations-021
    topicId: sports
    level: medium
    en:
      stem: Who won India’s first individual Olympic gold medal?
      options: [Abhinav Bindra, Neeraj Chopra, Sushil Kumar, Rajyavardhan Rathore]
      solution: Bindra won the air rifle event at Beijing in 2008. Rathore had won a shooting silver four years earlier.
    hi:
      stem: भारत के लिए पहला व्यक्तिगत ओलंपिक स्वर्ण पदक किसने जीता?
      options: [अभिनव बिंद्रा, नीरज चोपड़ा, सुशील कुमार, राज्यवर्धन राठौड़]
      solution: बिंद्रा ने 2008 में बीजिंग में एयर राइफल स्पर्धा जीती। राठौड़ ने चार वर्ष पहले निशानेबाजी में रजत जीता था।
  - id: sports-and-organisations-022
    topicId: sports
    level: medium
    en:
      stem: The Durand Cup is a tournament in
      options: [football, hockey, polo, table tennis]
      solution: First played at Shimla in 1888, it is Asia’s oldest football tournament. The armed forces organise it.
    hi:
      stem: डूरंड कप किस खेल की प्रतियोगिता है?
      options: [फुटबॉल, हॉकी, पोलो, टेबल टेनिस]
      solution: 1888 में शिमला से आरंभ हुई यह एशिया की सबसे पुरानी फुटबॉल प्रतियोगिता है। इसे सशस्त्र सेनाएँ आयोजित करती हैं।
  - id: sports-and-organisations-023
    topicId: sports
    level: medium
    en:
      stem: Which Grand Slam tennis tournament is played on clay?
      options: [French Open, Wimbledon, US Open, Australian Open]
      solution: It is held on the red clay of Roland Garros in Paris. Wimbledon uses grass and the other two hard courts.
    hi:
      stem: कौन-सी ग्रैंड स्लैम टेनिस प्रतियोगिता मिट्टी के कोर्ट पर खेली जाती है?
      options: [फ्रेंच ओपन, विंबलडन, यूएस ओपन, ऑस्ट्रेलियन ओपन]
      solution: यह पेरिस के रोलां गैरो की लाल मिट्टी पर होती है। विंबलडन घास पर और शेष दोनों हार्ड कोर्ट पर होती हैं।
  - id: sports-and-organisations-024
    topicId: sports
    level: medium
    en:
      stem: Which city hosted the first Asian Games?
      options: [New Delhi, Manila, Tokyo, Bangkok]
      solution: New Delhi held them in 1951. It hosted the Games again in 1982.
    hi:
      stem: पहले एशियाई खेल किस शहर में हुए?
      options: [नई दिल्ली, मनीला, टोक्यो, बैंकॉक]
      solution: ये 1951 में नई दिल्ली में हुए। इस शहर ने 1982 में फिर मेजबानी की।
  - id: sports-and-organisations-025
    topicId: sports
    level: medium
    en:
      stem: ‘Birdie’, ‘bogey’ and ‘putt’ are terms in
      options: [golf, polo, billiards, baseball]
      solution: A birdie is one stroke under par and a bogey one over. A putt is a gentle stroke on the green.
    hi:
      stem: ‘बर्डी’, ‘बोगी’ और ‘पट’ किस खेल के शब्द हैं?
      options: [गोल्फ, पोलो, बिलियर्ड्स, बेसबॉल]
      solution: बर्डी ‘पार’ से एक स्ट्रोक कम और बोगी एक अधिक है। पट ग्रीन पर लगाया गया हल्का स्ट्रोक है।
  - id: sports-and-organisations-026
    topicId: sports
    level: medium
    en:
      stem: Who was India’s first chess grandmaster?
      options: [Viswanathan Anand, Dibyendu Barua, Pravin Thipsay, Manuel Aaron]
      solution: Anand earned the title in 1988 and later became world champion. Manuel Aaron was India’s first International Master.
    hi:
      stem: भारत के पहले शतरंज ग्रैंडमास्टर कौन थे?
      options: [विश्वनाथन आनंद, दिब्येंदु बरुआ, प्रवीण थिप्से, मैनुअल आरोन]
      solution: आनंद ने 1988 में यह उपाधि पाई और बाद में विश्व चैंपियन बने। मैनुअल आरोन भारत के पहले इंटरनेशनल मास्टर थे।
  - id: sports-and-organisations-027
    topicId: sports
    level: medium
    en:
      stem: Who was the first Indian woman to win an Olympic medal?
      options: [Karnam Malleswari, Saina Nehwal, Sakshi Malik, Anju Bobby George]
      solution: She won a weightlifting bronze at Sydney in 2000. Sakshi Malik was the first Indian woman wrestler to win a medal.
    hi:
      stem: ओलंपिक पदक जीतने वाली पहली भारतीय महिला कौन थीं?
      options: [कर्णम मल्लेश्वरी, साइना नेहवाल, साक्षी मलिक, अंजू बॉबी जॉर्ज]
      solution: उन्होंने 2000 में सिडनी में भारोत्तोलन का कांस्य जीता। साक्षी मलिक पदक जीतने वाली पहली भारतीय महिला पहलवान थीं।
  - id: sports-and-organisations-028
    topicId: organisations
    level: medium
    en:
      stem: Where is the SAARC Secretariat?
      options: [Kathmandu, Dhaka, Colombo, New Delhi]
      solution: The Secretariat is in Nepal’s capital. SAARC itself was founded at Dhaka in 1985.
    hi:
      stem: सार्क का सचिवालय कहाँ है?
      options: [काठमांडू, ढाका, कोलंबो, नई दिल्ली]
      solution: इसका सचिवालय नेपाल की राजधानी में है। सार्क की स्थापना 1985 में ढाका में हुई थी।
  - id: sports-and-organisations-029
    topicId: organisations
    level: medium
    en:
      stem: The International Court of Justice sits at
      options: [The Hague, Geneva, Vienna, Strasbourg]
      solution: It meets in the Peace Palace in the Netherlands. Its 15 judges serve terms of nine years.
    hi:
      stem: अंतरराष्ट्रीय न्यायालय कहाँ स्थित है?
      options: [द हेग, जिनेवा, वियना, स्ट्रासबर्ग]
      solution: यह नीदरलैंड के पीस पैलेस में बैठता है। इसके 15 न्यायाधीशों का कार्यकाल नौ वर्ष होता है।
  - id: sports-and-organisations-030
    topicId: organisations
    level: medium
    en:
      stem: Who founded the Red Cross movement?
      options: [Henry Dunant, Robert Baden-Powell, Florence Nightingale, Peter Benenson]
      solution: Dunant was moved by the wounded at the Battle of Solferino. Baden-Powell founded the Scouts.
    hi:
      stem: रेड क्रॉस आंदोलन की स्थापना किसने की?
      options: [हेनरी ड्यूनेंट, रॉबर्ट बेडेन-पॉवेल, फ्लोरेंस नाइटिंगेल, पीटर बेनेन्सन]
      solution: सोल्फेरिनो युद्ध के घायलों को देखकर ड्यूनेंट को यह प्रेरणा मिली। बेडेन-पॉवेल ने स्काउट आंदोलन चलाया।
  - id: sports-and-organisations-031
    topicId: organisations
    level: medium
    en:
      stem: Which organisation maintains the list of World Heritage Sites?
      options: [UNESCO, UNEP, UNDP, UNHCR]
      solution: UNESCO, based in Paris, deals with education, science and culture. It lists cultural, natural and mixed sites.
    hi:
      stem: विश्व धरोहर स्थलों की सूची कौन-सा संगठन रखता है?
      options: [UNESCO, UNEP, UNDP, UNHCR]
      solution: पेरिस स्थित यूनेस्को शिक्षा, विज्ञान और संस्कृति से जुड़ा है। यह सांस्कृतिक, प्राकृतिक और मिश्रित स्थल सूचीबद्ध करता है।
  - id: sports-and-organisations-032
    topicId: organisations
    level: medium
    en:
      stem: The Quad consists of India, the USA, Japan and
      options: [Australia, France, South Korea, Indonesia]
      solution: The four cooperate in the Indo-Pacific region. Their navies also join in the Malabar exercise.
    hi:
      stem: क्वाड में भारत, अमेरिका और जापान के साथ कौन-सा देश है?
      options: [ऑस्ट्रेलिया, फ्रांस, दक्षिण कोरिया, इंडोनेशिया]
      solution: ये चारों हिंद-प्रशांत क्षेत्र में सहयोग करते हैं। इनकी नौसेनाएँ मालाबार अभ्यास में भी भाग लेती हैं।
  - id: sports-and-organisations-033
    topicId: organisations
    level: medium
    en:
      stem: Where is the Indian Military Academy?
      options: [Dehradun, Khadakwasla, Ezhimala, Dundigal]
      solution: It has trained Army officers at Dehradun since 1932. The National Defence Academy is at Khadakwasla.
    hi:
      stem: भारतीय सैन्य अकादमी कहाँ है?
      options: [देहरादून, खड़कवासला, एझिमाला, डुंडीगल]
      solution: यह 1932 से देहरादून में थलसेना के अधिकारियों को प्रशिक्षण देती है। राष्ट्रीय रक्षा अकादमी खड़कवासला में है।
  - id: sports-and-organisations-034
    topicId: organisations
    level: medium
    en:
      stem: Where is the headquarters of Interpol?
      options: [Lyon, Berlin, Madrid, Zurich]
      solution: Interpol links national police forces from Lyon in France. The CBI is its contact agency in India.
    hi:
      stem: इंटरपोल का मुख्यालय कहाँ है?
      options: [ल्योन, बर्लिन, मैड्रिड, ज्यूरिख]
      solution: इंटरपोल फ्रांस के ल्योन से देशों की पुलिस को जोड़ता है। भारत में इसकी संपर्क एजेंसी सीबीआई है।
  - id: sports-and-organisations-035
    topicId: days-and-awards
    level: medium
    en:
      stem: National Science Day, 28 February, commemorates
      options: [the discovery of the Raman effect, the birth of Homi Jehangir Bhabha, the launch of the Aryabhata satellite, the first nuclear test at Pokhran]
      solution: C. V. Raman announced the effect on this date in 1928. It is not his birthday.
    hi:
      stem: 28 फरवरी का राष्ट्रीय विज्ञान दिवस किसकी स्मृति में मनाया जाता है?
      options: [रमन प्रभाव की खोज, होमी भाभा का जन्म, आर्यभट उपग्रह का प्रक्षेपण, पोखरण का पहला परमाणु परीक्षण]
      solution: सी. वी. रमन ने 1928 में इसी दिन इस प्रभाव की घोषणा की थी। यह उनका जन्मदिन नहीं है।
  - id: sports-and-organisations-036
    topicId: days-and-awards
    level: medium
    en:
      stem: The Dronacharya Award is given to
      options: [sports coaches, school teachers, army instructors, match referees]
      solution: Instituted in 1985, it honours coaches whose trainees excel internationally. Players receive the Arjuna Award.
    hi:
      stem: द्रोणाचार्य पुरस्कार किन्हें दिया जाता है?
      options: [खेल प्रशिक्षक, विद्यालय शिक्षक, सैन्य प्रशिक्षक, मैच रेफरी]
      solution: 1985 में आरंभ यह पुरस्कार अंतरराष्ट्रीय स्तर के खिलाड़ी तैयार करने वालों को मिलता है। खिलाड़ियों को अर्जुन पुरस्कार मिलता है।
  - id: sports-and-organisations-037
    topicId: days-and-awards
    level: medium
    en:
      stem: National Youth Day marks the birthday of
      options: [Swami Vivekananda, Bhagat Singh, Subhas Chandra Bose, Rajiv Gandhi]
      solution: Vivekananda was born on 12 January 1863. Bose’s birthday is observed as Parakram Diwas.
    hi:
      stem: राष्ट्रीय युवा दिवस किसकी जयंती पर मनाया जाता है?
      options: [स्वामी विवेकानंद, भगत सिंह, सुभाष चंद्र बोस, राजीव गांधी]
      solution: विवेकानंद का जन्म 12 जनवरी 1863 को हुआ था। बोस की जयंती पराक्रम दिवस कहलाती है।
  - id: sports-and-organisations-038
    topicId: days-and-awards
    level: medium
    en:
      stem: When is Human Rights Day observed?
      options: [10 December, 1 December, 24 October, 26 November]
      solution: The Universal Declaration of Human Rights was adopted on this date in 1948. World AIDS Day is 1 December.
    hi:
      stem: मानवाधिकार दिवस कब मनाया जाता है?
      options: [10 दिसंबर, 1 दिसंबर, 24 अक्टूबर, 26 नवंबर]
      solution: 1948 में इसी दिन मानवाधिकारों की सार्वभौम घोषणा स्वीकार हुई। विश्व एड्स दिवस 1 दिसंबर को होता है।
  - id: sports-and-organisations-039
    topicId: days-and-awards
    level: medium
    en:
      stem: In which subject is no Nobel Prize awarded?
      options: [Mathematics, Chemistry, Literature, Medicine]
      solution: Alfred Nobel’s will left out mathematics. Its top honours are the Fields Medal and the Abel Prize.
    hi:
      stem: किस विषय में नोबेल पुरस्कार नहीं दिया जाता?
      options: [गणित, रसायन, साहित्य, चिकित्सा]
      solution: अल्फ्रेड नोबेल की वसीयत में गणित नहीं था। इसके शीर्ष सम्मान फील्ड्स मेडल और एबेल पुरस्कार हैं।
  - id: sports-and-organisations-040
    topicId: days-and-awards
    level: medium
    en:
      stem: Which is India’s highest peacetime gallantry award?
      options: [Ashoka Chakra, Kirti Chakra, Shaurya Chakra, Maha Vir Chakra]
      solution: It honours bravery away from the battlefield and is open to civilians. The Kirti Chakra and Shaurya Chakra follow it.
    hi:
      stem: भारत का सर्वोच्च शांतिकालीन वीरता पुरस्कार कौन-सा है?
      options: [अशोक चक्र, कीर्ति चक्र, शौर्य चक्र, महावीर चक्र]
      solution: यह युद्धभूमि से बाहर की वीरता के लिए है और नागरिकों को भी मिल सकता है। इसके बाद कीर्ति चक्र और शौर्य चक्र आते हैं।
  - id: sports-and-organisations-041
    topicId: sports
    level: hard
    en:
      stem: At which Olympics did India win its first hockey gold?
      options: [Amsterdam 1928, Los Angeles 1932, Berlin 1936, London 1948]
      solution: The team of 1928 conceded no goal in the tournament. It began a run of six successive golds.
    hi:
      stem: भारत ने हॉकी का पहला स्वर्ण किस ओलंपिक में जीता?
      options: [एम्स्टर्डम 1928, लॉस एंजिलिस 1932, बर्लिन 1936, लंदन 1948]
      solution: 1928 की टीम ने पूरी प्रतियोगिता में एक भी गोल नहीं खाया। यहीं से लगातार छह स्वर्ण का क्रम आरंभ हुआ।
  - id: sports-and-organisations-042
    topicId: sports
    level: hard
    en:
      stem: K. D. Jadhav won a bronze at the 1952 Olympics in
      options: [wrestling, boxing, shooting, weightlifting]
      solution: His freestyle medal at Helsinki was independent India’s first individual Olympic medal. The next came from Leander Paes in 1996.
    hi:
      stem: के. डी. जाधव ने 1952 के ओलंपिक में किस खेल में कांस्य जीता?
      options: [कुश्ती, मुक्केबाजी, निशानेबाजी, भारोत्तोलन]
      solution: हेलसिंकी का यह पदक स्वतंत्र भारत का पहला व्यक्तिगत ओलंपिक पदक था। अगला व्यक्तिगत पदक लिएंडर पेस ने 1996 में जीता।
  - id: sports-and-organisations-043
    topicId: sports
    level: hard
    en:
      stem: A period of play called a ‘chukker’ belongs to
      options: [polo, rugby, squash, water polo]
      solution: A chukker lasts about seven minutes, after which riders change ponies. Modern polo grew from a game of Manipur.
    hi:
      stem: खेल की अवधि के लिए ‘चक्कर’ (चकर) शब्द किस खेल में प्रयुक्त होता है?
      options: [पोलो, रग्बी, स्क्वैश, वाटर पोलो]
      solution: एक चक्कर लगभग सात मिनट का होता है, जिसके बाद घोड़े बदले जाते हैं। आधुनिक पोलो मणिपुर के खेल से विकसित हुआ।
  - id: sports-and-organisations-044
    topicId: sports
    level: hard
    en:
      stem: What is the official length of a marathon?
      options: [42.195 km, 41.295 km, 40.195 km, 42.915 km]
      solution: This distance was first run at the London Olympics of 1908. It later became the standard.
    hi:
      stem: मैराथन दौड़ की आधिकारिक दूरी कितनी है?
      options: [42.195 km, 41.295 km, 40.195 km, 42.915 km]
      solution: यह दूरी पहली बार 1908 के लंदन ओलंपिक में दौड़ी गई। बाद में यही मानक बनी।
  - id: sports-and-organisations-045
    topicId: sports
    level: hard
    en:
      stem: Who was the first Indian to win the All England badminton singles title?
      options: [Prakash Padukone, Pullela Gopichand, Nandu Natekar, Syed Modi]
      solution: Padukone won it in 1980. Gopichand repeated the feat in 2001.
    hi:
      stem: ऑल इंग्लैंड बैडमिंटन का एकल खिताब जीतने वाले पहले भारतीय कौन थे?
      options: [प्रकाश पादुकोण, पुलेला गोपीचंद, नंदू नाटेकर, सैयद मोदी]
      solution: पादुकोण ने इसे 1980 में जीता। गोपीचंद ने 2001 में यह उपलब्धि दोहराई।
  - id: sports-and-organisations-046
    topicId: sports
    level: hard
    en:
      stem: Which country hosted and won the first FIFA World Cup?
      options: [Uruguay, Brazil, Italy, Argentina]
      solution: Uruguay beat Argentina at Montevideo in 1930. Italy hosted and won the next edition.
    hi:
      stem: पहले फीफा विश्व कप का मेजबान और विजेता कौन-सा देश था?
      options: [उरुग्वे, ब्राजील, इटली, अर्जेंटीना]
      solution: उरुग्वे ने 1930 में मोंटेवीडियो में अर्जेंटीना को हराया। अगले संस्करण का मेजबान और विजेता इटली था।
  - id: sports-and-organisations-047
    topicId: sports
    level: hard
    en:
      stem: In which sport does a ‘libero’ wear a different jersey and specialise in defence?
      options: [Volleyball, Basketball, Handball, Baseball]
      solution: The libero plays in the back row and receives serves and spikes. This player may not block.
    hi:
      stem: किस खेल में ‘लिबरो’ अलग रंग की जर्सी पहनने वाला रक्षा विशेषज्ञ होता है?
      options: [वॉलीबॉल, बास्केटबॉल, हैंडबॉल, बेसबॉल]
      solution: लिबरो पिछली पंक्ति में सर्विस और स्मैश रोकता है। उसे नेट पर ब्लॉक करने की अनुमति नहीं होती।
  - id: sports-and-organisations-048
    topicId: organisations
    level: hard
    en:
      stem: Who was the first Secretary-General of the United Nations?
      options: [Trygve Lie, Dag Hammarskjöld, U Thant, Kurt Waldheim]
      solution: Trygve Lie of Norway took office in 1946. U Thant of Burma was the first Asian in the post.
    hi:
      stem: संयुक्त राष्ट्र के पहले महासचिव कौन थे?
      options: [त्रिग्वे ली, डैग हैमरशोल्ड, यू थांट, कुर्त वाल्डहाइम]
      solution: नॉर्वे के त्रिग्वे ली ने 1946 में पद सँभाला। बर्मा के यू थांट इस पद पर पहले एशियाई थे।
  - id: sports-and-organisations-049
    topicId: organisations
    level: hard
    en:
      stem: Which country is not a member of BIMSTEC?
      options: [Maldives, Thailand, Bhutan, Sri Lanka]
      solution: The members are Bangladesh, Bhutan, India, Myanmar, Nepal, Sri Lanka and Thailand. The secretariat is in Dhaka.
    hi:
      stem: कौन-सा देश बिम्सटेक का सदस्य नहीं है?
      options: [मालदीव, थाईलैंड, भूटान, श्रीलंका]
      solution: बांग्लादेश, भूटान, भारत, म्यांमार, नेपाल, श्रीलंका और थाईलैंड इसके सदस्य हैं। सचिवालय ढाका में है।
  - id: sports-and-organisations-050
    topicId: organisations
    level: hard
    en:
      stem: Where is the International Solar Alliance headquartered?
      options: [Gurugram, Gandhinagar, Abu Dhabi, Paris]
      solution: India and France launched it at the Paris climate conference in 2015. Its office is in Gurugram, Haryana.
    hi:
      stem: अंतरराष्ट्रीय सौर गठबंधन का मुख्यालय कहाँ है?
      options: [गुरुग्राम, गांधीनगर, अबू धाबी, पेरिस]
      solution: भारत और फ्रांस ने इसे 2015 के पेरिस जलवायु सम्मेलन में आरंभ किया। इसका कार्यालय हरियाणा के गुरुग्राम में है।
  - id: sports-and-organisations-051
    topicId: organisations
    level: hard
    en:
      stem: Where was the first summit of the Non-Aligned Movement held?
      options: [Belgrade, Bandung, Cairo, New Delhi]
      solution: Tito hosted it in 1961. The Bandung conference of 1955 was a forerunner, not a summit of the movement.
    hi:
      stem: गुटनिरपेक्ष आंदोलन का पहला शिखर सम्मेलन कहाँ हुआ?
      options: [बेलग्रेड, बांडुंग, काहिरा, नई दिल्ली]
      solution: 1961 में टीटो ने इसकी मेजबानी की। 1955 का बांडुंग सम्मेलन इसकी पृष्ठभूमि था, शिखर सम्मेलन नहीं।
  - id: sports-and-organisations-052
    topicId: organisations
    level: hard
    en:
      stem: Which of these UN agencies was founded in 1919, before the UN itself?
      options: [ILO, FAO, ICAO, IMO]
      solution: The International Labour Organization was created by the Treaty of Versailles. Governments, employers and workers all have a voice in it.
    hi:
      stem: संयुक्त राष्ट्र की कौन-सी एजेंसी उससे भी पहले, 1919 में बनी थी?
      options: [ILO, FAO, ICAO, IMO]
      solution: अंतरराष्ट्रीय श्रम संगठन वर्साय की संधि से बना। इसमें सरकारों, नियोक्ताओं और श्रमिकों, तीनों का प्रतिनिधित्व है।
  - id: sports-and-organisations-053
    topicId: organisations
    level: hard
    en:
      stem: Where is India’s National Institute of Oceanography headquartered?
      options: [Goa, Kochi, Chennai, Visakhapatnam]
      solution: This CSIR laboratory is at Dona Paula in Goa. Chennai has the separate National Institute of Ocean Technology.
    hi:
      stem: राष्ट्रीय समुद्र विज्ञान संस्थान का मुख्यालय कहाँ है?
      options: [गोवा, कोच्चि, चेन्नई, विशाखापत्तनम]
      solution: सीएसआईआर की यह प्रयोगशाला गोवा के डोना पाउला में है। चेन्नई में इससे अलग राष्ट्रीय समुद्र प्रौद्योगिकी संस्थान है।
  - id: sports-and-organisations-054
    topicId: organisations
    level: hard
    en:
      stem: In which year did India become a full member of the Shanghai Cooperation Organisation?
      options: [2017, 2001, 2005, 2012]
      solution: India and Pakistan joined at the Astana summit of 2017. India had been an observer since 2005.
    hi:
      stem: भारत किस वर्ष शंघाई सहयोग संगठन का पूर्ण सदस्य बना?
      options: [2017, 2001, 2005, 2012]
      solution: भारत और पाकिस्तान 2017 के अस्ताना सम्मेलन में सदस्य बने। भारत 2005 से पर्यवेक्षक था।
  - id: sports-and-organisations-055
    topicId: days-and-awards
    level: hard
    en:
      stem: Who received the first Param Vir Chakra?
      options: [Somnath Sharma, Abdul Hamid, Albert Ekka, Shaitan Singh]
      solution: Major Somnath Sharma fell at Badgam in November 1947 while defending Srinagar airfield. Abdul Hamid was honoured for the war of 1965.
    hi:
      stem: पहला परमवीर चक्र किसे मिला?
      options: [सोमनाथ शर्मा, अब्दुल हमीद, अल्बर्ट एक्का, शैतान सिंह]
      solution: मेजर सोमनाथ शर्मा नवंबर 1947 में श्रीनगर हवाई अड्डे की रक्षा करते हुए बडगाम में शहीद हुए। अब्दुल हमीद को यह 1965 के युद्ध के लिए मिला।
  - id: sports-and-organisations-056
    topicId: days-and-awards
    level: hard
    en:
      stem: The Kalinga Prize, given by UNESCO, honours work in which field?
      options: [Popularising science, Conserving monuments, Promoting adult literacy, Defending press freedom]
      solution: It honours people who explain science to the public, and was founded with a donation from Biju Patnaik of Odisha. Louis de Broglie was the first winner, in 1952.
    hi:
      stem: यूनेस्को का कलिंग पुरस्कार किस क्षेत्र में योगदान के लिए दिया जाता है?
      options: [विज्ञान का लोकप्रियकरण, प्राचीन स्मारकों का संरक्षण, प्रौढ़ साक्षरता का प्रसार, प्रेस की स्वतंत्रता की रक्षा]
      solution: यह आम लोगों तक विज्ञान पहुँचाने वालों को मिलता है और ओडिशा के बीजू पटनायक के दान से आरंभ हुआ। 1952 में लुई दे ब्रॉग्ली इसके पहले विजेता बने।
  - id: sports-and-organisations-057
    topicId: days-and-awards
    level: hard
    en:
      stem: Who was the first Indian to win an Oscar?
      options: [Bhanu Athaiya, Satyajit Ray, A. R. Rahman, Resul Pookutty]
      solution: She won in 1983 for the costumes of the film Gandhi. Ray received an honorary Oscar in 1992.
    hi:
      stem: ऑस्कर जीतने वाली पहली भारतीय हस्ती कौन थी?
      options: [भानु अथैया, सत्यजित राय, ए. आर. रहमान, रेसुल पूकुट्टी]
      solution: उन्हें 1983 में फिल्म ‘गांधी’ की वेशभूषा के लिए पुरस्कार मिला। राय को 1992 में मानद ऑस्कर मिला।
  - id: sports-and-organisations-058
    topicId: days-and-awards
    level: hard
    en:
      stem: National Statistics Day, 29 June, honours
      options: [P. C. Mahalanobis, Srinivasa Ramanujan, C. R. Rao, M. Visvesvaraya]
      solution: Mahalanobis founded the Indian Statistical Institute. Ramanujan’s birthday is National Mathematics Day.
    hi:
      stem: 29 जून का राष्ट्रीय सांख्यिकी दिवस किसके सम्मान में मनाया जाता है?
      options: [पी. सी. महालनोबिस, श्रीनिवास रामानुजन, सी. आर. राव, एम. विश्वेश्वरैया]
      solution: महालनोबिस ने भारतीय सांख्यिकी संस्थान की स्थापना की। रामानुजन का जन्मदिन राष्ट्रीय गणित दिवस है।
  - id: sports-and-organisations-059
    topicId: days-and-awards
    level: hard
    en:
      stem: Who was the first recipient of the Khel Ratna award?
      options: [Viswanathan Anand, Geet Sethi, Sachin Tendulkar, Karnam Malleswari]
      solution: Anand received it for 1991–92. The award now bears the name of Major Dhyan Chand.
    hi:
      stem: खेल रत्न पुरस्कार सबसे पहले किसे मिला?
      options: [विश्वनाथन आनंद, गीत सेठी, सचिन तेंदुलकर, कर्णम मल्लेश्वरी]
      solution: आनंद को यह 1991–92 के लिए मिला। अब यह पुरस्कार मेजर ध्यानचंद के नाम पर है।
  - id: sports-and-organisations-060
    topicId: days-and-awards
    level: hard
    en:
      stem: The Pritzker Prize is awarded in which field?
      options: [Architecture, Journalism, Mathematics, Photography]
      solution: B. V. Doshi became its first Indian winner in 2018. The similar-sounding Pulitzer honours journalism and letters.
    hi:
      stem: प्रित्जकर पुरस्कार किस क्षेत्र में दिया जाता है?
      options: [वास्तुकला, पत्रकारिता, गणित, फोटोग्राफी]
      solution: बी. वी. दोशी 2018 में इसके पहले भारतीय विजेता बने। मिलते नाम वाला पुलित्जर पत्रकारिता और साहित्य के लिए है।
  - id: sports-and-organisations-061
    topicId: sports
    level: advanced
    en:
      stem: The Uber Cup, Davis Cup and Ryder Cup belong respectively to
      options: ["badminton, tennis, golf", "badminton, hockey, polo", "table tennis, tennis, polo", "table tennis, hockey, golf"]
      solution: The Uber Cup is for women’s badminton teams and the Davis Cup for men’s tennis teams. Europe and the USA contest the Ryder Cup in golf.
    hi:
      stem: उबेर कप, डेविस कप और राइडर कप क्रमशः किन खेलों से संबंधित हैं?
      options: ["बैडमिंटन, टेनिस, गोल्फ", "बैडमिंटन, हॉकी, पोलो", "टेबल टेनिस, टेनिस, पोलो", "टेबल टेनिस, हॉकी, गोल्फ"]
      solution: उबेर कप महिला बैडमिंटन और डेविस कप पुरुष टेनिस टीमों का है। गोल्फ का राइडर कप यूरोप और अमेरिका के बीच होता है।
  - id: sports-and-organisations-062
    topicId: sports
    level: advanced
    en:
      stem: "Arrange these Summer Olympics from earliest to latest.\nP. Atlanta\nQ. Beijing\nR. Rio de Janeiro\nS. Sydney"
      options: [P–S–Q–R, P–Q–S–R, S–P–R–Q, S–R–P–Q]
      solution: Atlanta hosted in 1996 and Sydney in 2000. Beijing followed in 2008 and Rio in 2016.
    hi:
      stem: "इन ग्रीष्मकालीन ओलंपिक खेलों को पहले से बाद के क्रम में रखिए।\nP. अटलांटा\nQ. बीजिंग\nR. रियो डि जेनेरो\nS. सिडनी"
      options: [P–S–Q–R, P–Q–S–R, S–P–R–Q, S–R–P–Q]
      solution: अटलांटा ने 1996 और सिडनी ने 2000 में मेजबानी की। इसके बाद बीजिंग ने 2008 और रियो ने 2016 में की।
  - id: sports-and-organisations-063
    topicId: sports
    level: advanced
    en:
      stem: "Which of these statements about the Olympics is or are correct?\nI. The first modern Games were held in Athens.\nII. Women competed at those first Games.\nIII. The International Olympic Committee is based in Geneva."
      options: [I only, I and III only, II and III only, I and II only]
      solution: Athens held the Games of 1896, and the committee is based in Lausanne. Women first competed at Paris in 1900.
    hi:
      stem: "ओलंपिक के बारे में कौन-सा/से कथन सही है/हैं?\nI. पहले आधुनिक खेल एथेंस में हुए।\nII. उन पहले खेलों में महिलाओं ने भाग लिया।\nIII. अंतरराष्ट्रीय ओलंपिक समिति का मुख्यालय जिनेवा में है।"
      options: [केवल I, केवल I और III, केवल II और III, केवल I और II]
      solution: 1896 के खेल एथेंस में हुए और समिति लुसाने में है। महिलाओं ने पहली बार 1900 में पेरिस में भाग लिया।
  - id: sports-and-organisations-064
    topicId: sports
    level: advanced
    en:
      stem: The Barabati, Holkar and Chepauk stadiums are respectively in
      options: ["Cuttack, Indore, Chennai", "Cuttack, Gwalior, Kochi", "Ranchi, Indore, Kochi", "Ranchi, Gwalior, Chennai"]
      solution: Barabati is in Cuttack, and Holkar is named after Indore’s ruling house. Chepauk is Chennai’s M. A. Chidambaram Stadium.
    hi:
      stem: बाराबती, होल्कर और चेपॉक स्टेडियम क्रमशः कहाँ हैं?
      options: ["कटक, इंदौर, चेन्नई", "कटक, ग्वालियर, कोच्चि", "राँची, इंदौर, कोच्चि", "राँची, ग्वालियर, चेन्नई"]
      solution: बाराबती कटक में है और होल्कर का नाम इंदौर के राजघराने पर है। चेपॉक चेन्नई का एम. ए. चिदंबरम स्टेडियम है।
  - id: sports-and-organisations-065
    topicId: sports
    level: advanced
    en:
      stem: "Which of these statements about Indian men’s cricket is or are correct?\nI. C. K. Nayudu led India in its first Test.\nII. Anil Kumble took all ten wickets in a Test innings.\nIII. Virender Sehwag made India’s first Test triple century."
      options: [All three, I and II only, II and III only, II only]
      solution: Nayudu led at Lord’s in 1932, and Kumble’s ten came against Pakistan in 1999. The first triple century was Virender Sehwag’s.
    hi:
      stem: "भारतीय पुरुष क्रिकेट के बारे में कौन-सा/से कथन सही है/हैं?\nI. पहले टेस्ट में सी. के. नायडू कप्तान थे।\nII. अनिल कुंबले ने टेस्ट पारी में सभी दस विकेट लिए।\nIII. भारत का पहला टेस्ट तिहरा शतक वीरेंद्र सहवाग ने बनाया।"
      options: [तीनों, केवल I और II, केवल II और III, केवल II]
      solution: नायडू 1932 में लॉर्ड्स में कप्तान थे और कुंबले ने 1999 में पाकिस्तान के दस विकेट लिए। पहला तिहरा शतक वीरेंद्र सहवाग का था।
  - id: sports-and-organisations-066
    topicId: sports
    level: advanced
    en:
      stem: Deepika Kumari, Dipa Karmakar and Bhavani Devi are known respectively for
      options: ["archery, gymnastics, fencing", "archery, swimming, rowing", "shooting, gymnastics, rowing", "shooting, swimming, fencing"]
      solution: Deepika is an archer from Jharkhand and Dipa a gymnast from Tripura. Bhavani Devi was India’s first Olympic fencer.
    hi:
      stem: दीपिका कुमारी, दीपा करमाकर और भवानी देवी क्रमशः किन खेलों से जुड़ी हैं?
      options: ["तीरंदाजी, जिम्नास्टिक, तलवारबाजी", "तीरंदाजी, तैराकी, नौकायन", "निशानेबाजी, जिम्नास्टिक, नौकायन", "निशानेबाजी, तैराकी, तलवारबाजी"]
      solution: दीपिका झारखंड की तीरंदाज और दीपा त्रिपुरा की जिम्नास्ट हैं। भवानी देवी ओलंपिक में खेलने वाली पहली भारतीय तलवारबाज थीं।
  - id: sports-and-organisations-067
    topicId: sports
    level: advanced
    en:
      stem: ‘Playing It My Way’, ‘Ace Against Odds’ and ‘Golden Girl’ are the life stories respectively of
      options: ["Tendulkar, Sania Mirza, P. T. Usha", "Tendulkar, Saina Nehwal, Mary Kom", "Gavaskar, Sania Mirza, Mary Kom", "Gavaskar, Saina Nehwal, P. T. Usha"]
      solution: These are the autobiographies of Sachin Tendulkar, Sania Mirza and P. T. Usha. Gavaskar wrote ‘Sunny Days’ and Mary Kom ‘Unbreakable’.
    hi:
      stem: ‘प्लेइंग इट माई वे’, ‘ऐस अगेंस्ट ऑड्स’ और ‘गोल्डन गर्ल’ क्रमशः किनकी आत्मकथाएँ हैं?
      options: ["तेंदुलकर, सानिया मिर्जा, पी. टी. उषा", "तेंदुलकर, साइना नेहवाल, मैरी कॉम", "गावस्कर, सानिया मिर्जा, मैरी कॉम", "गावस्कर, साइना नेहवाल, पी. टी. उषा"]
      solution: ये सचिन तेंदुलकर, सानिया मिर्जा और पी. टी. उषा की आत्मकथाएँ हैं। गावस्कर ने ‘सनी डेज’ और मैरी कॉम ने ‘अनब्रेकेबल’ लिखी।
  - id: sports-and-organisations-068
    topicId: organisations
    level: advanced
    en:
      stem: The FAO, the IAEA and UNEP are headquartered respectively in
      options: ["Rome, Vienna, Nairobi", "Rome, Geneva, Montreal", "Paris, Vienna, Montreal", "Paris, Geneva, Nairobi"]
      solution: The food agency is in Rome and the atomic energy agency in Vienna. The environment programme is in Nairobi, Kenya.
    hi:
      stem: FAO, IAEA और UNEP के मुख्यालय क्रमशः कहाँ हैं?
      options: ["रोम, वियना, नैरोबी", "रोम, जिनेवा, मॉन्ट्रियल", "पेरिस, वियना, मॉन्ट्रियल", "पेरिस, जिनेवा, नैरोबी"]
      solution: खाद्य एवं कृषि संगठन रोम में और परमाणु ऊर्जा एजेंसी वियना में है। पर्यावरण कार्यक्रम केन्या के नैरोबी में है।
  - id: sports-and-organisations-069
    topicId: organisations
    level: advanced
    en:
      stem: "Arrange these by year of founding, earliest first.\nP. ASEAN\nQ. NATO\nR. WTO\nS. SAARC"
      options: [Q–P–S–R, Q–S–P–R, P–Q–R–S, P–R–Q–S]
      solution: NATO dates from 1949 and ASEAN from 1967. SAARC followed in 1985 and the WTO in 1995.
    hi:
      stem: "इन्हें स्थापना वर्ष के अनुसार पहले से बाद के क्रम में रखिए।\nP. आसियान\nQ. नाटो\nR. विश्व व्यापार संगठन\nS. सार्क"
      options: [Q–P–S–R, Q–S–P–R, P–Q–R–S, P–R–Q–S]
      solution: नाटो 1949 और आसियान 1967 में बना। सार्क 1985 में और विश्व व्यापार संगठन 1995 में बना।
  - id: sports-and-organisations-070
    topicId: organisations
    level: advanced
    en:
      stem: "Which of these statements about the United Nations is or are correct?\nI. India is a founding member.\nII. Hindi is one of its six official languages.\nIII. Non-permanent members of the Security Council serve two-year terms."
      options: [I and III only, I only, II and III only, I and II only]
      solution: India joined in 1945, and elected Council members serve two years. The official languages are Arabic, Chinese, English, French, Russian and Spanish.
    hi:
      stem: "संयुक्त राष्ट्र के बारे में कौन-सा/से कथन सही है/हैं?\nI. भारत इसका संस्थापक सदस्य है।\nII. हिंदी इसकी छह आधिकारिक भाषाओं में है।\nIII. सुरक्षा परिषद के अस्थायी सदस्यों का कार्यकाल दो वर्ष है।"
      options: [केवल I और III, केवल I, केवल II और III, केवल I और II]
      solution: भारत 1945 में सदस्य बना और परिषद के निर्वाचित सदस्य दो वर्ष रहते हैं। आधिकारिक भाषाएँ अरबी, चीनी, अंग्रेजी, फ्रांसीसी, रूसी और स्पेनी हैं।
  - id: sports-and-organisations-071
    topicId: organisations
    level: advanced
    en:
      stem: "Of which of these was India a member in 2024?\nI. The Commonwealth\nII. Nuclear Suppliers Group\nIII. Missile Technology Control Regime"
      options: [I and III only, I and II only, II and III only, All three]
      solution: India has long been in the Commonwealth and joined the missile regime in 2016. It had a waiver from the Nuclear Suppliers Group but not membership.
    hi:
      stem: "2024 में भारत इनमें से किनका सदस्य था?\nI. राष्ट्रमंडल\nII. परमाणु आपूर्तिकर्ता समूह\nIII. मिसाइल प्रौद्योगिकी नियंत्रण व्यवस्था"
      options: [केवल I और III, केवल I और II, केवल II और III, तीनों]
      solution: भारत लंबे समय से राष्ट्रमंडल में है और 2016 में मिसाइल व्यवस्था से जुड़ा। परमाणु आपूर्तिकर्ता समूह से उसे छूट मिली थी, सदस्यता नहीं।
  - id: sports-and-organisations-072
    topicId: organisations
    level: advanced
    en:
      stem: India’s national research institutes for dairy, potato and rice are respectively at
      options: ["Karnal, Shimla, Cuttack", "Karnal, Agra, Raipur", "Anand, Shimla, Raipur", "Anand, Agra, Cuttack"]
      solution: The dairy institute is at Karnal, the potato institute at Shimla and the rice institute at Cuttack. Anand has the National Dairy Development Board.
    hi:
      stem: भारत के डेयरी, आलू और चावल के राष्ट्रीय अनुसंधान संस्थान क्रमशः कहाँ हैं?
      options: ["करनाल, शिमला, कटक", "करनाल, आगरा, रायपुर", "आणंद, शिमला, रायपुर", "आणंद, आगरा, कटक"]
      solution: डेयरी संस्थान करनाल, आलू संस्थान शिमला और चावल संस्थान कटक में है। आणंद में राष्ट्रीय डेयरी विकास बोर्ड है।
  - id: sports-and-organisations-073
    topicId: organisations
    level: advanced
    en:
      stem: India’s borders with Nepal, China and Bangladesh are guarded respectively by the
      options: ["SSB, ITBP, BSF", "SSB, CISF, Assam Rifles", "CRPF, ITBP, Assam Rifles", "CRPF, CISF, BSF"]
      solution: The SSB guards the Nepal and Bhutan borders, and the ITBP the China border. The BSF guards those with Pakistan and Bangladesh.
    hi:
      stem: नेपाल, चीन और बांग्लादेश से लगी भारत की सीमाओं की रक्षा क्रमशः कौन करते हैं?
      options: ["SSB, ITBP, BSF", "SSB, CISF, असम राइफल्स", "CRPF, ITBP, असम राइफल्स", "CRPF, CISF, BSF"]
      solution: SSB नेपाल और भूटान की तथा ITBP चीन की सीमा पर तैनात है। BSF पाकिस्तान और बांग्लादेश की सीमा सँभालता है।
  - id: sports-and-organisations-074
    topicId: days-and-awards
    level: advanced
    en:
      stem: "Arrange these days as they fall in a calendar year.\nP. Indian Navy Day\nQ. Indian Army Day\nR. Indian Air Force Day\nS. Kargil Vijay Diwas"
      options: [Q–S–R–P, S–Q–R–P, Q–S–P–R, S–Q–P–R]
      solution: Army Day is 15 January and Kargil Vijay Diwas 26 July. Air Force Day is 8 October and Navy Day 4 December.
    hi:
      stem: "इन दिवसों को कैलेंडर वर्ष के क्रम में रखिए।\nP. भारतीय नौसेना दिवस\nQ. भारतीय थलसेना दिवस\nR. भारतीय वायुसेना दिवस\nS. कारगिल विजय दिवस"
      options: [Q–S–R–P, S–Q–R–P, Q–S–P–R, S–Q–P–R]
      solution: थलसेना दिवस 15 जनवरी और कारगिल विजय दिवस 26 जुलाई को है। वायुसेना दिवस 8 अक्टूबर और नौसेना दिवस 4 दिसंबर को है।
  - id: sports-and-organisations-075
    topicId: days-and-awards
    level: advanced
    en:
      stem: "Which of these statements about the Bharat Ratna is or are correct?\nI. It is restricted to Indian citizens.\nII. C. Rajagopalachari was among its first recipients.\nIII. Lal Bahadur Shastri received it posthumously."
      options: [II and III only, III only, I and II only, All three]
      solution: Rajagopalachari received it in 1954, and Shastri was the first posthumous recipient. Abdul Ghaffar Khan and Nelson Mandela received it as foreigners.
    hi:
      stem: "भारत रत्न के बारे में कौन-सा/से कथन सही है/हैं?\nI. यह केवल भारतीय नागरिकों को मिलता है।\nII. सी. राजगोपालाचारी इसके पहले प्राप्तकर्ताओं में थे।\nIII. लाल बहादुर शास्त्री को यह मरणोपरांत मिला।"
      options: [केवल II और III, केवल III, केवल I और II, तीनों]
      solution: राजगोपालाचारी को यह 1954 में मिला और शास्त्री पहले मरणोपरांत प्राप्तकर्ता थे। विदेशी नागरिक अब्दुल गफ्फार खान और नेल्सन मंडेला को भी यह मिला।
  - id: sports-and-organisations-076
    topicId: days-and-awards
    level: advanced
    en:
      stem: S. Chandrasekhar, Venkatraman Ramakrishnan and Kailash Satyarthi won Nobel Prizes respectively in
      options: ["physics, chemistry, peace", "physics, medicine, economics", "medicine, chemistry, economics", "medicine, medicine, peace"]
      solution: Chandrasekhar won for work on stars and Ramakrishnan for the structure of the ribosome. Satyarthi was honoured for defending children’s rights.
    hi:
      stem: एस. चंद्रशेखर, वेंकटरमन रामकृष्णन और कैलाश सत्यार्थी को क्रमशः किन क्षेत्रों में नोबेल मिला?
      options: ["भौतिकी, रसायन, शांति", "भौतिकी, चिकित्सा, अर्थशास्त्र", "चिकित्सा, रसायन, अर्थशास्त्र", "चिकित्सा, चिकित्सा, शांति"]
      solution: चंद्रशेखर को तारों पर और रामकृष्णन को राइबोसोम की संरचना पर शोध के लिए पुरस्कार मिला। सत्यार्थी को बाल अधिकारों के लिए मिला।
  - id: sports-and-organisations-077
    topicId: days-and-awards
    level: advanced
    en:
      stem: "Arrange these Booker Prize winners by year of winning, earliest first.\nP. Aravind Adiga\nQ. Arundhati Roy\nR. Salman Rushdie\nS. Kiran Desai"
      options: [R–Q–S–P, Q–R–S–P, R–Q–P–S, Q–R–P–S]
      solution: Rushdie won in 1981 and Roy in 1997. Desai won in 2006 and Adiga in 2008.
    hi:
      stem: "इन बुकर विजेताओं को पुरस्कार वर्ष के अनुसार पहले से बाद के क्रम में रखिए।\nP. अरविंद अडिगा\nQ. अरुंधति रॉय\nR. सलमान रुश्दी\nS. किरण देसाई"
      options: [R–Q–S–P, Q–R–S–P, R–Q–P–S, Q–R–P–S]
      solution: रुश्दी ने 1981 और रॉय ने 1997 में पुरस्कार जीता। देसाई ने 2006 और अडिगा ने 2008 में जीता।
  - id: sports-and-organisations-078
    topicId: days-and-awards
    level: advanced
    en:
      stem: Engineers’ Day, Doctors’ Day and Farmers’ Day in India honour respectively
      options: ["Visvesvaraya, B. C. Roy, Charan Singh", "Visvesvaraya, J. C. Bose, Swaminathan", "Homi Bhabha, B. C. Roy, Swaminathan", "Homi Bhabha, J. C. Bose, Charan Singh"]
      solution: They fall on the birthdays of these three men. The dates are 15 September, 1 July and 23 December.
    hi:
      stem: भारत में अभियंता दिवस, चिकित्सक दिवस और किसान दिवस क्रमशः किनके सम्मान में मनाए जाते हैं?
      options: ["विश्वेश्वरैया, बी. सी. रॉय, चरण सिंह", "विश्वेश्वरैया, जे. सी. बोस, स्वामीनाथन", "होमी भाभा, बी. सी. रॉय, स्वामीनाथन", "होमी भाभा, जे. सी. बोस, चरण सिंह"]
      solution: ये इन तीनों के जन्मदिन पर मनाए जाते हैं। तिथियाँ 15 सितंबर, 1 जुलाई और 23 दिसंबर हैं।
  - id: sports-and-organisations-079
    topicId: days-and-awards
    level: advanced
    en:
      stem: "Which statements are correct?\nI. The Nobel Peace Prize is presented in Oslo.\nII. The Ramon Magsaysay Award is named after a President of the Philippines.\nIII. Vinoba Bhave was the first Indian to win the Magsaysay Award."
      options: [All three, I and II only, I and III only, II and III only]
      solution: The Peace Prize is given in Oslo and the other Nobel Prizes in Stockholm. Bhave won the Philippine award in its first year, 1958.
    hi:
      stem: "कौन-से कथन सही हैं?\nI. नोबेल शांति पुरस्कार ओस्लो में दिया जाता है।\nII. रेमन मैग्सेसे पुरस्कार फिलीपींस के एक राष्ट्रपति के नाम पर है।\nIII. मैग्सेसे पुरस्कार पाने वाले पहले भारतीय विनोबा भावे थे।"
      options: [तीनों, केवल I और II, केवल I और III, केवल II और III]
      solution: शांति पुरस्कार ओस्लो में और अन्य नोबेल स्टॉकहोम में दिए जाते हैं। भावे को फिलीपींस का यह पुरस्कार इसके पहले वर्ष 1958 में मिला।
  - id: sports-and-organisations-080
    topicId: days-and-awards
    level: advanced
    en:
      stem: World Wetlands Day, World Health Day and World Population Day fall respectively on
      options: ["2 February, 7 April, 11 July", "2 February, 31 May, 8 September", "22 March, 7 April, 8 September", "22 March, 31 May, 11 July"]
      solution: Wetlands Day marks the Ramsar Convention and Health Day the founding of the WHO. Population Day recalls the world reaching five billion people.
    hi:
      stem: विश्व आर्द्रभूमि दिवस, विश्व स्वास्थ्य दिवस और विश्व जनसंख्या दिवस क्रमशः कब होते हैं?
      options: ["2 फरवरी, 7 अप्रैल, 11 जुलाई", "2 फरवरी, 31 मई, 8 सितंबर", "22 मार्च, 7 अप्रैल, 8 सितंबर", "22 मार्च, 31 मई, 11 जुलाई"]
      solution: आर्द्रभूमि दिवस रामसर अभिसमय और स्वास्थ्य दिवस WHO की स्थापना की स्मृति में है। जनसंख्या दिवस विश्व की आबादी पाँच अरब होने से जुड़ा है।
  - id: sports-and-organisations-081
    topicId: sports
    level: easy
    reserved: true
    en:
      stem: How many squares are on a chessboard?
      options: [64, 49, 81, 100]
      solution: The board has eight rows of eight squares. Each player starts with 16 pieces.
    hi:
      stem: शतरंज की बिसात पर कितने खाने होते हैं?
      options: [64, 49, 81, 100]
      solution: बिसात में आठ-आठ खानों की आठ पंक्तियाँ होती हैं। हर खिलाड़ी 16 मोहरों से आरंभ करता है।
  - id: sports-and-organisations-082
    topicId: days-and-awards
    level: easy
    reserved: true
    en:
      stem: When is International Women’s Day observed?
      options: [8 March, 8 May, 24 January, 11 October]
      solution: The UN has marked it on 8 March since 1975. India’s National Girl Child Day is 24 January.
    hi:
      stem: अंतरराष्ट्रीय महिला दिवस कब मनाया जाता है?
      options: [8 मार्च, 8 मई, 24 जनवरी, 11 अक्टूबर]
      solution: संयुक्त राष्ट्र इसे 1975 से 8 मार्च को मनाता है। भारत का राष्ट्रीय बालिका दिवस 24 जनवरी को है।
  - id: sports-and-organisations-083
    topicId: sports
    level: medium
    reserved: true
    en:
      stem: The Santosh Trophy is a national championship in
      options: [football, hockey, kabaddi, volleyball]
      solution: State and institutional football teams have contested it since 1941. Bengal won the first edition.
    hi:
      stem: संतोष ट्रॉफी किस खेल की राष्ट्रीय प्रतियोगिता है?
      options: [फुटबॉल, हॉकी, कबड्डी, वॉलीबॉल]
      solution: यह 1941 से राज्यों और संस्थानों की फुटबॉल टीमों के बीच होती है। पहला संस्करण बंगाल ने जीता।
  - id: sports-and-organisations-084
    topicId: organisations
    level: medium
    reserved: true
    en:
      stem: Where is NATO headquartered?
      options: [Brussels, London, Washington, Berlin]
      solution: The alliance is run from Belgium’s capital. Its founding treaty was signed in Washington.
    hi:
      stem: नाटो का मुख्यालय कहाँ है?
      options: [ब्रसेल्स, लंदन, वॉशिंगटन, बर्लिन]
      solution: इस गठबंधन का संचालन बेल्जियम की राजधानी से होता है। इसकी संस्थापक संधि वॉशिंगटन में हुई थी।
  - id: sports-and-organisations-085
    topicId: days-and-awards
    level: medium
    reserved: true
    en:
      stem: National Sports Day, 29 August, marks the birthday of
      options: [Dhyan Chand, Milkha Singh, K. D. Singh Babu, C. K. Nayudu]
      solution: The hockey wizard was born on this date in 1905. He won three Olympic gold medals.
    hi:
      stem: 29 अगस्त का राष्ट्रीय खेल दिवस किसके जन्मदिन पर मनाया जाता है?
      options: [ध्यानचंद, मिल्खा सिंह, के. डी. सिंह बाबू, सी. के. नायडू]
      solution: हॉकी के जादूगर का जन्म 1905 में इसी दिन हुआ था। उन्होंने तीन ओलंपिक स्वर्ण जीते।
  - id: sports-and-organisations-086
    topicId: organisations
    level: medium
    reserved: true
    en:
      stem: Which animal appears on the logo of the World Wide Fund for Nature?
      options: [Giant panda, Polar bear, Bengal tiger, Blue whale]
      solution: The panda has been its emblem since its founding in 1961. The organisation is based at Gland in Switzerland.
    hi:
      stem: विश्व वन्यजीव कोष (WWF) के प्रतीक चिह्न में कौन-सा पशु है?
      options: [विशाल पांडा, ध्रुवीय भालू, बंगाल टाइगर, नीली व्हेल]
      solution: 1961 में स्थापना से ही पांडा इसका प्रतीक है। इसका मुख्यालय स्विट्जरलैंड के ग्लैंड में है।
  - id: sports-and-organisations-087
    topicId: organisations
    level: hard
    reserved: true
    en:
      stem: Who was the first woman to preside over the UN General Assembly?
      options: [Vijaya Lakshmi Pandit, Eleanor Roosevelt, Hansa Mehta, Sirimavo Bandaranaike]
      solution: She was elected its President in 1953. Hansa Mehta served on the UN Commission on Human Rights.
    hi:
      stem: संयुक्त राष्ट्र महासभा की पहली महिला अध्यक्ष कौन थीं?
      options: [विजयलक्ष्मी पंडित, एलेनोर रूजवेल्ट, हंसा मेहता, सिरिमावो भंडारनायके]
      solution: वे 1953 में अध्यक्ष चुनी गईं। हंसा मेहता संयुक्त राष्ट्र मानवाधिकार आयोग की सदस्य थीं।
  - id: sports-and-organisations-088
    topicId: sports
    level: hard
    reserved: true
    en:
      stem: Who won India’s first Paralympic gold medal?
      options: [Murlikant Petkar, Devendra Jhajharia, Mariyappan Thangavelu, Avani Lekhara]
      solution: Petkar won a freestyle swimming race at Heidelberg in 1972. Avani Lekhara was the first Indian woman to win gold.
    hi:
      stem: भारत का पहला पैरालंपिक स्वर्ण पदक किसने जीता?
      options: [मुरलीकांत पेटकर, देवेंद्र झाझड़िया, मरियप्पन थंगावेलु, अवनि लेखरा]
      solution: पेटकर ने 1972 में हाइडलबर्ग में फ्रीस्टाइल तैराकी जीती। अवनि लेखरा स्वर्ण जीतने वाली पहली भारतीय महिला थीं।
