id: uttar-pradesh
subjectId: gk
title:
  en: Uttar Pradesh
  hi: उत्तर प्रदेश
topics:
  - id: up-land-and-wildlife
    title:
      en: Land and wildlife of UP
      hi: उ.प्र. का भूगोल एवं वन्यजीव
  - id: up-heritage
    title:
      en: Heritage of UP
      hi: उ.प्र. की विरासत
  - id: up-government-and-industry
    title:
      en: Government and industry of UP
      hi: उ.प्र. का शासन एवं उद्योग
questions:
  - id: uttar-pradesh-001
    topicId: up-land-and-wildlife
    level: easy
    en:
      stem: Lucknow stands on which river?
      options: [Gomti, Ganga, Yamuna, Ghaghara]
      solution: The Gomti flows through Lucknow, Sultanpur and Jaunpur. It joins the Ganga below Varanasi.
    hi:
      stem: लखनऊ किस नदी के किनारे बसा है?
      options: [गोमती, गंगा, यमुना, घाघरा]
      solution: गोमती लखनऊ, सुल्तानपुर और जौनपुर से होकर बहती है। वाराणसी से आगे यह गंगा में मिलती है।
  - id: uttar-pradesh-002
    topicId: up-land-and-wildlife
    level: easy
    en:
      stem: Which is the state bird of Uttar Pradesh?
      options: [Sarus crane, Peacock, House sparrow, Indian roller]
      solution: The sarus is the tallest flying bird. It breeds in the wetlands of Etawah and Mainpuri.
    hi:
      stem: उत्तर प्रदेश का राज्य पक्षी कौन-सा है?
      options: [सारस, मोर, गौरैया, नीलकंठ]
      solution: सारस उड़ने वाला सबसे ऊँचा पक्षी है। यह इटावा और मैनपुरी की आर्द्रभूमियों में प्रजनन करता है।
  - id: uttar-pradesh-003
    topicId: up-land-and-wildlife
    level: easy
    en:
      stem: Which country borders Uttar Pradesh?
      options: [Nepal, Bhutan, China, Bangladesh]
      solution: Nepal lies along the state’s northern edge. Sonauli in Maharajganj is a major crossing.
    hi:
      stem: उत्तर प्रदेश की सीमा किस देश से लगती है?
      options: [नेपाल, भूटान, चीन, बांग्लादेश]
      solution: नेपाल राज्य की उत्तरी सीमा पर है। महराजगंज का सोनौली प्रमुख सीमा मार्ग है।
  - id: uttar-pradesh-004
    topicId: up-land-and-wildlife
    level: easy
    en:
      stem: Ayodhya lies on the bank of the
      options: [Saryu, Yamuna, Betwa, Ramganga]
      solution: The Ghaghara is known as the Saryu at Ayodhya. Deepotsav is held on its ghats.
    hi:
      stem: अयोध्या किस नदी के तट पर है?
      options: [सरयू, यमुना, बेतवा, रामगंगा]
      solution: अयोध्या में घाघरा को सरयू कहते हैं। इसके घाटों पर दीपोत्सव होता है।
  - id: uttar-pradesh-005
    topicId: up-land-and-wildlife
    level: easy
    en:
      stem: Which is the state animal of Uttar Pradesh?
      options: [Barasingha, Blackbuck, Chinkara, Asian elephant]
      solution: The barasingha, or swamp deer, lives in the wet grasslands of the Terai. It is named for its many-tined antlers.
    hi:
      stem: उत्तर प्रदेश का राज्य पशु कौन-सा है?
      options: [बारहसिंगा, काला हिरण, चिंकारा, एशियाई हाथी]
      solution: बारहसिंगा तराई के दलदली घास के मैदानों में रहता है। इसका नाम सींगों की अनेक शाखाओं से पड़ा है।
  - id: uttar-pradesh-006
    topicId: up-land-and-wildlife
    level: easy
    en:
      stem: Which soil covers most of Uttar Pradesh?
      options: [Alluvial, Laterite, Black, Desert sand]
      solution: The Ganga and its tributaries laid down this fertile soil. Older alluvium is called bangar and newer alluvium khadar.
    hi:
      stem: उत्तर प्रदेश के अधिकांश भाग में कौन-सी मिट्टी है?
      options: [जलोढ़, लैटेराइट, काली, मरुस्थलीय]
      solution: यह उपजाऊ मिट्टी गंगा और उसकी सहायक नदियों ने बिछाई है। पुरानी जलोढ़ बांगर और नई खादर कहलाती है।
  - id: uttar-pradesh-007
    topicId: up-heritage
    level: easy
    en:
      stem: Which classical dance has a famous Lucknow gharana?
      options: [Kathak, Kathakali, Odissi, Kuchipudi]
      solution: The gharana flourished under Nawab Wajid Ali Shah. Birju Maharaj was its best-known modern master.
    hi:
      stem: किस शास्त्रीय नृत्य का लखनऊ घराना प्रसिद्ध है?
      options: [कथक, कथकली, ओडिसी, कुचिपुड़ी]
      solution: यह घराना नवाब वाजिद अली शाह के समय फला-फूला। बिरजू महाराज इसके प्रसिद्ध आधुनिक गुरु थे।
  - id: uttar-pradesh-008
    topicId: up-heritage
    level: easy
    en:
      stem: Which place in Uttar Pradesh is famous for Lathmar Holi?
      options: [Barsana, Bithoor, Chitrakoot, Sarnath]
      solution: Women of Barsana playfully strike men from Nandgaon with sticks. Both places are in Mathura district.
    hi:
      stem: उत्तर प्रदेश का कौन-सा स्थान लट्ठमार होली के लिए प्रसिद्ध है?
      options: [बरसाना, बिठूर, चित्रकूट, सारनाथ]
      solution: बरसाना की महिलाएँ नंदगाँव के पुरुषों पर खेल में लाठियाँ चलाती हैं। दोनों स्थान मथुरा जिले में हैं।
  - id: uttar-pradesh-009
    topicId: up-heritage
    level: easy
    en:
      stem: In which city is the Bara Imambara?
      options: [Lucknow, Agra, Rampur, Jaunpur]
      solution: Nawab Asaf-ud-Daula began it in 1784 to give work during a famine. It contains the Bhulbhulaiya maze.
    hi:
      stem: बड़ा इमामबाड़ा किस शहर में है?
      options: [लखनऊ, आगरा, रामपुर, जौनपुर]
      solution: नवाब आसफ-उद-दौला ने अकाल में रोजगार देने के लिए 1784 में इसका निर्माण आरंभ कराया। भूलभुलैया इसी में है।
  - id: uttar-pradesh-010
    topicId: up-heritage
    level: easy
    en:
      stem: Dashashwamedh Ghat, known for its evening Ganga aarti, is in
      options: [Varanasi, Kanpur, Mirzapur, Garhmukteshwar]
      solution: It lies close to the Kashi Vishwanath temple. Assi and Manikarnika are other famous ghats of the city.
    hi:
      stem: संध्या गंगा आरती के लिए विश्वप्रसिद्ध दशाश्वमेध घाट कहाँ है?
      options: [वाराणसी, कानपुर, मिर्जापुर, गढ़मुक्तेश्वर]
      solution: यह काशी विश्वनाथ मंदिर के पास है। अस्सी और मणिकर्णिका इस नगर के अन्य प्रसिद्ध घाट हैं।
  - id: uttar-pradesh-011
    topicId: up-heritage
    level: easy
    en:
      stem: Gita Press is based in which city of Uttar Pradesh?
      options: [Gorakhpur, Mathura, Ayodhya, Prayagraj]
      solution: It has printed low-priced religious books since 1923. It also publishes the magazine Kalyan.
    hi:
      stem: गीता प्रेस उत्तर प्रदेश के किस शहर में है?
      options: [गोरखपुर, मथुरा, अयोध्या, प्रयागराज]
      solution: यह 1923 से सस्ती धार्मिक पुस्तकें छाप रहा है। ‘कल्याण’ पत्रिका भी यहीं से निकलती है।
  - id: uttar-pradesh-012
    topicId: up-heritage
    level: easy
    en:
      stem: Which dialect is native to the area around Mathura?
      options: [Braj, Awadhi, Bhojpuri, Bundeli]
      solution: Braj is the language of Surdas’s Krishna poetry. Awadhi is spoken around Lucknow and Ayodhya.
    hi:
      stem: मथुरा के आसपास की स्थानीय बोली कौन-सी है?
      options: [ब्रज, अवधी, भोजपुरी, बुंदेली]
      solution: सूरदास का कृष्ण काव्य ब्रजभाषा में है। अवधी लखनऊ और अयोध्या के आसपास बोली जाती है।
  - id: uttar-pradesh-013
    topicId: up-heritage
    level: easy
    en:
      stem: Who founded Banaras Hindu University?
      options: [Madan Mohan Malaviya, Motilal Nehru, Purushottam Das Tandon, Acharya Narendra Dev]
      solution: Malaviya, called Mahamana, founded it in 1916. Annie Besant’s Central Hindu College became its nucleus.
    hi:
      stem: काशी हिंदू विश्वविद्यालय की स्थापना किसने की?
      options: [मदन मोहन मालवीय, मोतीलाल नेहरू, पुरुषोत्तम दास टंडन, आचार्य नरेंद्र देव]
      solution: महामना मालवीय ने 1916 में इसकी स्थापना की। एनी बेसेंट का सेंट्रल हिंदू कॉलेज इसका आधार बना।
  - id: uttar-pradesh-014
    topicId: up-government-and-industry
    level: easy
    en:
      stem: Which city of Uttar Pradesh is famous for glass bangles?
      options: [Firozabad, Moradabad, Aligarh, Saharanpur]
      solution: Its bangle trade earned it the name Suhag Nagari. Its furnaces also make glassware and chandeliers.
    hi:
      stem: उत्तर प्रदेश का कौन-सा शहर काँच की चूड़ियों के लिए प्रसिद्ध है?
      options: [फिरोजाबाद, मुरादाबाद, अलीगढ़, सहारनपुर]
      solution: चूड़ी उद्योग के कारण इसे सुहाग नगरी कहते हैं। यहाँ काँच के बर्तन और झूमर भी बनते हैं।
  - id: uttar-pradesh-015
    topicId: up-government-and-industry
    level: easy
    en:
      stem: Where is the principal seat of Uttar Pradesh’s High Court?
      options: [Prayagraj, Lucknow, Kanpur, Varanasi]
      solution: It is still called the Allahabad High Court. It has a bench at Lucknow.
    hi:
      stem: उत्तर प्रदेश के उच्च न्यायालय की प्रधान पीठ कहाँ है?
      options: [प्रयागराज, लखनऊ, कानपुर, वाराणसी]
      solution: इसका नाम अब भी इलाहाबाद उच्च न्यायालय है। इसकी एक खंडपीठ लखनऊ में है।
  - id: uttar-pradesh-016
    topicId: up-government-and-industry
    level: easy
    en:
      stem: How many Lok Sabha seats did Uttar Pradesh have in the election of 2024?
      options: [80, 85, 48, 75]
      solution: This was the most of any state. Maharashtra came next with 48.
    hi:
      stem: 2024 के चुनाव में उत्तर प्रदेश में लोकसभा की कितनी सीटें थीं?
      options: [80, 85, 48, 75]
      solution: यह संख्या सभी राज्यों में सर्वाधिक थी। दूसरे स्थान पर 48 सीटों वाला महाराष्ट्र था।
  - id: uttar-pradesh-017
    topicId: up-government-and-industry
    level: easy
    en:
      stem: Which state was carved out of Uttar Pradesh in 2000?
      options: [Uttarakhand, Jharkhand, Chhattisgarh, Himachal Pradesh]
      solution: It was formed on 9 November from the Himalayan districts and Haridwar. It was first named Uttaranchal.
    hi:
      stem: 2000 में उत्तर प्रदेश से अलग होकर कौन-सा राज्य बना?
      options: [उत्तराखंड, झारखंड, छत्तीसगढ़, हिमाचल प्रदेश]
      solution: यह 9 नवंबर को हिमालयी जिलों और हरिद्वार को मिलाकर बना। इसका आरंभिक नाम उत्तरांचल था।
  - id: uttar-pradesh-018
    topicId: up-government-and-industry
    level: easy
    en:
      stem: Which city of Uttar Pradesh is known for making locks?
      options: [Aligarh, Bareilly, Jhansi, Gorakhpur]
      solution: Locks and hardware are Aligarh’s item in the ‘One District One Product’ scheme, and it is nicknamed Tala Nagari. Bareilly’s item is zari-zardozi and Gorakhpur’s is terracotta.
    hi:
      stem: उत्तर प्रदेश का कौन-सा शहर ताले बनाने के लिए प्रसिद्ध है?
      options: [अलीगढ़, बरेली, झाँसी, गोरखपुर]
      solution: ‘एक जनपद एक उत्पाद’ योजना में अलीगढ़ का उत्पाद ताले और हार्डवेयर है, और इसे ताला नगरी कहते हैं। बरेली का उत्पाद जरी-जरदोजी और गोरखपुर का टेराकोटा है।
  - id: uttar-pradesh-019
    topicId: up-government-and-industry
    level: easy
    en:
      stem: Which city of Uttar Pradesh is famous for attar, a traditional perfume?
      options: [Kannauj, Etawah, Banda, Sitapur]
      solution: Its distillers capture flower scents in copper stills. The city also has a national fragrance and flavour centre.
    hi:
      stem: उत्तर प्रदेश का कौन-सा शहर इत्र के लिए प्रसिद्ध है?
      options: [कन्नौज, इटावा, बाँदा, सीतापुर]
      solution: यहाँ ताँबे की देगों में फूलों से इत्र निकाला जाता है। सुगंध एवं सुरस विकास केंद्र भी यहीं है।
  - id: uttar-pradesh-020
    topicId: up-government-and-industry
    level: easy
    en:
      stem: Chikankari, the famous craft of Lucknow, is a kind of
      options: [embroidery, pottery, wood carving, metal inlay]
      solution: It is delicate needlework, traditionally white thread on fine muslin. It holds a Geographical Indication tag.
    hi:
      stem: लखनऊ की प्रसिद्ध चिकनकारी किस प्रकार का शिल्प है?
      options: [कढ़ाई, मिट्टी के बर्तन, लकड़ी की नक्काशी, धातु की जड़ाई]
      solution: यह परंपरागत रूप से महीन मलमल पर सफेद धागे का बारीक काम है। इसे भौगोलिक संकेतक प्राप्त है।
  - id: uttar-pradesh-021
    topicId: up-land-and-wildlife
    level: medium
    en:
      stem: Dudhwa National Park is in which district?
      options: [Lakhimpur Kheri, Pilibhit, Bahraich, Maharajganj]
      solution: It became a national park in 1977. One-horned rhinos were brought back to it in 1984.
    hi:
      stem: दुधवा राष्ट्रीय उद्यान किस जिले में है?
      options: [लखीमपुर खीरी, पीलीभीत, बहराइच, महराजगंज]
      solution: यह 1977 में राष्ट्रीय उद्यान बना। 1984 में यहाँ एक सींग वाले गैंडे फिर बसाए गए।
  - id: uttar-pradesh-022
    topicId: up-land-and-wildlife
    level: medium
    en:
      stem: Which district of Uttar Pradesh borders four other states?
      options: [Sonbhadra, Lalitpur, Ballia, Chandauli]
      solution: It touches Madhya Pradesh, Chhattisgarh, Jharkhand and Bihar. Its headquarters is Robertsganj.
    hi:
      stem: उत्तर प्रदेश का कौन-सा जिला चार अन्य राज्यों की सीमा छूता है?
      options: [सोनभद्र, ललितपुर, बलिया, चंदौली]
      solution: यह मध्य प्रदेश, छत्तीसगढ़, झारखंड और बिहार से लगा है। इसका मुख्यालय रॉबर्ट्सगंज है।
  - id: uttar-pradesh-023
    topicId: up-land-and-wildlife
    level: medium
    en:
      stem: Through which district does the Ganga enter Uttar Pradesh?
      options: [Bijnor, Saharanpur, Meerut, Bulandshahr]
      solution: It enters at Bijnor after leaving Haridwar. It passes into Bihar beyond Ballia.
    hi:
      stem: गंगा किस जिले से उत्तर प्रदेश में प्रवेश करती है?
      options: [बिजनौर, सहारनपुर, मेरठ, बुलंदशहर]
      solution: हरिद्वार के बाद गंगा बिजनौर में प्रवेश करती है। बलिया के बाद यह बिहार में जाती है।
  - id: uttar-pradesh-024
    topicId: up-land-and-wildlife
    level: medium
    en:
      stem: Which is the state flower of Uttar Pradesh?
      options: [Palash, Lotus, Brahma Kamal, Marigold]
      solution: Palash, or tesu, bears flame-coloured flowers in spring. The state tree is the ashoka.
    hi:
      stem: उत्तर प्रदेश का राज्य पुष्प कौन-सा है?
      options: [पलाश, कमल, ब्रह्मकमल, गेंदा]
      solution: पलाश या टेसू पर वसंत में अग्नि जैसे रंग के फूल आते हैं। राज्य वृक्ष अशोक है।
  - id: uttar-pradesh-025
    topicId: up-land-and-wildlife
    level: medium
    en:
      stem: Govind Ballabh Pant Sagar is the reservoir of a dam on the
      options: [Rihand, Betwa, Sharda, Ramganga]
      solution: The Rihand dam stands at Pipri on this tributary of the Son. Several thermal power stations draw on its water.
    hi:
      stem: गोविंद बल्लभ पंत सागर किस नदी पर बने बाँध का जलाशय है?
      options: [रिहंद, बेतवा, शारदा, रामगंगा]
      solution: सोन की इस सहायक नदी पर पिपरी में रिहंद बाँध है। कई ताप बिजलीघर इसका जल लेते हैं।
  - id: uttar-pradesh-026
    topicId: up-land-and-wildlife
    level: medium
    en:
      stem: Which of these districts lies in Bundelkhand?
      options: [Mahoba, Mainpuri, Mau, Mirzapur]
      solution: The state’s Bundelkhand districts are Jhansi, Jalaun, Lalitpur, Hamirpur, Mahoba, Banda and Chitrakoot. The region is rocky and prone to drought.
    hi:
      stem: इनमें से कौन-सा जिला बुंदेलखंड में है?
      options: [महोबा, मैनपुरी, मऊ, मिर्जापुर]
      solution: राज्य के बुंदेलखंड में झाँसी, जालौन, ललितपुर, हमीरपुर, महोबा, बाँदा और चित्रकूट हैं। यह पथरीला और सूखा-प्रवण क्षेत्र है।
  - id: uttar-pradesh-027
    topicId: up-land-and-wildlife
    level: medium
    en:
      stem: Gorakhpur stands on which river?
      options: [Rapti, Gandak, Sharda, Tons]
      solution: The Rapti rises in Nepal and joins the Ghaghara. It often floods the north-eastern districts.
    hi:
      stem: गोरखपुर किस नदी के किनारे है?
      options: [राप्ती, गंडक, शारदा, टोंस]
      solution: राप्ती नेपाल से निकलकर घाघरा में मिलती है। इससे पूर्वोत्तर के जिलों में प्रायः बाढ़ आती है।
  - id: uttar-pradesh-028
    topicId: up-heritage
    level: medium
    en:
      stem: The Nauchandi fair is held in
      options: [Meerut, Agra, Bareilly, Barabanki]
      solution: It is held after Holi near a Chandi temple and the shrine of Bale Miyan. It is a symbol of communal harmony.
    hi:
      stem: नौचंदी मेला कहाँ लगता है?
      options: [मेरठ, आगरा, बरेली, बाराबंकी]
      solution: यह होली के बाद चंडी मंदिर और बाले मियाँ की मजार के पास लगता है। इसे सांप्रदायिक सद्भाव का प्रतीक माना जाता है।
  - id: uttar-pradesh-029
    topicId: up-heritage
    level: medium
    en:
      stem: Kajri, the folk song associated with Mirzapur, is sung in which season?
      options: [Monsoon, Spring, Winter, Early summer]
      solution: It is sung in the month of Sawan and often speaks of longing. Phag belongs to spring.
    hi:
      stem: मिर्जापुर से जुड़ा लोकगीत कजरी किस ऋतु में गाया जाता है?
      options: [वर्षा, वसंत, शीत, ग्रीष्म]
      solution: यह सावन में गाई जाती है और इसमें प्रायः विरह का भाव होता है। फाग वसंत का गीत है।
  - id: uttar-pradesh-030
    topicId: up-heritage
    level: medium
    en:
      stem: At which place in Uttar Pradesh did Kabir die?
      options: [Maghar, Lahartara, Rajapur, Soron]
      solution: He went to Maghar to reject the belief that dying there denied salvation. A samadhi and a mazar stand side by side there.
    hi:
      stem: कबीर का देहांत उत्तर प्रदेश के किस स्थान पर हुआ?
      options: [मगहर, लहरतारा, राजापुर, सोरों]
      solution: मगहर में मरने से मुक्ति न मिलने की धारणा को नकारने के लिए वे वहाँ गए। वहाँ उनकी समाधि और मजार पास-पास हैं।
  - id: uttar-pradesh-031
    topicId: up-heritage
    level: medium
    en:
      stem: Which city was called Shiraz-i-Hind under the Sharqi rulers?
      options: [Jaunpur, Badaun, Kannauj, Faizabad]
      solution: The Sharqis made it a centre of learning and architecture. The Atala Masjid is their best-known building.
    hi:
      stem: शर्की शासकों के समय किस नगर को शीराज-ए-हिंद कहा गया?
      options: [जौनपुर, बदायूँ, कन्नौज, फैजाबाद]
      solution: शर्कियों ने इसे विद्या और स्थापत्य का केंद्र बनाया। अटाला मस्जिद उनकी सबसे प्रसिद्ध इमारत है।
  - id: uttar-pradesh-032
    topicId: up-heritage
    level: medium
    en:
      stem: Charkula, danced with a tower of lamps on the head, belongs to which region?
      options: [Braj, Awadh, Bundelkhand, Rohilkhand]
      solution: Veiled women balance a tiered wooden frame of lit lamps. It is performed just after Holi.
    hi:
      stem: सिर पर दीपों का ढाँचा रखकर किया जाने वाला चरकुला नृत्य किस क्षेत्र का है?
      options: [ब्रज, अवध, बुंदेलखंड, रुहेलखंड]
      solution: इसमें घूँघट में महिलाएँ जलते दीपों का बहुमंजिला ढाँचा सँभालती हैं। यह होली के ठीक बाद होता है।
  - id: uttar-pradesh-033
    topicId: up-heritage
    level: medium
    en:
      stem: Lamhi, near Varanasi, is the birthplace of
      options: [Premchand, Nirala, Mahadevi Varma, Maithilisharan Gupt]
      solution: Premchand was born there in 1880 as Dhanpat Rai. Mahadevi Varma was born in Farrukhabad.
    hi:
      stem: वाराणसी के पास लमही किसका जन्मस्थान है?
      options: [प्रेमचंद, निराला, महादेवी वर्मा, मैथिलीशरण गुप्त]
      solution: प्रेमचंद का जन्म वहाँ 1880 में हुआ और उनका मूल नाम धनपत राय था। महादेवी वर्मा फर्रुखाबाद में जन्मी थीं।
  - id: uttar-pradesh-034
    topicId: up-government-and-industry
    level: medium
    en:
      stem: Who was the first Chief Minister of Uttar Pradesh?
      options: [Govind Ballabh Pant, Sampurnanand, Chandra Bhanu Gupta, Charan Singh]
      solution: Pant led the state until 1954 and then became Union Home Minister. Sampurnanand succeeded him.
    hi:
      stem: उत्तर प्रदेश के पहले मुख्यमंत्री कौन थे?
      options: [गोविंद बल्लभ पंत, संपूर्णानंद, चंद्रभानु गुप्त, चौधरी चरण सिंह]
      solution: पंत 1954 तक मुख्यमंत्री रहे और फिर केंद्रीय गृह मंत्री बने। उनके बाद संपूर्णानंद आए।
  - id: uttar-pradesh-035
    topicId: up-government-and-industry
    level: medium
    en:
      stem: How many seats were filled in the Uttar Pradesh Assembly election of 2022?
      options: [403, 425, 288, 394]
      solution: It is the largest state Assembly in India. A party needs 202 seats for a majority.
    hi:
      stem: 2022 के उत्तर प्रदेश विधानसभा चुनाव में कितनी सीटों पर निर्वाचन हुआ?
      options: [403, 425, 288, 394]
      solution: यह भारत की सबसे बड़ी विधानसभा है। बहुमत के लिए 202 सीटें चाहिए।
  - id: uttar-pradesh-036
    topicId: up-government-and-industry
    level: medium
    en:
      stem: When is Uttar Pradesh Day celebrated?
      options: [24 January, 1 November, 9 November, 22 March]
      solution: The United Provinces was renamed Uttar Pradesh on this date in 1950. The day has been officially celebrated since 2018.
    hi:
      stem: उत्तर प्रदेश दिवस कब मनाया जाता है?
      options: [24 जनवरी, 1 नवंबर, 9 नवंबर, 22 मार्च]
      solution: 1950 में इसी दिन संयुक्त प्रांत का नाम उत्तर प्रदेश हुआ। यह दिवस 2018 से सरकारी स्तर पर मनाया जाता है।
  - id: uttar-pradesh-037
    topicId: up-government-and-industry
    level: medium
    en:
      stem: Which district of Uttar Pradesh is best known for hand-knotted carpets?
      options: [Bhadohi, Ballia, Basti, Barabanki]
      solution: Bhadohi exports carpets across the world. The Indian Institute of Carpet Technology is there.
    hi:
      stem: उत्तर प्रदेश का कौन-सा जिला हाथ से बुने कालीनों के लिए सबसे प्रसिद्ध है?
      options: [भदोही, बलिया, बस्ती, बाराबंकी]
      solution: भदोही से विश्व भर में कालीन निर्यात होते हैं। भारतीय कालीन प्रौद्योगिकी संस्थान यहीं है।
  - id: uttar-pradesh-038
    topicId: up-government-and-industry
    level: medium
    en:
      stem: Who was the first woman Chief Minister of Uttar Pradesh?
      options: [Sucheta Kripalani, Sarojini Naidu, Mayawati, Vijaya Lakshmi Pandit]
      solution: She took office in 1963, the first woman to lead any Indian state. Sarojini Naidu had been the state’s Governor.
    hi:
      stem: उत्तर प्रदेश की पहली महिला मुख्यमंत्री कौन थीं?
      options: [सुचेता कृपलानी, सरोजिनी नायडू, मायावती, विजयलक्ष्मी पंडित]
      solution: 1963 में पद सँभालकर वे किसी भी भारतीय राज्य की पहली महिला मुख्यमंत्री बनीं। सरोजिनी नायडू राज्यपाल रही थीं।
  - id: uttar-pradesh-039
    topicId: up-government-and-industry
    level: medium
    en:
      stem: Where in Uttar Pradesh is there a nuclear power station?
      options: [Narora, Obra, Dadri, Unchahar]
      solution: Narora is on the Ganga in Bulandshahr district. The other three have thermal power stations.
    hi:
      stem: उत्तर प्रदेश में परमाणु बिजलीघर कहाँ है?
      options: [नरौरा, ओबरा, दादरी, ऊँचाहार]
      solution: नरौरा बुलंदशहर जिले में गंगा के किनारे है। शेष तीनों स्थानों पर ताप बिजलीघर हैं।
  - id: uttar-pradesh-040
    topicId: up-government-and-industry
    level: medium
    en:
      stem: Which city of Uttar Pradesh is called the Brass City?
      options: [Moradabad, Meerut, Muzaffarnagar, Mathura]
      solution: Moradabad exports engraved brassware and other metal crafts. Meerut is known for sports goods.
    hi:
      stem: उत्तर प्रदेश के किस शहर को पीतल नगरी कहते हैं?
      options: [मुरादाबाद, मेरठ, मुजफ्फरनगर, मथुरा]
      solution: मुरादाबाद से पीतल की नक्काशीदार वस्तुएँ निर्यात होती हैं। मेरठ खेल के सामान के लिए प्रसिद्ध है।
  - id: uttar-pradesh-041
    topicId: up-land-and-wildlife
    level: hard
    en:
      stem: The Gomti rises in which district?
      options: [Pilibhit, Bijnor, Bahraich, Shahjahanpur]
      solution: It starts at Gomat Taal, or Fulhar lake, near Madhotanda. It is fed by groundwater and rain, not by glaciers.
    hi:
      stem: गोमती नदी का उद्गम किस जिले में है?
      options: [पीलीभीत, बिजनौर, बहराइच, शाहजहाँपुर]
      solution: यह माधोटांडा के पास गोमत ताल (फुलहर झील) से निकलती है। इसका जल भूजल और वर्षा से आता है, हिमनद से नहीं।
  - id: uttar-pradesh-042
    topicId: up-land-and-wildlife
    level: hard
    en:
      stem: Which is the oldest wildlife sanctuary of Uttar Pradesh?
      options: [Chandraprabha, Hastinapur, Katarniaghat, Kishanpur]
      solution: It was set up in 1957 in what is now Chandauli district. The Rajdari and Devdari waterfalls lie within it.
    hi:
      stem: उत्तर प्रदेश का सबसे पुराना वन्यजीव अभयारण्य कौन-सा है?
      options: [चंद्रप्रभा, हस्तिनापुर, कतर्नियाघाट, किशनपुर]
      solution: यह 1957 में वर्तमान चंदौली जिले में बना। राजदरी और देवदरी जलप्रपात इसी में हैं।
  - id: uttar-pradesh-043
    topicId: up-land-and-wildlife
    level: hard
    en:
      stem: The Matatila dam in Lalitpur is on the
      options: [Betwa, Ken, Chambal, Dhasan]
      solution: The dam serves both Uttar Pradesh and Madhya Pradesh. The Rajghat dam lies upstream on the same river.
    hi:
      stem: ललितपुर का माताटीला बाँध किस नदी पर है?
      options: [बेतवा, केन, चंबल, धसान]
      solution: इससे उत्तर प्रदेश और मध्य प्रदेश दोनों को लाभ मिलता है। इसी नदी पर ऊपर की ओर राजघाट बाँध है।
  - id: uttar-pradesh-044
    topicId: up-land-and-wildlife
    level: hard
    en:
      stem: Mar, kabar and parwa are local names of soils in
      options: [Bundelkhand, the Terai, Rohilkhand, the upper Doab]
      solution: Mar and kabar are dark clay soils that hold moisture. Parwa is a lighter loam.
    hi:
      stem: मार, काबर और पड़वा किस क्षेत्र की मिट्टियों के स्थानीय नाम हैं?
      options: [बुंदेलखंड, तराई, रुहेलखंड, ऊपरी दोआब]
      solution: मार और काबर नमी रोकने वाली काली चिकनी मिट्टियाँ हैं। पड़वा हल्की दोमट है।
  - id: uttar-pradesh-045
    topicId: up-land-and-wildlife
    level: hard
    en:
      stem: By the census of 2011, which district of Uttar Pradesh had the lowest literacy rate?
      options: [Shravasti, Bahraich, Balrampur, Badaun]
      solution: Fewer than half of Shravasti’s people aged seven and above were literate. The state’s rate was about 67.7%.
    hi:
      stem: 2011 की जनगणना के अनुसार उत्तर प्रदेश के किस जिले की साक्षरता दर सबसे कम थी?
      options: [श्रावस्ती, बहराइच, बलरामपुर, बदायूँ]
      solution: श्रावस्ती में सात वर्ष और अधिक आयु के आधे से कम लोग साक्षर थे। राज्य की दर लगभग 67.7% थी।
  - id: uttar-pradesh-046
    topicId: up-land-and-wildlife
    level: hard
    en:
      stem: Ranipur Tiger Reserve is in which district?
      options: [Chitrakoot, Jhansi, Mirzapur, Balrampur]
      solution: It was notified in 2022, the first in the state’s Bundelkhand region. Tigers reach it from Panna in Madhya Pradesh.
    hi:
      stem: रानीपुर टाइगर रिजर्व किस जिले में है?
      options: [चित्रकूट, झाँसी, मिर्जापुर, बलरामपुर]
      solution: 2022 में अधिसूचित यह राज्य के बुंदेलखंड का पहला टाइगर रिजर्व है। यहाँ मध्य प्रदेश के पन्ना से बाघ आते हैं।
  - id: uttar-pradesh-047
    topicId: up-land-and-wildlife
    level: hard
    en:
      stem: The Tharu people of Uttar Pradesh live mainly in
      options: [the Terai, the Vindhyan plateau, the Chambal ravines, the lower Doab]
      solution: Their villages lie near the northern forests, in districts such as Kheri and Balrampur. They are a Scheduled Tribe.
    hi:
      stem: उत्तर प्रदेश के थारू लोग मुख्यतः कहाँ रहते हैं?
      options: [तराई, विंध्य पठार, चंबल के बीहड़, निचला दोआब]
      solution: इनके गाँव खीरी और बलरामपुर जैसे जिलों में उत्तरी वनों के पास हैं। यह एक अनुसूचित जनजाति है।
  - id: uttar-pradesh-048
    topicId: up-heritage
    level: hard
    en:
      stem: The Gupta-period brick temple of Bhitargaon is in which district?
      options: [Kanpur Nagar, Lalitpur, Ghazipur, Farrukhabad]
      solution: It is among the oldest surviving brick temples and has terracotta panels. Lalitpur has the stone Dashavatara temple of Deogarh.
    hi:
      stem: भीतरगाँव का गुप्तकालीन ईंटों का मंदिर किस जिले में है?
      options: [कानपुर नगर, ललितपुर, गाजीपुर, फर्रुखाबाद]
      solution: मृण्फलकों से सजा यह ईंटों के सबसे पुराने बचे मंदिरों में है। ललितपुर में देवगढ़ का पत्थर का दशावतार मंदिर है।
  - id: uttar-pradesh-049
    topicId: up-heritage
    level: hard
    en:
      stem: Dewa Sharif in Barabanki is the shrine of
      options: [Haji Waris Ali Shah, Sheikh Salim Chishti, Syed Salar Masud, Shah Badiuddin Madar]
      solution: The saint founded the Warsi order, and a large fair is held there every year. Salar Masud’s shrine is in Bahraich.
    hi:
      stem: बाराबंकी का देवा शरीफ किसकी दरगाह है?
      options: [हाजी वारिस अली शाह, शेख सलीम चिश्ती, सैयद सालार मसूद, शाह बदीउद्दीन मदार]
      solution: हाजी वारिस अली शाह ने वारसी सिलसिला चलाया और यहाँ हर वर्ष बड़ा मेला लगता है। सालार मसूद की दरगाह बहराइच में है।
  - id: uttar-pradesh-050
    topicId: up-heritage
    level: hard
    en:
      stem: Who headed the parallel government in Ballia in 1942?
      options: [Chittu Pandey, Mangal Pandey, Baba Ramchandra, Madari Pasi]
      solution: He took charge of the district for a few days in August. He is remembered as Sher-e-Ballia.
    hi:
      stem: 1942 में बलिया की समानांतर सरकार का नेतृत्व किसने किया?
      options: [चित्तू पांडेय, मंगल पांडेय, बाबा रामचंद्र, मदारी पासी]
      solution: अगस्त में कुछ दिन जिले का शासन उनके हाथ में रहा। उन्हें शेर-ए-बलिया कहा जाता है।
  - id: uttar-pradesh-051
    topicId: up-heritage
    level: hard
    en:
      stem: The Alha ballads celebrate two warriors who served the ruler of
      options: [Mahoba, Jhansi, Kalpi, Chunar]
      solution: Alha and Udal fought for the Chandela king Paramardi. The original poem is attributed to Jagnik.
    hi:
      stem: आल्हा गायन के दोनों वीर कहाँ के शासक के सेनानायक थे?
      options: [महोबा, झाँसी, कालपी, चुनार]
      solution: आल्हा और ऊदल चंदेल राजा परमर्दि (परमाल) की ओर से लड़े। मूल काव्य जगनिक का माना जाता है।
  - id: uttar-pradesh-052
    topicId: up-heritage
    level: hard
    en:
      stem: Alamgirpur, an eastern Harappan site in Uttar Pradesh, lies on the
      options: [Hindon, Gomti, Ken, Rapti]
      solution: The site is in Meerut district, on this tributary of the Yamuna. Hulas in Saharanpur is another Harappan site.
    hi:
      stem: उत्तर प्रदेश का पूर्वी हड़प्पा स्थल आलमगीरपुर किस नदी के किनारे है?
      options: [हिंडन, गोमती, केन, राप्ती]
      solution: यह स्थल मेरठ जिले में यमुना की इस सहायक नदी पर है। सहारनपुर का हुलास भी हड़प्पा स्थल है।
  - id: uttar-pradesh-053
    topicId: up-heritage
    level: hard
    en:
      stem: The Raza Library, known for its rare manuscripts, is in
      options: [Rampur, Aligarh, Bareilly, Azamgarh]
      solution: The Nawabs of Rampur built up its Persian and Arabic collections. It is an institution of national importance.
    hi:
      stem: दुर्लभ पांडुलिपियों के लिए प्रसिद्ध रजा पुस्तकालय कहाँ है?
      options: [रामपुर, अलीगढ़, बरेली, आजमगढ़]
      solution: इसका फारसी और अरबी संग्रह रामपुर के नवाबों ने जुटाया। यह राष्ट्रीय महत्व की संस्था है।
  - id: uttar-pradesh-054
    topicId: up-heritage
    level: hard
    en:
      stem: The pilgrimage centre of Naimisharanya is in which district?
      options: [Sitapur, Gonda, Unnao, Sultanpur]
      solution: It lies on the Gomti and is known for the Chakra Tirtha. Tradition holds that the Puranas were recited there.
    hi:
      stem: नैमिषारण्य तीर्थ किस जिले में है?
      options: [सीतापुर, गोंडा, उन्नाव, सुल्तानपुर]
      solution: गोमती तट का यह तीर्थ चक्रतीर्थ के लिए प्रसिद्ध है। परंपरा के अनुसार यहाँ पुराणों का वाचन हुआ था।
  - id: uttar-pradesh-055
    topicId: up-government-and-industry
    level: hard
    en:
      stem: Where is the Dr Bhimrao Ambedkar Police Academy of Uttar Pradesh?
      options: [Moradabad, Sitapur, Lucknow, Prayagraj]
      solution: It trains the state’s police officers at Moradabad. The police headquarters is in Lucknow.
    hi:
      stem: उत्तर प्रदेश की डॉ. भीमराव आंबेडकर पुलिस अकादमी कहाँ है?
      options: [मुरादाबाद, सीतापुर, लखनऊ, प्रयागराज]
      solution: मुरादाबाद की यह अकादमी राज्य के पुलिस अधिकारियों को प्रशिक्षण देती है। पुलिस मुख्यालय लखनऊ में है।
  - id: uttar-pradesh-056
    topicId: up-government-and-industry
    level: hard
    en:
      stem: Which two places in Uttar Pradesh got the police commissionerate system first, in January 2020?
      options: [Lucknow and Gautam Buddh Nagar, Kanpur Nagar and Varanasi, Ghaziabad and Gautam Buddh Nagar, Lucknow and Prayagraj]
      solution: The system gives police officers some magisterial powers. Kanpur and Varanasi got it in 2021.
    hi:
      stem: जनवरी 2020 में उत्तर प्रदेश के किन दो स्थानों पर सबसे पहले पुलिस कमिश्नरेट प्रणाली लागू हुई?
      options: [लखनऊ और गौतम बुद्ध नगर, कानपुर नगर और वाराणसी, गाजियाबाद और गौतम बुद्ध नगर, लखनऊ और प्रयागराज]
      solution: इसमें पुलिस अधिकारियों को मजिस्ट्रेट की कुछ शक्तियाँ मिलती हैं। कानपुर और वाराणसी में यह 2021 में लागू हुई।
  - id: uttar-pradesh-057
    topicId: up-government-and-industry
    level: hard
    en:
      stem: Kala Namak rice is the ‘One District One Product’ item of
      options: [Siddharthnagar, Pratapgarh, Muzaffarnagar, Kaushambi]
      solution: This fragrant, black-husked rice grows in the Terai. Pratapgarh’s product is amla and Muzaffarnagar’s is jaggery.
    hi:
      stem: काला नमक चावल ‘एक जनपद एक उत्पाद’ योजना में किस जिले का उत्पाद है?
      options: [सिद्धार्थनगर, प्रतापगढ़, मुजफ्फरनगर, कौशांबी]
      solution: काली भूसी वाला यह सुगंधित चावल तराई में उगता है। प्रतापगढ़ का उत्पाद आँवला और मुजफ्फरनगर का गुड़ है।
  - id: uttar-pradesh-058
    topicId: up-government-and-industry
    level: hard
    en:
      stem: The Indian Veterinary Research Institute has its main campus in which district?
      options: [Bareilly, Mathura, Jhansi, Ayodhya]
      solution: It is at Izatnagar, which also has the Central Avian Research Institute. Mathura has the goat research institute.
    hi:
      stem: भारतीय पशु चिकित्सा अनुसंधान संस्थान का मुख्य परिसर किस जिले में है?
      options: [बरेली, मथुरा, झाँसी, अयोध्या]
      solution: यह इज्जतनगर में है, जहाँ केंद्रीय पक्षी अनुसंधान संस्थान भी है। बकरी अनुसंधान संस्थान मथुरा में है।
  - id: uttar-pradesh-059
    topicId: up-government-and-industry
    level: hard
    en:
      stem: Renukoot in Uttar Pradesh is known for producing
      options: [aluminium, steel, copper, newsprint]
      solution: Hindalco’s plant there began production in 1962. It was sited near a source of cheap hydroelectric power.
    hi:
      stem: उत्तर प्रदेश का रेणुकूट किसके उत्पादन के लिए जाना जाता है?
      options: [ऐलुमिनियम, इस्पात, ताँबा, अखबारी कागज]
      solution: वहाँ हिंडाल्को के संयंत्र ने 1962 में उत्पादन आरंभ किया। इसे सस्ती जलविद्युत के स्रोत के पास लगाया गया था।
  - id: uttar-pradesh-060
    topicId: up-government-and-industry
    level: hard
    en:
      stem: In Uttar Pradesh’s land records, which document lists the holdings of each tenure-holder?
      options: [Khatauni, Khasra, Shajra, Roznamcha]
      solution: The khatauni is the record of rights. The khasra records each plot and its crop, and the shajra is the village map.
    hi:
      stem: उत्तर प्रदेश के भू-अभिलेखों में किस दस्तावेज में हर खातेदार की जोतों का विवरण होता है?
      options: [खतौनी, खसरा, शजरा, रोजनामचा]
      solution: खतौनी अधिकार अभिलेख है। खसरा में हर गाटे और उसकी फसल का विवरण होता है, और शजरा गाँव का नक्शा है।
  - id: uttar-pradesh-061
    topicId: up-land-and-wildlife
    level: advanced
    en:
      stem: "Arrange these cities in the order that the Ganga passes them.\nP. Ghazipur\nQ. Kanpur\nR. Mirzapur\nS. Farrukhabad"
      options: [S–Q–R–P, Q–S–R–P, S–Q–P–R, Q–S–P–R]
      solution: The river passes Farrukhabad and Kanpur before Prayagraj. It then flows by Mirzapur, Varanasi and Ghazipur.
    hi:
      stem: "इन नगरों को गंगा के प्रवाह के क्रम में रखिए।\nP. गाजीपुर\nQ. कानपुर\nR. मिर्जापुर\nS. फर्रुखाबाद"
      options: [S–Q–R–P, Q–S–R–P, S–Q–P–R, Q–S–P–R]
      solution: गंगा प्रयागराज से पहले फर्रुखाबाद और कानपुर से गुजरती है। फिर वह मिर्जापुर, वाराणसी और गाजीपुर पहुँचती है।
  - id: uttar-pradesh-062
    topicId: up-land-and-wildlife
    level: advanced
    en:
      stem: The Nawabganj, Sur Sarovar and Sandi bird sanctuaries are respectively in
      options: ["Unnao, Agra, Hardoi", "Unnao, Mathura, Etah", "Raebareli, Agra, Etah", "Raebareli, Mathura, Hardoi"]
      solution: Nawabganj is in Unnao, Sur Sarovar (Keetham lake) in Agra and Sandi in Hardoi. All three are Ramsar sites.
    hi:
      stem: नवाबगंज, सूर सरोवर और सांडी पक्षी विहार क्रमशः कहाँ हैं?
      options: ["उन्नाव, आगरा, हरदोई", "उन्नाव, मथुरा, एटा", "रायबरेली, आगरा, एटा", "रायबरेली, मथुरा, हरदोई"]
      solution: नवाबगंज उन्नाव में, सूर सरोवर (कीठम झील) आगरा में और सांडी हरदोई में है। तीनों रामसर स्थल हैं।
  - id: uttar-pradesh-063
    topicId: up-land-and-wildlife
    level: advanced
    en:
      stem: "Which of these rivers join the Yamuna in Uttar Pradesh?\nI. Chambal\nII. Ramganga\nIII. Ken"
      options: [I and III only, I and II only, II and III only, All three]
      solution: The Chambal and the Ken reach the Yamuna from the southern plateau. The Ramganga comes from the Himalaya and joins the Ganga.
    hi:
      stem: "इनमें से कौन-सी नदियाँ उत्तर प्रदेश में यमुना से मिलती हैं?\nI. चंबल\nII. रामगंगा\nIII. केन"
      options: [केवल I और III, केवल I और II, केवल II और III, तीनों]
      solution: चंबल और केन दक्षिणी पठार से आकर यमुना में मिलती हैं। रामगंगा हिमालय से आकर गंगा में मिलती है।
  - id: uttar-pradesh-064
    topicId: up-land-and-wildlife
    level: advanced
    en:
      stem: "Which of these statements about Uttar Pradesh in the census of 2011 is or are correct?\nI. Its sex ratio was above the national figure.\nII. Lucknow was its most populous district.\nIII. Ghaziabad was its most densely populated district."
      options: [III only, II and III only, I and II only, I and III only]
      solution: Allahabad, now Prayagraj, had the most people and Ghaziabad the highest density. The sex ratio was 912, below India’s 943.
    hi:
      stem: "2011 की जनगणना में उत्तर प्रदेश के बारे में कौन-सा/से कथन सही है/हैं?\nI. इसका लिंगानुपात राष्ट्रीय औसत से अधिक था।\nII. लखनऊ सर्वाधिक जनसंख्या वाला जिला था।\nIII. गाजियाबाद सर्वाधिक जनघनत्व वाला जिला था।"
      options: [केवल III, केवल II और III, केवल I और II, केवल I और III]
      solution: इलाहाबाद (अब प्रयागराज) की जनसंख्या और गाजियाबाद का घनत्व सर्वाधिक था। लिंगानुपात 912 था, जो भारत के 943 से कम था।
  - id: uttar-pradesh-065
    topicId: up-land-and-wildlife
    level: advanced
    en:
      stem: "Arrange these cities of Uttar Pradesh from west to east.\nP. Bareilly\nQ. Mathura\nR. Gorakhpur\nS. Ayodhya"
      options: [Q–P–S–R, Q–S–P–R, P–Q–R–S, P–R–Q–S]
      solution: Mathura is near the Rajasthan border, and Bareilly lies farther east in Rohilkhand. Ayodhya comes next and Gorakhpur last.
    hi:
      stem: "उत्तर प्रदेश के इन नगरों को पश्चिम से पूर्व के क्रम में रखिए।\nP. बरेली\nQ. मथुरा\nR. गोरखपुर\nS. अयोध्या"
      options: [Q–P–S–R, Q–S–P–R, P–Q–R–S, P–R–Q–S]
      solution: मथुरा राजस्थान सीमा के पास है और बरेली उससे पूर्व रुहेलखंड में। इसके बाद अयोध्या और अंत में गोरखपुर है।
  - id: uttar-pradesh-066
    topicId: up-land-and-wildlife
    level: advanced
    en:
      stem: "Which of these statements about the borders of Uttar Pradesh is or are correct?\nI. Its longest border with a state is with Madhya Pradesh.\nII. It touches Himachal Pradesh.\nIII. It touches Punjab."
      options: [I and II only, I only, I and III only, All three]
      solution: Madhya Pradesh runs along most of the south, and Saharanpur briefly touches Himachal Pradesh. Haryana lies between the state and Punjab.
    hi:
      stem: "उत्तर प्रदेश की सीमाओं के बारे में कौन-सा/से कथन सही है/हैं?\nI. राज्यों में इसकी सबसे लंबी सीमा मध्य प्रदेश से है।\nII. यह हिमाचल प्रदेश को छूता है।\nIII. यह पंजाब को छूता है।"
      options: [केवल I और II, केवल I, केवल I और III, तीनों]
      solution: दक्षिण की अधिकांश सीमा मध्य प्रदेश से है और सहारनपुर थोड़ा-सा हिमाचल से लगता है। पंजाब और इसके बीच हरियाणा है।
  - id: uttar-pradesh-067
    topicId: up-land-and-wildlife
    level: advanced
    en:
      stem: The lakes Ramgarh Tal, Surha Tal and Bakhira are respectively in
      options: ["Gorakhpur, Ballia, Sant Kabir Nagar", "Gorakhpur, Ghazipur, Siddharthnagar", "Deoria, Ballia, Siddharthnagar", "Deoria, Ghazipur, Sant Kabir Nagar"]
      solution: Ramgarh Tal lies in Gorakhpur city and Surha Tal in Ballia. Bakhira in Sant Kabir Nagar is a bird sanctuary.
    hi:
      stem: रामगढ़ ताल, सुरहा ताल और बखिरा झील क्रमशः कहाँ हैं?
      options: ["गोरखपुर, बलिया, संत कबीर नगर", "गोरखपुर, गाजीपुर, सिद्धार्थनगर", "देवरिया, बलिया, सिद्धार्थनगर", "देवरिया, गाजीपुर, संत कबीर नगर"]
      solution: रामगढ़ ताल गोरखपुर शहर में और सुरहा ताल बलिया में है। संत कबीर नगर की बखिरा झील पक्षी विहार है।
  - id: uttar-pradesh-068
    topicId: up-heritage
    level: advanced
    en:
      stem: Ahichchhatra, Kaushambi and Mathura, all in Uttar Pradesh, were capitals respectively of
      options: ["Panchala, Vatsa, Shurasena", "Panchala, Kosala, Chedi", "Kuru, Vatsa, Chedi", "Kuru, Kosala, Shurasena"]
      solution: Ahichchhatra, near Bareilly, was the capital of northern Panchala. Udayana ruled Vatsa from Kaushambi, and Mathura was the Shurasena capital.
    hi:
      stem: उत्तर प्रदेश के अहिच्छत्र, कौशांबी और मथुरा क्रमशः किनकी राजधानियाँ थे?
      options: ["पांचाल, वत्स, शूरसेन", "पांचाल, कोसल, चेदि", "कुरु, वत्स, चेदि", "कुरु, कोसल, शूरसेन"]
      solution: बरेली के पास अहिच्छत्र उत्तरी पांचाल की राजधानी था। उदयन कौशांबी से वत्स पर राज करते थे और मथुरा शूरसेन की राजधानी थी।
  - id: uttar-pradesh-069
    topicId: up-heritage
    level: advanced
    en:
      stem: "Arrange these rulers of Awadh from earliest to latest.\nP. Shuja-ud-Daula\nQ. Safdar Jang\nR. Wajid Ali Shah\nS. Asaf-ud-Daula"
      options: [Q–P–S–R, P–Q–S–R, Q–P–R–S, P–Q–R–S]
      solution: Safdar Jang was followed by his son Shuja-ud-Daula and grandson Asaf-ud-Daula. Wajid Ali Shah was deposed in 1856.
    hi:
      stem: "अवध के इन शासकों को पहले से बाद के क्रम में रखिए।\nP. शुजा-उद-दौला\nQ. सफदरजंग\nR. वाजिद अली शाह\nS. आसफ-उद-दौला"
      options: [Q–P–S–R, P–Q–S–R, Q–P–R–S, P–Q–R–S]
      solution: सफदरजंग के बाद उनके पुत्र शुजा-उद-दौला और पौत्र आसफ-उद-दौला आए। वाजिद अली शाह को 1856 में हटाया गया।
  - id: uttar-pradesh-070
    topicId: up-heritage
    level: advanced
    en:
      stem: The Bateshwar, Dadri and Shakumbhari Devi fairs are held respectively in which districts?
      options: ["Agra, Ballia, Saharanpur", "Agra, Ghaziabad, Mirzapur", "Etawah, Ballia, Mirzapur", "Etawah, Ghaziabad, Saharanpur"]
      solution: Bateshwar on the Yamuna and Dadri in Ballia are famous for cattle trading. The Shakumbhari shrine is in the Shivalik foothills of Saharanpur.
    hi:
      stem: बटेश्वर, ददरी और शाकंभरी देवी के मेले क्रमशः किन जिलों में लगते हैं?
      options: ["आगरा, बलिया, सहारनपुर", "आगरा, गाजियाबाद, मिर्जापुर", "इटावा, बलिया, मिर्जापुर", "इटावा, गाजियाबाद, सहारनपुर"]
      solution: यमुना तट का बटेश्वर और बलिया का ददरी मेला पशु व्यापार के लिए प्रसिद्ध हैं। शाकंभरी पीठ सहारनपुर की शिवालिक तलहटी में है।
  - id: uttar-pradesh-071
    topicId: up-heritage
    level: advanced
    en:
      stem: "Which of these in Uttar Pradesh were World Heritage Sites in 2024?\nI. Agra Fort\nII. Jhansi Fort\nIII. Fatehpur Sikri"
      options: [I and III only, I and II only, II and III only, All three]
      solution: Agra Fort and the Taj Mahal were listed in 1983, and Fatehpur Sikri in 1986. Jhansi Fort is a nationally protected monument.
    hi:
      stem: "2024 में उत्तर प्रदेश के इनमें से कौन-से स्थल विश्व धरोहर थे?\nI. आगरा का किला\nII. झाँसी का किला\nIII. फतेहपुर सीकरी"
      options: [केवल I और III, केवल I और II, केवल II और III, तीनों]
      solution: आगरा का किला और ताजमहल 1983 में तथा फतेहपुर सीकरी 1986 में सूचीबद्ध हुए। झाँसी का किला राष्ट्रीय संरक्षित स्मारक है।
  - id: uttar-pradesh-072
    topicId: up-heritage
    level: advanced
    en:
      stem: Girija Devi, Kishan Maharaj and Sitara Devi of the Banaras tradition were known respectively for
      options: ["thumri, tabla, Kathak", "thumri, sitar, ghazal", "dhrupad, tabla, ghazal", "dhrupad, sitar, Kathak"]
      solution: Girija Devi was called the queen of thumri, and Kishan Maharaj was a tabla master. Sitara Devi was a celebrated Kathak dancer.
    hi:
      stem: बनारस परंपरा की गिरिजा देवी, किशन महाराज और सितारा देवी क्रमशः किसके लिए प्रसिद्ध थे?
      options: ["ठुमरी, तबला, कथक", "ठुमरी, सितार, गजल", "ध्रुपद, तबला, गजल", "ध्रुपद, सितार, कथक"]
      solution: गिरिजा देवी ठुमरी साम्राज्ञी और किशन महाराज तबले के उस्ताद थे। सितारा देवी विख्यात कथक नृत्यांगना थीं।
  - id: uttar-pradesh-073
    topicId: up-heritage
    level: advanced
    en:
      stem: "Which of these statements about Buddhist sites in Uttar Pradesh is or are correct?\nI. The Dhamek Stupa is at Sarnath.\nII. The Jetavana monastery was at Shravasti.\nIII. Sankisa is in Farrukhabad district."
      options: [All three, I and II only, II and III only, I only]
      solution: The Buddha spent many rainy seasons at Jetavana, and Sankisa has an Ashokan elephant capital. The Dhamek Stupa is at Sarnath.
    hi:
      stem: "उत्तर प्रदेश के बौद्ध स्थलों के बारे में कौन-सा/से कथन सही है/हैं?\nI. धमेख स्तूप सारनाथ में है।\nII. जेतवन विहार श्रावस्ती में था।\nIII. संकिसा फर्रुखाबाद जिले में है।"
      options: [तीनों, केवल I और II, केवल II और III, केवल I]
      solution: बुद्ध ने जेतवन में अनेक वर्षावास किए और संकिसा में अशोक का गज-शीर्ष है। धमेख स्तूप सारनाथ में है।
  - id: uttar-pradesh-074
    topicId: up-government-and-industry
    level: advanced
    en:
      stem: "Arrange these former names of Uttar Pradesh from earliest to latest.\nP. United Provinces\nQ. North-Western Provinces\nR. United Provinces of Agra and Oudh"
      options: [Q–R–P, R–Q–P, Q–P–R, P–Q–R]
      solution: The North-Western Provinces was formed in 1836. The name with Agra and Oudh came in 1902 and was shortened in 1937.
    hi:
      stem: "उत्तर प्रदेश के इन पुराने नामों को पहले से बाद के क्रम में रखिए।\nP. संयुक्त प्रांत\nQ. उत्तर-पश्चिमी प्रांत\nR. आगरा एवं अवध का संयुक्त प्रांत"
      options: [Q–R–P, R–Q–P, Q–P–R, P–Q–R]
      solution: उत्तर-पश्चिमी प्रांत 1836 में बना। आगरा एवं अवध वाला नाम 1902 में आया और 1937 में छोटा किया गया।
  - id: uttar-pradesh-075
    topicId: up-government-and-industry
    level: advanced
    en:
      stem: The Central Drug Research Institute, Indian Institute of Pulses Research and Indian Institute of Vegetable Research are respectively in
      options: ["Lucknow, Kanpur, Varanasi", "Lucknow, Jhansi, Prayagraj", "Ghaziabad, Kanpur, Prayagraj", "Ghaziabad, Jhansi, Varanasi"]
      solution: The drug institute is a CSIR laboratory in Lucknow. The pulses institute in Kanpur and the vegetable institute in Varanasi belong to ICAR.
    hi:
      stem: केंद्रीय औषधि अनुसंधान संस्थान, भारतीय दलहन अनुसंधान संस्थान और भारतीय सब्जी अनुसंधान संस्थान क्रमशः कहाँ हैं?
      options: ["लखनऊ, कानपुर, वाराणसी", "लखनऊ, झाँसी, प्रयागराज", "गाजियाबाद, कानपुर, प्रयागराज", "गाजियाबाद, झाँसी, वाराणसी"]
      solution: औषधि संस्थान लखनऊ में सीएसआईआर की प्रयोगशाला है। कानपुर का दलहन और वाराणसी का सब्जी संस्थान आईसीएआर के अधीन हैं।
  - id: uttar-pradesh-076
    topicId: up-government-and-industry
    level: advanced
    en:
      stem: "Which statements about Uttar Pradesh are correct?\nI. Its legislature has two Houses.\nII. Urdu is its second official language.\nIII. It elects 31 members to the Rajya Sabha."
      options: [All three, I and II only, I and III only, II and III only]
      solution: The state has an Assembly and a Council, and Urdu gained its status in 1989. Its 31 Rajya Sabha seats are the most of any state.
    hi:
      stem: "उत्तर प्रदेश के बारे में कौन-से कथन सही हैं?\nI. इसका विधानमंडल द्विसदनीय है।\nII. उर्दू इसकी दूसरी राजभाषा है।\nIII. यहाँ से राज्यसभा के 31 सदस्य चुने जाते हैं।"
      options: [तीनों, केवल I और II, केवल I और III, केवल II और III]
      solution: राज्य में विधानसभा और विधान परिषद हैं, और उर्दू को यह दर्जा 1989 में मिला। इसकी 31 राज्यसभा सीटें सभी राज्यों में सर्वाधिक हैं।
  - id: uttar-pradesh-077
    topicId: up-government-and-industry
    level: advanced
    en:
      stem: "Arrange these expressways in order of opening.\nP. Purvanchal Expressway\nQ. Yamuna Expressway\nR. Agra–Lucknow Expressway\nS. Bundelkhand Expressway"
      options: [Q–R–P–S, R–Q–P–S, Q–R–S–P, R–Q–S–P]
      solution: The Yamuna Expressway opened in 2012 and the Agra–Lucknow one in 2016. Purvanchal followed in 2021 and Bundelkhand in 2022.
    hi:
      stem: "इन एक्सप्रेसवे को उद्घाटन के क्रम में रखिए।\nP. पूर्वांचल एक्सप्रेसवे\nQ. यमुना एक्सप्रेसवे\nR. आगरा–लखनऊ एक्सप्रेसवे\nS. बुंदेलखंड एक्सप्रेसवे"
      options: [Q–R–P–S, R–Q–P–S, Q–R–S–P, R–Q–S–P]
      solution: यमुना एक्सप्रेसवे 2012 और आगरा–लखनऊ 2016 में खुला। पूर्वांचल 2021 में और बुंदेलखंड 2022 में खुला।
  - id: uttar-pradesh-078
    topicId: up-government-and-industry
    level: advanced
    en:
      stem: Khurja, Saharanpur and Nizamabad (Azamgarh) are known respectively for
      options: ["ceramics, wood carving, black pottery", "ceramics, stone carving, silk weaving", "leather goods, wood carving, silk weaving", "leather goods, stone carving, black pottery"]
      solution: Khurja makes glazed ceramics, and Saharanpur carves sheesham wood. Nizamabad’s black pottery has silvery engraved patterns.
    hi:
      stem: खुर्जा, सहारनपुर और निजामाबाद (आजमगढ़) क्रमशः किसके लिए प्रसिद्ध हैं?
      options: ["चीनी मिट्टी, काष्ठ नक्काशी, काले मृद्भांड", "चीनी मिट्टी, पत्थर नक्काशी, रेशम बुनाई", "चमड़े का सामान, काष्ठ नक्काशी, रेशम बुनाई", "चमड़े का सामान, पत्थर नक्काशी, काले मृद्भांड"]
      solution: खुर्जा में चीनी मिट्टी के बर्तन बनते हैं और सहारनपुर में शीशम पर नक्काशी होती है। निजामाबाद के काले बर्तनों पर रुपहली आकृतियाँ होती हैं।
  - id: uttar-pradesh-079
    topicId: up-government-and-industry
    level: advanced
    en:
      stem: "Which of these served both as Chief Minister of Uttar Pradesh and as Prime Minister?\nI. Charan Singh\nII. Chandra Shekhar\nIII. V. P. Singh"
      options: [I and III only, I only, II and III only, All three]
      solution: Charan Singh first led the state in 1967 and V. P. Singh in 1980. Chandra Shekhar of Ballia was never a Chief Minister.
    hi:
      stem: "इनमें से कौन उत्तर प्रदेश के मुख्यमंत्री और देश के प्रधानमंत्री, दोनों रहे?\nI. चरण सिंह\nII. चंद्रशेखर\nIII. वी. पी. सिंह"
      options: [केवल I और III, केवल I, केवल II और III, तीनों]
      solution: चरण सिंह पहली बार 1967 में और वी. पी. सिंह 1980 में मुख्यमंत्री बने। बलिया के चंद्रशेखर कभी मुख्यमंत्री नहीं रहे।
  - id: uttar-pradesh-080
    topicId: up-government-and-industry
    level: advanced
    en:
      stem: The North Central Railway headquarters, the North Eastern Railway headquarters and the Modern Coach Factory are respectively in
      options: ["Prayagraj, Gorakhpur, Raebareli", "Prayagraj, Lucknow, Varanasi", "Jhansi, Gorakhpur, Varanasi", "Jhansi, Lucknow, Raebareli"]
      solution: The two zones are run from Prayagraj and Gorakhpur. Coaches are built at Lalganj in Raebareli, while Varanasi builds locomotives.
    hi:
      stem: उत्तर मध्य रेलवे का मुख्यालय, पूर्वोत्तर रेलवे का मुख्यालय और आधुनिक रेल डिब्बा कारखाना क्रमशः कहाँ हैं?
      options: ["प्रयागराज, गोरखपुर, रायबरेली", "प्रयागराज, लखनऊ, वाराणसी", "झाँसी, गोरखपुर, वाराणसी", "झाँसी, लखनऊ, रायबरेली"]
      solution: दोनों जोन प्रयागराज और गोरखपुर से संचालित होते हैं। डिब्बे रायबरेली के लालगंज में और इंजन वाराणसी में बनते हैं।
  - id: uttar-pradesh-081
    topicId: up-government-and-industry
    level: easy
    reserved: true
    en:
      stem: Malihabad, near Lucknow, is famous for which fruit?
      options: [Mango, Guava, Litchi, Banana]
      solution: Its Dussehri mango has a Geographical Indication tag. Prayagraj is known for guavas.
    hi:
      stem: लखनऊ के पास मलिहाबाद किस फल के लिए प्रसिद्ध है?
      options: [आम, अमरूद, लीची, केला]
      solution: यहाँ के दशहरी आम को भौगोलिक संकेतक प्राप्त है। प्रयागराज अमरूद के लिए जाना जाता है।
  - id: uttar-pradesh-082
    topicId: up-heritage
    level: easy
    reserved: true
    en:
      stem: Anand Bhavan, the home of the Nehru family, is in
      options: [Prayagraj, Raebareli, Lucknow, Amethi]
      solution: Motilal Nehru built it, and it is now a museum. The older Swaraj Bhavan stands beside it.
    hi:
      stem: नेहरू परिवार का निवास आनंद भवन कहाँ है?
      options: [प्रयागराज, रायबरेली, लखनऊ, अमेठी]
      solution: मोतीलाल नेहरू का बनवाया यह भवन अब संग्रहालय है। इसके पास ही पुराना स्वराज भवन है।
  - id: uttar-pradesh-083
    topicId: up-land-and-wildlife
    level: medium
    reserved: true
    en:
      stem: Which is the largest district of Uttar Pradesh by area?
      options: [Lakhimpur Kheri, Sonbhadra, Hardoi, Prayagraj]
      solution: It covers about 7680 square kilometres along the Nepal border. Sonbhadra comes second.
    hi:
      stem: क्षेत्रफल में उत्तर प्रदेश का सबसे बड़ा जिला कौन-सा है?
      options: [लखीमपुर खीरी, सोनभद्र, हरदोई, प्रयागराज]
      solution: नेपाल सीमा से लगा यह जिला लगभग 7680 वर्ग किलोमीटर में फैला है। सोनभद्र दूसरे स्थान पर है।
  - id: uttar-pradesh-084
    topicId: up-government-and-industry
    level: medium
    reserved: true
    en:
      stem: Which city of Uttar Pradesh has an Indian Oil refinery?
      options: [Mathura, Kanpur, Gorakhpur, Bareilly]
      solution: The refinery was commissioned in 1982. Its crude oil comes by pipeline from the Gujarat coast.
    hi:
      stem: उत्तर प्रदेश के किस शहर में इंडियन ऑयल की रिफाइनरी है?
      options: [मथुरा, कानपुर, गोरखपुर, बरेली]
      solution: यह रिफाइनरी 1982 में चालू हुई। इसका कच्चा तेल गुजरात तट से पाइपलाइन द्वारा आता है।
  - id: uttar-pradesh-085
    topicId: up-government-and-industry
    level: medium
    reserved: true
    en:
      stem: What appears on the state emblem of Uttar Pradesh along with a bow and arrow?
      options: [A pair of fish, A pair of elephants, A pair of peacocks, A pair of lions]
      solution: The fish come from the insignia of the Nawabs of Awadh. Wavy lines show the meeting of the Ganga and Yamuna.
    hi:
      stem: उत्तर प्रदेश के राजचिह्न में धनुष-बाण के साथ क्या अंकित है?
      options: [दो मछलियाँ, दो हाथी, दो मोर, दो सिंह]
      solution: मछलियाँ अवध के नवाबों के चिह्न से ली गई हैं। लहरदार रेखाएँ गंगा और यमुना का संगम दर्शाती हैं।
  - id: uttar-pradesh-086
    topicId: up-heritage
    level: hard
    reserved: true
    en:
      stem: Kalinjar Fort is in which district of Uttar Pradesh?
      options: [Banda, Jhansi, Jalaun, Mirzapur]
      solution: The hill fort was a Chandela stronghold. Sher Shah Suri was fatally wounded while besieging it in 1545.
    hi:
      stem: कालिंजर का किला उत्तर प्रदेश के किस जिले में है?
      options: [बाँदा, झाँसी, जालौन, मिर्जापुर]
      solution: यह पहाड़ी दुर्ग चंदेलों का गढ़ था। 1545 में इसकी घेराबंदी में शेरशाह सूरी घातक रूप से घायल हुआ।
