id: geography
subjectId: gk
title:
  en: Geography
  hi: भूगोल
topics:
  - id: india-location-and-relief
    title:
      en: India's location and relief
      hi: भारत की स्थिति एवं उच्चावच
  - id: rivers-and-climate
    title:
      en: Rivers and climate
      hi: नदियाँ एवं जलवायु
  - id: resources-and-transport
    title:
      en: Crops, minerals and transport
      hi: फ़सलें, खनिज एवं परिवहन
  - id: world-geography
    title:
      en: World geography
      hi: विश्व का भूगोल
questions:
  - id: geography-001
    topicId: india-location-and-relief
    level: easy
    en:
      stem: Which is the largest state of India by area?
      options: [Rajasthan, Madhya Pradesh, Maharashtra, Gujarat]
      solution: Rajasthan covers about a tenth of India. Madhya Pradesh comes second, and Goa is the smallest state.
    hi:
      stem: क्षेत्रफल की दृष्टि से भारत का सबसे बड़ा राज्य कौन-सा है?
      options: [राजस्थान, मध्य प्रदेश, महाराष्ट्र, गुजरात]
      solution: राजस्थान भारत के लगभग दसवें भाग में फैला है। मध्य प्रदेश दूसरे स्थान पर है और गोवा सबसे छोटा राज्य है।
  - id: geography-002
    topicId: india-location-and-relief
    level: easy
    en:
      stem: Which strait separates India from Sri Lanka?
      options: [Palk Strait, Malacca Strait, Sunda Strait, Hormuz Strait]
      solution: The Palk Strait and the Gulf of Mannar lie between Tamil Nadu and Sri Lanka.
    hi:
      stem: कौन-सा जलडमरूमध्य भारत को श्रीलंका से अलग करता है?
      options: [पाक, मलक्का, सुंडा, होर्मुज़]
      solution: तमिलनाडु और श्रीलंका के बीच पाक जलडमरूमध्य और मन्नार की खाड़ी हैं।
  - id: geography-003
    topicId: india-location-and-relief
    level: easy
    en:
      stem: Kanchenjunga lies in which Indian state?
      options: [Sikkim, Uttarakhand, Himachal Pradesh, Nagaland]
      solution: Kanchenjunga stands on the border of Sikkim and Nepal. It is the third highest peak in the world.
    hi:
      stem: कंचनजंगा भारत के किस राज्य में है?
      options: [सिक्किम, उत्तराखंड, हिमाचल प्रदेश, नागालैंड]
      solution: कंचनजंगा सिक्किम और नेपाल की सीमा पर है। यह विश्व की तीसरी सबसे ऊँची चोटी है।
  - id: geography-004
    topicId: india-location-and-relief
    level: easy
    en:
      stem: What is the capital of Lakshadweep?
      options: [Kavaratti, Minicoy, Silvassa, Karaikal]
      solution: Kavaratti is the capital of these coral islands in the Arabian Sea. Minicoy is the southernmost island of the group.
    hi:
      stem: लक्षद्वीप की राजधानी क्या है?
      options: [कवरत्ती, मिनिकॉय, सिलवासा, कराईकल]
      solution: अरब सागर के इन प्रवाल द्वीपों की राजधानी कवरत्ती है। मिनिकॉय इस समूह का सबसे दक्षिणी द्वीप है।
  - id: geography-005
    topicId: india-location-and-relief
    level: easy
    en:
      stem: How far ahead of Greenwich Mean Time is Indian Standard Time?
      options: [5 hours 30 minutes, 4 hours 30 minutes, 5 hours 45 minutes, 6 hours 30 minutes]
      solution: India's standard meridian is 82.5° east. Each degree of longitude adds 4 minutes, which gives 330 minutes.
    hi:
      stem: भारतीय मानक समय ग्रीनविच माध्य समय से कितना आगे है?
      options: [5 घंटे 30 मिनट, 4 घंटे 30 मिनट, 5 घंटे 45 मिनट, 6 घंटे 30 मिनट]
      solution: भारत की मानक याम्योत्तर 82.5° पूर्व है। हर देशांतर पर 4 मिनट जुड़ने से कुल 330 मिनट होते हैं।
  - id: geography-006
    topicId: rivers-and-climate
    level: easy
    en:
      stem: Which is the longest river of peninsular India?
      options: [Godavari, Krishna, Mahanadi, Narmada]
      solution: The Godavari rises near Nashik and flows to the Bay of Bengal. Its size gives it the name Dakshin Ganga.
    hi:
      stem: प्रायद्वीपीय भारत की सबसे लंबी नदी कौन-सी है?
      options: [गोदावरी, कृष्णा, महानदी, नर्मदा]
      solution: गोदावरी नासिक के पास से निकलकर बंगाल की खाड़ी में गिरती है। विशालता के कारण इसे दक्षिण गंगा कहते हैं।
  - id: geography-007
    topicId: rivers-and-climate
    level: easy
    en:
      stem: Which river is called the ‘Sorrow of Bihar’?
      options: [Kosi, Son, Gandak, Punpun]
      solution: The Kosi carries heavy silt from Nepal and often shifts its course, flooding north Bihar.
    hi:
      stem: किस नदी को ‘बिहार का शोक’ कहा जाता है?
      options: [कोसी, सोन, गंडक, पुनपुन]
      solution: कोसी नेपाल से भारी गाद लाती है और बार-बार मार्ग बदलकर उत्तर बिहार में बाढ़ लाती है।
  - id: geography-008
    topicId: rivers-and-climate
    level: easy
    en:
      stem: Which winds bring most of India's yearly rain?
      options: [South-west monsoon, North-east monsoon, Western disturbances, Local sea breezes]
      solution: The south-west monsoon blows from June to September. It gives India about three quarters of its rain.
    hi:
      stem: भारत में अधिकांश वार्षिक वर्षा किन पवनों से होती है?
      options: [दक्षिण-पश्चिम मानसून, उत्तर-पूर्वी मानसून, पश्चिमी विक्षोभ, स्थानीय समुद्री समीर]
      solution: दक्षिण-पश्चिम मानसून जून से सितंबर तक चलता है। भारत की लगभग तीन-चौथाई वर्षा इसी से होती है।
  - id: geography-009
    topicId: rivers-and-climate
    level: easy
    en:
      stem: Chilika lake is in which state?
      options: [Odisha, Kerala, West Bengal, Andhra Pradesh]
      solution: Chilika is a brackish lagoon on the coast of Odisha. It shelters migratory birds and Irrawaddy dolphins.
    hi:
      stem: चिल्का झील किस राज्य में है?
      options: [ओडिशा, केरल, पश्चिम बंगाल, आंध्र प्रदेश]
      solution: चिल्का ओडिशा के तट पर खारे पानी की लैगून झील है। यहाँ प्रवासी पक्षी और इरावदी डॉल्फ़िन मिलती हैं।
  - id: geography-010
    topicId: rivers-and-climate
    level: easy
    en:
      stem: Mawsynram, famous for its very heavy rainfall, is in which state?
      options: [Meghalaya, Mizoram, Tripura, Arunachal Pradesh]
      solution: Mawsynram lies in the Khasi hills, near Cherrapunji. The hills trap moist winds from the Bay of Bengal.
    hi:
      stem: अत्यधिक वर्षा के लिए प्रसिद्ध मौसिनराम किस राज्य में है?
      options: [मेघालय, मिज़ोरम, त्रिपुरा, अरुणाचल प्रदेश]
      solution: मौसिनराम खासी पहाड़ियों में चेरापूंजी के पास है। ये पहाड़ियाँ बंगाल की खाड़ी की नम पवनों को रोकती हैं।
  - id: geography-011
    topicId: resources-and-transport
    level: easy
    en:
      stem: Which soil is best suited to cotton?
      options: [Black soil, Laterite soil, Desert soil, Mountain soil]
      solution: Black soil, or regur, formed from the lava of the Deccan. Its clay holds moisture for a long time.
    hi:
      stem: कपास की खेती के लिए कौन-सी मिट्टी सबसे उपयुक्त है?
      options: [काली मिट्टी, लैटेराइट मिट्टी, मरुस्थलीय मिट्टी, पर्वतीय मिट्टी]
      solution: काली या रेगुर मिट्टी दक्कन के लावा से बनी है। यह लंबे समय तक नमी बनाए रखती है।
  - id: geography-012
    topicId: resources-and-transport
    level: easy
    en:
      stem: Which of these is a rabi crop?
      options: [Mustard, Paddy, Cotton, Pearl millet]
      solution: Mustard, like wheat and gram, is sown in early winter and harvested in spring. The others are kharif crops.
    hi:
      stem: निम्नलिखित में से कौन-सी रबी की फ़सल है?
      options: [सरसों, धान, कपास, बाजरा]
      solution: गेहूँ और चने की तरह सरसों जाड़े के आरंभ में बोई और वसंत में काटी जाती है। शेष खरीफ़ की फ़सलें हैं।
  - id: geography-013
    topicId: resources-and-transport
    level: easy
    en:
      stem: Which state produces the most tea in India?
      options: [Assam, Kerala, Tamil Nadu, West Bengal]
      solution: Assam grows about half of India's tea. The crop needs a warm, wet climate and well-drained soil.
    hi:
      stem: भारत में सबसे अधिक चाय किस राज्य में पैदा होती है?
      options: [असम, केरल, तमिलनाडु, पश्चिम बंगाल]
      solution: भारत की लगभग आधी चाय असम में होती है। इसे गर्म, नम जलवायु और अच्छे जल-निकास वाली मिट्टी चाहिए।
  - id: geography-014
    topicId: resources-and-transport
    level: easy
    en:
      stem: Jharia in Jharkhand is known for which mineral?
      options: [Coal, Gold, Bauxite, Copper]
      solution: Jharia lies in the Damodar valley. It is India's chief source of the coking coal used in steel plants.
    hi:
      stem: झारखंड का झरिया किस खनिज के लिए प्रसिद्ध है?
      options: [कोयला, सोना, बॉक्साइट, ताँबा]
      solution: झरिया दामोदर घाटी में है। इस्पात कारखानों में लगने वाले कोकिंग कोयले का यह देश में मुख्य स्रोत है।
  - id: geography-015
    topicId: resources-and-transport
    level: easy
    en:
      stem: Which crop is called the ‘golden fibre’?
      options: [Jute, Cotton, Flax, Sunn hemp]
      solution: Jute has a golden sheen and is made into sacks and ropes. West Bengal grows most of India's crop.
    hi:
      stem: किस फ़सल को ‘सुनहरा रेशा’ कहा जाता है?
      options: [जूट, कपास, अलसी, सनई]
      solution: सुनहरी चमक वाले जूट से बोरे और रस्सियाँ बनती हैं। भारत का अधिकांश जूट पश्चिम बंगाल में होता है।
  - id: geography-016
    topicId: world-geography
    level: easy
    en:
      stem: Which is the largest ocean?
      options: [Pacific Ocean, Atlantic Ocean, Indian Ocean, Southern Ocean]
      solution: The Pacific covers about a third of the Earth's surface. It also holds the deepest point, in the Mariana Trench.
    hi:
      stem: सबसे बड़ा महासागर कौन-सा है?
      options: [प्रशांत महासागर, अटलांटिक महासागर, हिंद महासागर, दक्षिणी महासागर]
      solution: प्रशांत महासागर पृथ्वी के लगभग एक-तिहाई भाग पर फैला है। सबसे गहरा मारियाना गर्त भी इसी में है।
  - id: geography-017
    topicId: world-geography
    level: easy
    en:
      stem: The Sahara desert is in which continent?
      options: [Africa, Asia, Australia, South America]
      solution: The Sahara stretches across North Africa. It is the world's largest hot desert.
    hi:
      stem: सहारा मरुस्थल किस महाद्वीप में है?
      options: [अफ़्रीका, एशिया, ऑस्ट्रेलिया, दक्षिण अमेरिका]
      solution: सहारा उत्तरी अफ़्रीका में फैला है। यह विश्व का सबसे बड़ा गर्म मरुस्थल है।
  - id: geography-018
    topicId: world-geography
    level: easy
    en:
      stem: Which line divides the Earth into the northern and southern hemispheres?
      options: [Equator, Prime Meridian, Tropic of Cancer, Arctic Circle]
      solution: The Equator is the latitude of 0°. The Prime Meridian separates the eastern and western hemispheres.
    hi:
      stem: कौन-सी रेखा पृथ्वी को उत्तरी और दक्षिणी गोलार्ध में बाँटती है?
      options: [विषुवत रेखा, प्रधान याम्योत्तर, कर्क रेखा, आर्कटिक वृत्त]
      solution: विषुवत रेखा 0° अक्षांश है। प्रधान याम्योत्तर पूर्वी और पश्चिमी गोलार्ध को अलग करती है।
  - id: geography-019
    topicId: world-geography
    level: easy
    en:
      stem: What is the capital of Australia?
      options: [Canberra, Sydney, Melbourne, Brisbane]
      solution: Canberra was built as a planned capital, as a compromise between the rival cities Sydney and Melbourne.
    hi:
      stem: ऑस्ट्रेलिया की राजधानी क्या है?
      options: [कैनबरा, सिडनी, मेलबर्न, ब्रिस्बेन]
      solution: सिडनी और मेलबर्न की प्रतिद्वंद्विता के समाधान के रूप में कैनबरा को नियोजित राजधानी बनाया गया।
  - id: geography-020
    topicId: world-geography
    level: easy
    en:
      stem: Which is the largest country in the world by area?
      options: [Russia, Canada, China, Brazil]
      solution: Russia spreads over both Europe and Asia. Canada is second, and India is seventh.
    hi:
      stem: क्षेत्रफल की दृष्टि से विश्व का सबसे बड़ा देश कौन-सा है?
      options: [रूस, कनाडा, चीन, ब्राज़ील]
      solution: रूस यूरोप और एशिया दोनों में फैला है। कनाडा दूसरे और भारत सातवें स्थान पर है।
  - id: geography-021
    topicId: india-location-and-relief
    level: medium
    en:
      stem: The Tropic of Cancer does NOT pass through which of these states?
      options: [Odisha, Tripura, Jharkhand, Rajasthan]
      solution: It crosses Gujarat, Rajasthan, Madhya Pradesh, Chhattisgarh, Jharkhand, West Bengal, Tripura and Mizoram. Odisha lies south of it.
    hi:
      stem: कर्क रेखा इनमें से किस राज्य से होकर नहीं गुज़रती?
      options: [ओडिशा, त्रिपुरा, झारखंड, राजस्थान]
      solution: यह गुजरात, राजस्थान, मध्य प्रदेश, छत्तीसगढ़, झारखंड, पश्चिम बंगाल, त्रिपुरा और मिज़ोरम से गुज़रती है। ओडिशा इसके दक्षिण में है।
  - id: geography-022
    topicId: india-location-and-relief
    level: medium
    en:
      stem: With which country does India have its longest land border?
      options: [Bangladesh, China, Pakistan, Myanmar]
      solution: The border with Bangladesh runs for about 4096 km along five states. The border with China is the second longest.
    hi:
      stem: भारत की सबसे लंबी स्थलीय सीमा किस देश से लगती है?
      options: [बांग्लादेश, चीन, पाकिस्तान, म्यांमार]
      solution: बांग्लादेश से लगभग 4096 किमी लंबी सीमा पाँच राज्यों से लगती है। दूसरे स्थान पर चीन से लगी सीमा है।
  - id: geography-023
    topicId: india-location-and-relief
    level: medium
    en:
      stem: Which is the highest peak of peninsular India?
      options: [Anamudi, Doddabetta, Mahendragiri, Kalsubai]
      solution: Anamudi in Kerala rises to 2695 m. Doddabetta is the highest point of the Nilgiris.
    hi:
      stem: प्रायद्वीपीय भारत की सबसे ऊँची चोटी कौन-सी है?
      options: [अनाईमुडी, डोडाबेट्टा, महेंद्रगिरि, कलसूबाई]
      solution: केरल की अनाईमुडी 2695 मीटर ऊँची है। डोडाबेट्टा नीलगिरि की सबसे ऊँची चोटी है।
  - id: geography-024
    topicId: india-location-and-relief
    level: medium
    en:
      stem: Which channel separates the Andaman Islands from the Nicobar Islands?
      options: [Ten Degree Channel, Nine Degree Channel, Eight Degree Channel, Coco Channel]
      solution: The channel is named after its latitude. The Eight Degree Channel lies between Minicoy and the Maldives.
    hi:
      stem: कौन-सा चैनल अंडमान द्वीपों को निकोबार द्वीपों से अलग करता है?
      options: [दस डिग्री चैनल, नौ डिग्री चैनल, आठ डिग्री चैनल, कोको चैनल]
      solution: इसका नाम इसके अक्षांश पर पड़ा है। आठ डिग्री चैनल मिनिकॉय और मालदीव के बीच है।
  - id: geography-025
    topicId: india-location-and-relief
    level: medium
    en:
      stem: Guru Shikhar is the highest point of which range?
      options: [Aravalli, Satpura, Vindhya, Sahyadri]
      solution: Guru Shikhar stands near Mount Abu. The Aravallis are among the oldest fold mountains in the world.
    hi:
      stem: गुरु शिखर किस पर्वत श्रेणी की सबसे ऊँची चोटी है?
      options: [अरावली, सतपुड़ा, विंध्य, सह्याद्रि]
      solution: गुरु शिखर माउंट आबू के पास है। अरावली विश्व के सबसे पुराने वलित पर्वतों में से है।
  - id: geography-026
    topicId: rivers-and-climate
    level: medium
    en:
      stem: Where do the Bhagirathi and the Alaknanda join to form the Ganga?
      options: [Devprayag, Rudraprayag, Karnaprayag, Vishnuprayag]
      solution: The river is called the Ganga from Devprayag onwards. At Rudraprayag the Mandakini joins the Alaknanda.
    hi:
      stem: भागीरथी और अलकनंदा कहाँ मिलकर गंगा बनती हैं?
      options: [देवप्रयाग, रुद्रप्रयाग, कर्णप्रयाग, विष्णुप्रयाग]
      solution: देवप्रयाग से आगे नदी गंगा कहलाती है। रुद्रप्रयाग में मंदाकिनी अलकनंदा से मिलती है।
  - id: geography-027
    topicId: rivers-and-climate
    level: medium
    en:
      stem: By what name is the Brahmaputra known in Tibet?
      options: [Tsangpo, Jamuna, Dihang, Singi Khamban]
      solution: It is the Tsangpo in Tibet, the Siang or Dihang in Arunachal Pradesh and the Jamuna in Bangladesh.
    hi:
      stem: तिब्बत में ब्रह्मपुत्र को किस नाम से जाना जाता है?
      options: [सांगपो, जमुना, दिहांग, सिंगी खंबान]
      solution: इसे तिब्बत में सांगपो, अरुणाचल प्रदेश में सियांग या दिहांग और बांग्लादेश में जमुना कहते हैं।
  - id: geography-028
    topicId: rivers-and-climate
    level: medium
    en:
      stem: The Hirakud dam is built on which river?
      options: [Mahanadi, Damodar, Brahmani, Subarnarekha]
      solution: Hirakud stands on the Mahanadi near Sambalpur in Odisha. It is one of the longest earthen dams in the world.
    hi:
      stem: हीराकुड बाँध किस नदी पर बना है?
      options: [महानदी, दामोदर, ब्राह्मणी, स्वर्णरेखा]
      solution: हीराकुड ओडिशा में संबलपुर के पास महानदी पर है। यह विश्व के सबसे लंबे मिट्टी के बाँधों में से है।
  - id: geography-029
    topicId: rivers-and-climate
    level: medium
    en:
      stem: What causes the winter rain of Punjab and Haryana?
      options: [Western disturbances, Retreating monsoon, Bay of Bengal cyclones, Local convection]
      solution: These storms come from the Mediterranean region with the westerly jet stream. Their rain helps the wheat crop.
    hi:
      stem: पंजाब और हरियाणा में शीतकालीन वर्षा किस कारण होती है?
      options: [पश्चिमी विक्षोभ, लौटता मानसून, बंगाल की खाड़ी के चक्रवात, स्थानीय संवहन]
      solution: ये विक्षोभ पश्चिमी जेट धारा के साथ भूमध्यसागरीय क्षेत्र से आते हैं। इनकी वर्षा गेहूँ के लिए लाभदायक है।
  - id: geography-030
    topicId: rivers-and-climate
    level: medium
    en:
      stem: Which river forms the Jog Falls?
      options: [Sharavati, Kaveri, Periyar, Tungabhadra]
      solution: The Sharavati drops at Jog, or Gersoppa, in Karnataka. The Kaveri forms the Shivanasamudra falls.
    hi:
      stem: जोग जलप्रपात किस नदी पर है?
      options: [शरावती, कावेरी, पेरियार, तुंगभद्रा]
      solution: शरावती कर्नाटक में जोग या गरसोप्पा प्रपात बनाती है। कावेरी पर शिवसमुद्रम प्रपात है।
  - id: geography-031
    topicId: resources-and-transport
    level: medium
    en:
      stem: Which is the oldest oilfield of India?
      options: [Digboi, Ankleshwar, Mumbai High, Naharkatiya]
      solution: Oil was struck at Digboi in Assam in the late nineteenth century. Its refinery opened in 1901.
    hi:
      stem: भारत का सबसे पुराना तेल क्षेत्र कौन-सा है?
      options: [डिगबोई, अंकलेश्वर, मुंबई हाई, नहरकटिया]
      solution: असम के डिगबोई में उन्नीसवीं सदी के अंत में तेल मिला। यहाँ की रिफ़ाइनरी 1901 में शुरू हुई।
  - id: geography-032
    topicId: resources-and-transport
    level: medium
    en:
      stem: What is shifting cultivation called in north-east India?
      options: [Jhum, Podu, Bewar, Kumari]
      solution: In jhum a patch of forest is cleared, burnt and farmed for a few years. The same practice is podu in Andhra Pradesh.
    hi:
      stem: पूर्वोत्तर भारत में स्थानांतरी कृषि क्या कहलाती है?
      options: [झूम, पोडु, बेवर, कुमारी]
      solution: झूम में वन का टुकड़ा काटकर और जलाकर कुछ वर्ष खेती की जाती है। आंध्र प्रदेश में इसे पोडु कहते हैं।
  - id: geography-033
    topicId: resources-and-transport
    level: medium
    en:
      stem: Which of these ports is on the east coast of India?
      options: [Paradip, Kandla, Mormugao, Kochi]
      solution: Paradip in Odisha handles much iron ore and coal. Kandla, Mormugao and Kochi face the Arabian Sea.
    hi:
      stem: इनमें से कौन-सा बंदरगाह भारत के पूर्वी तट पर है?
      options: [पारादीप, कांडला, मोरमुगाओ, कोच्चि]
      solution: ओडिशा के पारादीप से लौह अयस्क और कोयले की बहुत ढुलाई होती है। कांडला, मोरमुगाओ और कोच्चि अरब सागर के तट पर हैं।
  - id: geography-034
    topicId: resources-and-transport
    level: medium
    en:
      stem: Which state grows the most coffee in India?
      options: [Karnataka, Kerala, Tamil Nadu, Andhra Pradesh]
      solution: Karnataka grows over two thirds of the crop. Coffee was first planted there in the Baba Budan hills.
    hi:
      stem: भारत में सबसे अधिक कॉफ़ी किस राज्य में होती है?
      options: [कर्नाटक, केरल, तमिलनाडु, आंध्र प्रदेश]
      solution: देश की दो-तिहाई से अधिक कॉफ़ी कर्नाटक में होती है। इसकी खेती वहीं बाबा बूदन पहाड़ियों से शुरू हुई।
  - id: geography-035
    topicId: resources-and-transport
    level: medium
    en:
      stem: Which state had the highest population density in the Census of 2011?
      options: [Bihar, West Bengal, Kerala, Uttar Pradesh]
      solution: Bihar had about 1100 people per square kilometre, ahead of West Bengal. The figure for India was 382.
    hi:
      stem: 2011 की जनगणना में किस राज्य का जनसंख्या घनत्व सबसे अधिक था?
      options: [बिहार, पश्चिम बंगाल, केरल, उत्तर प्रदेश]
      solution: बिहार में प्रति वर्ग किमी लगभग 1100 लोग थे और पश्चिम बंगाल दूसरे स्थान पर था। भारत का घनत्व 382 था।
  - id: geography-036
    topicId: world-geography
    level: medium
    en:
      stem: The Suez Canal links the Mediterranean Sea with which sea?
      options: [Red Sea, Black Sea, Caspian Sea, Arabian Sea]
      solution: The canal opened in Egypt in 1869. It spares ships between Europe and Asia the voyage round Africa.
    hi:
      stem: स्वेज़ नहर भूमध्य सागर को किस सागर से जोड़ती है?
      options: [लाल सागर, काला सागर, कैस्पियन सागर, अरब सागर]
      solution: मिस्र की यह नहर 1869 में खुली। इससे यूरोप और एशिया के बीच जहाज़ों को अफ़्रीका का चक्कर नहीं लगाना पड़ता।
  - id: geography-037
    topicId: world-geography
    level: medium
    en:
      stem: Which is the longest mountain range on land?
      options: [Andes, Rockies, Himalayas, Urals]
      solution: The Andes run for about 7000 km down the west of South America. Aconcagua is their highest peak.
    hi:
      stem: स्थल पर विश्व की सबसे लंबी पर्वत श्रेणी कौन-सी है?
      options: [एंडीज़, रॉकी, हिमालय, यूराल]
      solution: एंडीज़ दक्षिण अमेरिका के पश्चिम में लगभग 7000 किमी तक फैली है। इसकी सबसे ऊँची चोटी एकांकागुआ है।
  - id: geography-038
    topicId: world-geography
    level: medium
    en:
      stem: Which of these is a metamorphic rock?
      options: [Marble, Basalt, Sandstone, Granite]
      solution: Heat and pressure turn limestone into marble. Basalt and granite are igneous, and sandstone is sedimentary.
    hi:
      stem: निम्नलिखित में से कौन-सी कायांतरित शैल है?
      options: [संगमरमर, बेसाल्ट, बलुआ पत्थर, ग्रेनाइट]
      solution: ताप और दाब से चूना पत्थर संगमरमर बनता है। बेसाल्ट और ग्रेनाइट आग्नेय तथा बलुआ पत्थर अवसादी शैल है।
  - id: geography-039
    topicId: world-geography
    level: medium
    en:
      stem: The Durand Line lies between which two countries?
      options: [Pakistan and Afghanistan, Afghanistan and Tajikistan, India and Myanmar, Iran and Pakistan]
      solution: It was drawn in 1893 between British India and Afghanistan. The Radcliffe Line divides India and Pakistan.
    hi:
      stem: डूरंड रेखा किन दो देशों के बीच है?
      options: [पाकिस्तान और अफ़गानिस्तान, अफ़गानिस्तान और ताजिकिस्तान, भारत और म्यांमार, ईरान और पाकिस्तान]
      solution: यह 1893 में ब्रिटिश भारत और अफ़गानिस्तान के बीच खींची गई। भारत और पाकिस्तान के बीच रैडक्लिफ़ रेखा है।
  - id: geography-040
    topicId: world-geography
    level: medium
    en:
      stem: Which is the deepest lake in the world?
      options: [Baikal, Superior, Victoria, Titicaca]
      solution: Baikal in Siberia is over 1600 m deep. Superior is the largest freshwater lake by area.
    hi:
      stem: विश्व की सबसे गहरी झील कौन-सी है?
      options: [बैकाल, सुपीरियर, विक्टोरिया, टिटिकाका]
      solution: साइबेरिया की बैकाल झील 1600 मीटर से अधिक गहरी है। क्षेत्रफल में मीठे पानी की सबसे बड़ी झील सुपीरियर है।
  - id: geography-041
    topicId: india-location-and-relief
    level: hard
    en:
      stem: The karewa deposits of Kashmir are prized for growing which crop?
      options: [Saffron, Cardamom, Tea, Black pepper]
      solution: Karewas are terraces of old lake sediment and glacial clay. The saffron fields of Pampore lie on them.
    hi:
      stem: कश्मीर के करेवा निक्षेप किस फ़सल के लिए प्रसिद्ध हैं?
      options: [केसर, इलायची, चाय, काली मिर्च]
      solution: करेवा प्राचीन झील के अवसादों और हिमनदीय मिट्टी की वेदिकाएँ हैं। पंपोर के केसर के खेत इन्हीं पर हैं।
  - id: geography-042
    topicId: india-location-and-relief
    level: hard
    en:
      stem: In which belt at the foot of the Shiwaliks do streams vanish under pebbles?
      options: [Bhabar, Terai, Bhangar, Khadar]
      solution: The bhabar is a narrow, porous belt of pebbles. The streams come out again in the marshy terai to its south.
    hi:
      stem: शिवालिक की तलहटी की किस पट्टी में नदियाँ कंकड़-पत्थरों के नीचे लुप्त हो जाती हैं?
      options: [भाबर, तराई, बांगर, खादर]
      solution: भाबर कंकड़-पत्थरों की सँकरी, छिद्रयुक्त पट्टी है। इसके दक्षिण में दलदली तराई में नदियाँ फिर प्रकट होती हैं।
  - id: geography-043
    topicId: india-location-and-relief
    level: hard
    en:
      stem: Which gap in the Western Ghats links Coimbatore with Kerala?
      options: [Palghat, Thal Ghat, Bhor Ghat, Amba Ghat]
      solution: The Palghat gap lies between the Nilgiri and Anaimalai hills. Thal Ghat and Bhor Ghat link Mumbai with Nashik and Pune.
    hi:
      stem: पश्चिमी घाट का कौन-सा दर्रा कोयंबटूर को केरल से जोड़ता है?
      options: [पालघाट, थालघाट, भोरघाट, अंबाघाट]
      solution: पालघाट दर्रा नीलगिरि और अन्नामलाई पहाड़ियों के बीच है। थालघाट और भोरघाट मुंबई को नासिक और पुणे से जोड़ते हैं।
  - id: geography-044
    topicId: india-location-and-relief
    level: hard
    en:
      stem: The Kumaon Himalaya lies between which two rivers?
      options: [Sutlej and Kali, Indus and Sutlej, Kali and Teesta, Teesta and Dihang]
      solution: From west to east come the Punjab, Kumaon, Nepal and Assam Himalayas. The Sutlej, Kali and Teesta divide them.
    hi:
      stem: कुमाऊँ हिमालय किन दो नदियों के बीच स्थित है?
      options: [सतलुज और काली, सिंधु और सतलुज, काली और तीस्ता, तीस्ता और दिहांग]
      solution: पश्चिम से पूर्व पंजाब, कुमाऊँ, नेपाल और असम हिमालय हैं। इन्हें सतलुज, काली और तीस्ता अलग करती हैं।
  - id: geography-045
    topicId: india-location-and-relief
    level: hard
    en:
      stem: Which state has Bangladesh on its north, west and south?
      options: [Tripura, Mizoram, Meghalaya, Manipur]
      solution: Tripura joins the rest of India only on the east and north-east, through Mizoram and Assam. Manipur does not touch Bangladesh.
    hi:
      stem: किस राज्य के उत्तर, पश्चिम और दक्षिण में बांग्लादेश है?
      options: [त्रिपुरा, मिज़ोरम, मेघालय, मणिपुर]
      solution: त्रिपुरा केवल पूर्व और उत्तर-पूर्व में मिज़ोरम और असम से शेष भारत से जुड़ता है। मणिपुर की सीमा बांग्लादेश से नहीं लगती।
  - id: geography-046
    topicId: rivers-and-climate
    level: hard
    en:
      stem: Which river crosses the Tropic of Cancer twice?
      options: [Mahi, Luni, Tapi, Sabarmati]
      solution: The Mahi flows north from Madhya Pradesh into Rajasthan, then turns south-west to the Gulf of Khambhat.
    hi:
      stem: कौन-सी नदी कर्क रेखा को दो बार काटती है?
      options: [माही, लूनी, तापी, साबरमती]
      solution: माही मध्य प्रदेश से उत्तर की ओर राजस्थान जाती है, फिर दक्षिण-पश्चिम मुड़कर खंभात की खाड़ी में गिरती है।
  - id: geography-047
    topicId: rivers-and-climate
    level: hard
    en:
      stem: Which lake was formed by a meteorite impact?
      options: [Lonar, Wular, Sambhar, Kolleru]
      solution: Lonar fills a crater in the basalt of Buldhana district, Maharashtra. Wular was formed by earth movements.
    hi:
      stem: कौन-सी झील उल्कापिंड के टकराने से बनी है?
      options: [लोनार, वुलर, सांभर, कोल्लेरू]
      solution: लोनार महाराष्ट्र के बुलढाणा ज़िले में बेसाल्ट में बने क्रेटर में है। वुलर विवर्तनिक हलचल से बनी है।
  - id: geography-048
    topicId: rivers-and-climate
    level: hard
    en:
      stem: The streams Chandra and Bhaga unite to form which river?
      options: [Chenab, Jhelum, Ravi, Beas]
      solution: They meet at Tandi in Lahaul, so the Chenab is also called the Chandrabhaga. The Jhelum rises at Verinag.
    hi:
      stem: चंद्रा और भागा धाराएँ मिलकर कौन-सी नदी बनाती हैं?
      options: [चिनाब, झेलम, रावी, ब्यास]
      solution: ये लाहौल के तांदी में मिलती हैं, इसलिए चिनाब को चंद्रभागा भी कहते हैं। झेलम वेरीनाग से निकलती है।
  - id: geography-049
    topicId: rivers-and-climate
    level: hard
    en:
      stem: What are the violent pre-monsoon thunderstorms of West Bengal called?
      options: [Kalbaisakhi, Mango showers, Blossom showers, Mahawat]
      solution: These nor'westers strike on April and May evenings and help jute and rice. Mango showers fall in Kerala and Karnataka.
    hi:
      stem: पश्चिम बंगाल में मानसून से पहले आने वाले तेज़ आँधी-तूफ़ान क्या कहलाते हैं?
      options: [काल बैसाखी, आम्र वर्षा, फूलों वाली बौछार, मावठ]
      solution: ये अप्रैल-मई की शामों में आते हैं और जूट व धान के लिए उपयोगी हैं। आम्र वर्षा केरल और कर्नाटक में होती है।
  - id: geography-050
    topicId: rivers-and-climate
    level: hard
    en:
      stem: Which of these is NOT a tributary of the Krishna?
      options: [Indravati, Bhima, Musi, Ghataprabha]
      solution: The Indravati flows through Bastar and joins the Godavari. The Bhima, Musi and Ghataprabha all feed the Krishna.
    hi:
      stem: इनमें से कौन-सी कृष्णा की सहायक नदी नहीं है?
      options: [इंद्रावती, भीमा, मूसी, घाटप्रभा]
      solution: इंद्रावती बस्तर से बहकर गोदावरी में मिलती है। भीमा, मूसी और घाटप्रभा कृष्णा में मिलती हैं।
  - id: geography-051
    topicId: resources-and-transport
    level: hard
    en:
      stem: Which soil forms by intense leaching under high heat and heavy rain?
      options: [Laterite, Alluvial, Regur, Saline]
      solution: Rain washes out lime and silica and leaves oxides of iron and aluminium. Laterite suits cashew and is cut into bricks.
    hi:
      stem: अधिक तापमान और भारी वर्षा में तीव्र निक्षालन से कौन-सी मिट्टी बनती है?
      options: [लैटेराइट, जलोढ़, रेगुर, लवणीय]
      solution: वर्षा चूना और सिलिका बहा ले जाती है तथा लोहे व ऐलुमिनियम के ऑक्साइड बचते हैं। यह काजू के लिए उपयुक्त है और इससे ईंटें बनती हैं।
  - id: geography-052
    topicId: resources-and-transport
    level: hard
    en:
      stem: The Bailadila hills of Chhattisgarh are mined for what?
      options: [Iron ore, Manganese ore, Copper ore, Limestone]
      solution: Bailadila in Dantewada yields high-grade haematite. The ore is shipped through Visakhapatnam.
    hi:
      stem: छत्तीसगढ़ की बैलाडीला पहाड़ियों में किसका खनन होता है?
      options: [लौह अयस्क, मैंगनीज़ अयस्क, ताँबा अयस्क, चूना पत्थर]
      solution: दंतेवाड़ा के बैलाडीला से उच्च कोटि का हेमेटाइट मिलता है। इसका निर्यात विशाखापत्तनम से होता है।
  - id: geography-053
    topicId: resources-and-transport
    level: hard
    en:
      stem: Where do the North-South and East-West highway corridors cross?
      options: [Jhansi, Nagpur, Bhopal, Udaipur]
      solution: The Srinagar-Kanyakumari and Porbandar-Silchar corridors meet at Jhansi. Nagpur lies only on the first.
    hi:
      stem: उत्तर-दक्षिण और पूर्व-पश्चिम राजमार्ग गलियारे कहाँ मिलते हैं?
      options: [झाँसी, नागपुर, भोपाल, उदयपुर]
      solution: श्रीनगर-कन्याकुमारी और पोरबंदर-सिलचर गलियारे झाँसी में मिलते हैं। नागपुर केवल पहले गलियारे पर है।
  - id: geography-054
    topicId: resources-and-transport
    level: hard
    en:
      stem: National Waterway 2 runs between which places?
      options: [Sadiya and Dhubri, Prayagraj and Haldia, Kollam and Kottapuram, Kakinada and Puducherry]
      solution: It follows the Brahmaputra across Assam for 891 km. The Prayagraj-Haldia route on the Ganga was the first national waterway.
    hi:
      stem: राष्ट्रीय जलमार्ग 2 किन स्थानों के बीच है?
      options: [सदिया और धुबरी, प्रयागराज और हल्दिया, कोल्लम और कोट्टापुरम, काकीनाडा और पुदुचेरी]
      solution: यह असम में ब्रह्मपुत्र पर 891 किमी लंबा है। गंगा पर प्रयागराज-हल्दिया मार्ग पहला राष्ट्रीय जलमार्ग था।
  - id: geography-055
    topicId: resources-and-transport
    level: hard
    en:
      stem: The monazite sands of the Kerala coast are a source of which element?
      options: [Thorium, Lithium, Platinum, Chromium]
      solution: Monazite holds thorium and rare earths. India's nuclear programme plans to use thorium in its third stage.
    hi:
      stem: केरल तट की मोनाज़ाइट रेत किस तत्व का स्रोत है?
      options: [थोरियम, लिथियम, प्लैटिनम, क्रोमियम]
      solution: मोनाज़ाइट में थोरियम और दुर्लभ मृदा तत्व होते हैं। भारत के परमाणु कार्यक्रम के तीसरे चरण में थोरियम के उपयोग की योजना है।
  - id: geography-056
    topicId: world-geography
    level: hard
    en:
      stem: Which of these is a cold ocean current?
      options: [Benguela, Kuroshio, Agulhas, Gulf Stream]
      solution: The Benguela flows north along south-west Africa and keeps the Namib desert dry. The other three are warm currents.
    hi:
      stem: इनमें से कौन-सी ठंडी महासागरीय धारा है?
      options: [बेंगुएला, क्यूरोशियो, अगुलहास, गल्फ़ स्ट्रीम]
      solution: बेंगुएला दक्षिण-पश्चिमी अफ़्रीका के तट पर उत्तर की ओर बहती है और नामीब मरुस्थल को शुष्क रखती है। शेष तीनों गर्म धाराएँ हैं।
  - id: geography-057
    topicId: world-geography
    level: hard
    en:
      stem: Which boundary separates the Earth's crust from the mantle?
      options: [Mohorovicic, Gutenberg, Lehmann, Conrad]
      solution: Earthquake waves speed up sharply at the Moho. The Gutenberg discontinuity lies between the mantle and the core.
    hi:
      stem: कौन-सी असांतत्य रेखा भूपर्पटी को मैंटल से अलग करती है?
      options: [मोहोरोविसिक, गुटेनबर्ग, लेहमान, कोनराड]
      solution: मोहो पर भूकंपीय तरंगों की गति अचानक बढ़ती है। गुटेनबर्ग असांतत्य मैंटल और क्रोड के बीच है।
  - id: geography-058
    topicId: world-geography
    level: hard
    en:
      stem: Which warm, dry wind blows down the eastern slopes of the Rockies?
      options: [Chinook, Foehn, Mistral, Harmattan]
      solution: The Chinook melts snow so fast that it is called the snow eater. The Foehn is a similar wind in the Alps.
    hi:
      stem: रॉकी पर्वत के पूर्वी ढालों से उतरने वाली गर्म, शुष्क पवन कौन-सी है?
      options: [चिनूक, फ़ॉन, मिस्ट्रल, हरमट्टन]
      solution: चिनूक बर्फ़ को तेज़ी से पिघलाती है, इसलिए हिमभक्षी कहलाती है। आल्प्स में ऐसी ही पवन फ़ॉन है।
  - id: geography-059
    topicId: world-geography
    level: hard
    en:
      stem: Which strait joins the Red Sea to the Gulf of Aden?
      options: [Bab-el-Mandeb, Strait of Hormuz, Bosporus, Strait of Gibraltar]
      solution: Bab-el-Mandeb, the ‘gate of tears’, lies between Yemen and Djibouti. Hormuz is the mouth of the Persian Gulf.
    hi:
      stem: कौन-सा जलडमरूमध्य लाल सागर को अदन की खाड़ी से जोड़ता है?
      options: [बाब-अल-मंदेब, होर्मुज़, बॉस्फ़ोरस, जिब्राल्टर]
      solution: ‘आँसुओं का द्वार’ कहलाने वाला बाब-अल-मंदेब यमन और जिबूती के बीच है। होर्मुज़ फ़ारस की खाड़ी का मुहाना है।
  - id: geography-060
    topicId: world-geography
    level: hard
    en:
      stem: Which landform is made by glacial deposition?
      options: [Drumlin, Barchan, Stalagmite, Natural levee]
      solution: A drumlin is an oval hill of glacial debris. Wind builds barchans, groundwater stalagmites and rivers levees.
    hi:
      stem: कौन-सी स्थलाकृति हिमनद के निक्षेपण से बनती है?
      options: [ड्रमलिन, बरखान, स्टैलेग्माइट, प्राकृतिक तटबंध]
      solution: ड्रमलिन हिमनदीय मलबे का अंडाकार टीला है। बरखान पवन से, स्टैलेग्माइट भूजल से और तटबंध नदी से बनते हैं।
  - id: geography-061
    topicId: india-location-and-relief
    level: advanced
    en:
      stem: |-
        Arrange these ranges from north to south.
        1. Zanskar
        2. Karakoram
        3. Pir Panjal
        4. Ladakh
      options: ["2, 4, 1, 3", "2, 1, 4, 3", "4, 2, 1, 3", "4, 1, 2, 3"]
      solution: The Karakoram is northernmost. The Indus flows between the Ladakh and Zanskar ranges, and the Pir Panjal belongs to the Lesser Himalaya.
    hi:
      stem: |-
        इन श्रेणियों को उत्तर से दक्षिण के क्रम में रखिए।
        1. ज़ास्कर
        2. काराकोरम
        3. पीर पंजाल
        4. लद्दाख
      options: ["2, 4, 1, 3", "2, 1, 4, 3", "4, 2, 1, 3", "4, 1, 2, 3"]
      solution: काराकोरम सबसे उत्तर में है। सिंधु लद्दाख और ज़ास्कर श्रेणियों के बीच बहती है और पीर पंजाल लघु हिमालय का भाग है।
  - id: geography-062
    topicId: india-location-and-relief
    level: advanced
    en:
      stem: |-
        Match each pass with its state.
        Passes: 1. Shipki La, 2. Nathu La, 3. Bomdi La
        States: a. Sikkim, b. Arunachal Pradesh, c. Himachal Pradesh
      options: ["1-c, 2-a, 3-b", "1-c, 2-b, 3-a", "1-a, 2-c, 3-b", "1-a, 2-b, 3-c"]
      solution: The Sutlej enters Himachal Pradesh near Shipki La. Nathu La links Sikkim with Tibet, and Bomdi La is on the road to Tawang.
    hi:
      stem: |-
        दर्रों को उनके राज्य से सुमेलित कीजिए।
        दर्रे: 1. शिपकी ला, 2. नाथू ला, 3. बोमडी ला
        राज्य: a. सिक्किम, b. अरुणाचल प्रदेश, c. हिमाचल प्रदेश
      options: ["1-c, 2-a, 3-b", "1-c, 2-b, 3-a", "1-a, 2-c, 3-b", "1-a, 2-b, 3-c"]
      solution: सतलुज शिपकी ला के पास हिमाचल प्रदेश में आती है। नाथू ला सिक्किम को तिब्बत से जोड़ता है और बोमडी ला तवांग के मार्ग पर है।
  - id: geography-063
    topicId: india-location-and-relief
    level: advanced
    en:
      stem: |-
        Which of these statements on the Ghats is or are correct?
        1. The Eastern Ghats are on average higher than the Western Ghats.
        2. The Eastern Ghats form an unbroken wall.
        3. The two meet in the Nilgiri hills.
      options: [3 only, 1 and 3 only, 2 and 3 only, 1 only]
      solution: The two ranges meet in the Nilgiris. The Eastern Ghats are the lower range and are cut into pieces by the east-flowing rivers.
    hi:
      stem: |-
        घाटों के बारे में कौन-सा/से कथन सही है/हैं?
        1. पूर्वी घाट की औसत ऊँचाई पश्चिमी घाट से अधिक है।
        2. पूर्वी घाट एक सतत श्रेणी है।
        3. दोनों घाट नीलगिरि पहाड़ियों में मिलते हैं।
      options: [केवल 3, केवल 1 और 3, केवल 2 और 3, केवल 1]
      solution: दोनों नीलगिरि में मिलते हैं। पूर्वी घाट कम ऊँचा है और पूर्व की ओर बहने वाली नदियों ने इसे जगह-जगह काट दिया है।
  - id: geography-064
    topicId: india-location-and-relief
    level: advanced
    en:
      stem: Two Indian towns lie at 72° east and 94° east. When it is noon by local time in the western town, what is the local time in the eastern town?
      options: ["1:28 pm", "10:32 am", "12:22 pm", "1:06 pm"]
      solution: The towns are 22° apart, and each degree equals 4 minutes. The eastern town is therefore 88 minutes ahead.
    hi:
      stem: भारत के दो नगर 72° पूर्व और 94° पूर्व पर हैं। जब पश्चिमी नगर में स्थानीय समय से मध्याह्न हो, तब पूर्वी नगर का स्थानीय समय क्या होगा?
      options: ["अपराह्न 1:28", "पूर्वाह्न 10:32", "अपराह्न 12:22", "अपराह्न 1:06"]
      solution: दोनों में 22° का अंतर है और हर देशांतर 4 मिनट के बराबर है। अतः पूर्वी नगर का समय 88 मिनट आगे होगा।
  - id: geography-065
    topicId: india-location-and-relief
    level: advanced
    en:
      stem: |-
        Which statements about India's islands are correct?
        1. Barren Island has an active volcano.
        2. Indira Point is on Great Nicobar.
        3. Saddle Peak is in Lakshadweep.
      options: [1 and 2 only, 2 and 3 only, 1 and 3 only, "1, 2 and 3"]
      solution: Barren Island is volcanic, and Indira Point is India's southern tip. Saddle Peak is in North Andaman; Lakshadweep has only low coral islands.
    hi:
      stem: |-
        भारत के द्वीपों के बारे में कौन-से कथन सही हैं?
        1. बैरन द्वीप पर सक्रिय ज्वालामुखी है।
        2. इंदिरा पॉइंट ग्रेट निकोबार में है।
        3. सैडल पीक लक्षद्वीप में है।
      options: [केवल 1 और 2, केवल 2 और 3, केवल 1 और 3, "1, 2 और 3"]
      solution: बैरन ज्वालामुखी द्वीप है और इंदिरा पॉइंट भारत का दक्षिणतम बिंदु है। सैडल पीक उत्तरी अंडमान में है; लक्षद्वीप में केवल कम ऊँचाई वाले प्रवाल द्वीप हैं।
  - id: geography-066
    topicId: rivers-and-climate
    level: advanced
    en:
      stem: |-
        Assertion (A): The Narmada flows west, unlike most large peninsular rivers.
        Reason (R): It runs through a rift valley between the Vindhyas and the Satpuras.
      options: [Both are true and R explains A, Both are true but R does not explain A, A is true but R is false, A is false but R is true]
      solution: The plateau as a whole slopes east, but the Narmada follows a fault trough that slopes west. The Tapi does the same.
    hi:
      stem: |-
        अभिकथन (A): अधिकांश बड़ी प्रायद्वीपीय नदियों के विपरीत नर्मदा पश्चिम की ओर बहती है।
        कारण (R): यह विंध्य और सतपुड़ा के बीच भ्रंश घाटी में बहती है।
      options: [दोनों सही हैं और R से A की व्याख्या होती है, दोनों सही हैं पर R से A की व्याख्या नहीं होती, A सही है पर R गलत है, A गलत है पर R सही है]
      solution: पठार का सामान्य ढाल पूर्व की ओर है, पर नर्मदा की भ्रंश घाटी का ढाल पश्चिम की ओर है। तापी भी ऐसी ही घाटी में बहती है।
  - id: geography-067
    topicId: rivers-and-climate
    level: advanced
    en:
      stem: Which dam is NOT correctly matched with its river?
      options: [Ukai – Narmada, Mettur – Kaveri, Gandhi Sagar – Chambal, Nagarjuna Sagar – Krishna]
      solution: The Ukai dam in Gujarat is on the Tapi. The Narmada has the Sardar Sarovar and Indira Sagar dams.
    hi:
      stem: कौन-सा बाँध अपनी नदी से सुमेलित नहीं है?
      options: [उकाई – नर्मदा, मेट्टूर – कावेरी, गांधी सागर – चंबल, नागार्जुन सागर – कृष्णा]
      solution: गुजरात का उकाई बाँध तापी पर है। नर्मदा पर सरदार सरोवर और इंदिरा सागर बाँध हैं।
  - id: geography-068
    topicId: rivers-and-climate
    level: advanced
    en:
      stem: |-
        Assertion (A): The Tamil Nadu coast gets most of its rain from June to September.
        Reason (R): The north-east monsoon picks up moisture over the Bay of Bengal.
      options: [A is false but R is true, Both are true and R explains A, Both are true but R does not explain A, A is true but R is false]
      solution: This coast lies in a rain shadow in summer. It gets most of its rain from October to December, from the moist north-east monsoon.
    hi:
      stem: |-
        अभिकथन (A): तमिलनाडु के तट पर अधिकांश वर्षा जून से सितंबर के बीच होती है।
        कारण (R): उत्तर-पूर्वी मानसून बंगाल की खाड़ी से नमी ग्रहण करता है।
      options: [A गलत है पर R सही है, दोनों सही हैं और R से A की व्याख्या होती है, दोनों सही हैं पर R से A की व्याख्या नहीं होती, A सही है पर R गलत है]
      solution: गर्मियों में यह तट वृष्टि-छाया में रहता है। यहाँ अधिकांश वर्षा अक्टूबर से दिसंबर तक नम उत्तर-पूर्वी मानसून से होती है।
  - id: geography-069
    topicId: rivers-and-climate
    level: advanced
    en:
      stem: |-
        Arrange the mouths of these rivers from north to south.
        1. Pennar
        2. Subarnarekha
        3. Vaigai
        4. Krishna
      options: ["2, 4, 1, 3", "2, 1, 4, 3", "4, 2, 1, 3", "4, 1, 2, 3"]
      solution: The Subarnarekha ends in north Odisha. The Krishna and then the Pennar end in Andhra Pradesh, and the Vaigai in south Tamil Nadu.
    hi:
      stem: |-
        इन नदियों के मुहानों को उत्तर से दक्षिण के क्रम में रखिए।
        1. पेन्नार
        2. स्वर्णरेखा
        3. वैगई
        4. कृष्णा
      options: ["2, 4, 1, 3", "2, 1, 4, 3", "4, 2, 1, 3", "4, 1, 2, 3"]
      solution: स्वर्णरेखा का मुहाना उत्तरी ओडिशा में है। आंध्र प्रदेश में पहले कृष्णा, फिर पेन्नार का और दक्षिणी तमिलनाडु में वैगई का मुहाना है।
  - id: geography-070
    topicId: rivers-and-climate
    level: advanced
    en:
      stem: |-
        Which statements about the Indian monsoon are correct?
        1. El Niño years often bring weak rainfall.
        2. Its rain in the Ganga plain decreases from east to west.
        3. It withdraws first from north-west India.
      options: ["1, 2 and 3", 1 and 2 only, 2 and 3 only, 1 and 3 only]
      solution: El Niño tends to weaken the monsoon, and the Bay branch loses moisture as it moves west. Withdrawal starts in west Rajasthan in September.
    hi:
      stem: |-
        भारतीय मानसून के बारे में कौन-से कथन सही हैं?
        1. अल नीनो वाले वर्षों में प्रायः कम वर्षा होती है।
        2. गंगा के मैदान में इसकी वर्षा पूर्व से पश्चिम की ओर घटती है।
        3. इसकी वापसी सबसे पहले उत्तर-पश्चिमी भारत से होती है।
      options: ["1, 2 और 3", केवल 1 और 2, केवल 2 और 3, केवल 1 और 3]
      solution: अल नीनो मानसून को कमज़ोर करता है और खाड़ी की शाखा पश्चिम की ओर बढ़ते हुए नमी खोती है। वापसी सितंबर में पश्चिमी राजस्थान से शुरू होती है।
  - id: geography-071
    topicId: resources-and-transport
    level: advanced
    en:
      stem: |-
        Match each mining centre with its mineral.
        Centres: 1. Khetri, 2. Jaduguda, 3. Zawar
        Minerals: a. Zinc, b. Copper, c. Uranium
      options: ["1-b, 2-c, 3-a", "1-a, 2-c, 3-b", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c"]
      solution: Khetri yields copper and Zawar zinc and lead, both in Rajasthan. Jaduguda in Jharkhand was India's first uranium mine.
    hi:
      stem: |-
        खनन केंद्रों को उनके खनिज से सुमेलित कीजिए।
        केंद्र: 1. खेतड़ी, 2. जादूगोड़ा, 3. ज़ावर
        खनिज: a. जस्ता, b. ताँबा, c. यूरेनियम
      options: ["1-b, 2-c, 3-a", "1-a, 2-c, 3-b", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c"]
      solution: राजस्थान के खेतड़ी में ताँबा और ज़ावर में जस्ता व सीसा मिलता है। झारखंड का जादूगोड़ा भारत की पहली यूरेनियम खान है।
  - id: geography-072
    topicId: resources-and-transport
    level: advanced
    en:
      stem: |-
        Match each steel plant with the country that helped to build it.
        Plants: 1. Bhilai, 2. Rourkela, 3. Durgapur
        Countries: a. Britain, b. West Germany, c. Soviet Union
      options: ["1-c, 2-b, 3-a", "1-c, 2-a, 3-b", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c"]
      solution: Bhilai had Soviet help, Rourkela German help and Durgapur British help. Bokaro was later built with Soviet help too.
    hi:
      stem: |-
        इस्पात संयंत्रों को सहयोगी देश से सुमेलित कीजिए।
        संयंत्र: 1. भिलाई, 2. राउरकेला, 3. दुर्गापुर
        देश: a. ब्रिटेन, b. पश्चिम जर्मनी, c. सोवियत संघ
      options: ["1-c, 2-b, 3-a", "1-c, 2-a, 3-b", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c"]
      solution: भिलाई सोवियत, राउरकेला जर्मन और दुर्गापुर ब्रिटिश सहयोग से बना। बाद में बोकारो भी सोवियत सहयोग से बना।
  - id: geography-073
    topicId: resources-and-transport
    level: advanced
    en:
      stem: Which nuclear power station is NOT correctly matched with its state?
      options: [Kaiga – Kerala, Kakrapar – Gujarat, Rawatbhata – Rajasthan, Kalpakkam – Tamil Nadu]
      solution: Kaiga is in Uttara Kannada district of Karnataka. India's first nuclear power station was Tarapur in Maharashtra.
    hi:
      stem: कौन-सा परमाणु बिजलीघर अपने राज्य से सुमेलित नहीं है?
      options: [कैगा – केरल, काकरापार – गुजरात, रावतभाटा – राजस्थान, कलपक्कम – तमिलनाडु]
      solution: कैगा कर्नाटक के उत्तर कन्नड़ ज़िले में है। भारत का पहला परमाणु बिजलीघर महाराष्ट्र के तारापुर में बना।
  - id: geography-074
    topicId: resources-and-transport
    level: advanced
    en:
      stem: |-
        Which of these statements on India's forests is or are correct?
        1. Teak and sal are typical of tropical deciduous forests.
        2. Deodar is typical of tidal forests.
        3. Tropical evergreen forests grow where yearly rain is under 70 cm.
      options: [1 only, 1 and 2 only, 1 and 3 only, 2 and 3 only]
      solution: Teak and sal shed their leaves in the dry season. Deodar is a Himalayan conifer, and evergreen forests need over 200 cm of rain.
    hi:
      stem: |-
        भारत के वनों के बारे में कौन-सा/से कथन सही है/हैं?
        1. सागौन और साल उष्णकटिबंधीय पर्णपाती वनों के वृक्ष हैं।
        2. देवदार ज्वारीय वनों का वृक्ष है।
        3. उष्णकटिबंधीय सदाबहार वन 70 सेमी से कम वार्षिक वर्षा में उगते हैं।
      options: [केवल 1, केवल 1 और 2, केवल 1 और 3, केवल 2 और 3]
      solution: सागौन और साल शुष्क ऋतु में पत्ते गिराते हैं। देवदार हिमालय का शंकुधारी वृक्ष है और सदाबहार वनों को 200 सेमी से अधिक वर्षा चाहिए।
  - id: geography-075
    topicId: resources-and-transport
    level: advanced
    en:
      stem: |-
        Which railway zones are correctly matched with their headquarters?
        1. East Central – Hajipur
        2. South Western – Hubballi
        3. West Central – Bilaspur
      options: [1 and 2 only, 2 and 3 only, 1 and 3 only, "1, 2 and 3"]
      solution: The West Central Railway is based at Jabalpur. Bilaspur is the headquarters of the South East Central Railway.
    hi:
      stem: |-
        कौन-से रेलवे ज़ोन अपने मुख्यालय से सुमेलित हैं?
        1. पूर्व मध्य – हाजीपुर
        2. दक्षिण पश्चिम – हुब्बल्ली
        3. पश्चिम मध्य – बिलासपुर
      options: [केवल 1 और 2, केवल 2 और 3, केवल 1 और 3, "1, 2 और 3"]
      solution: पश्चिम मध्य रेलवे का मुख्यालय जबलपुर है। बिलासपुर दक्षिण पूर्व मध्य रेलवे का मुख्यालय है।
  - id: geography-076
    topicId: world-geography
    level: advanced
    en:
      stem: |-
        Match each grassland with its country.
        Grasslands: 1. Pampas, 2. Veld, 3. Downs
        Countries: a. Australia, b. Argentina, c. South Africa
      options: ["1-b, 2-c, 3-a", "1-c, 2-b, 3-a", "1-a, 2-b, 3-c", "1-a, 2-c, 3-b"]
      solution: The Pampas are in Argentina, the Veld in South Africa and the Downs in Australia. All are temperate grasslands, like the Prairies.
    hi:
      stem: |-
        घास के मैदानों को उनके देश से सुमेलित कीजिए।
        मैदान: 1. पंपास, 2. वेल्ड, 3. डाउंस
        देश: a. ऑस्ट्रेलिया, b. अर्जेंटीना, c. दक्षिण अफ़्रीका
      options: ["1-b, 2-c, 3-a", "1-c, 2-b, 3-a", "1-a, 2-b, 3-c", "1-a, 2-c, 3-b"]
      solution: पंपास अर्जेंटीना में, वेल्ड दक्षिण अफ़्रीका में और डाउंस ऑस्ट्रेलिया में हैं। प्रेयरी की तरह ये सभी शीतोष्ण घास के मैदान हैं।
  - id: geography-077
    topicId: world-geography
    level: advanced
    en:
      stem: |-
        Which of these statements on 21 June is or are correct?
        1. The noon Sun is overhead at the Tropic of Capricorn.
        2. The North Pole has continuous daylight.
        3. Australia has its longest day.
      options: [2 only, 1 and 2 only, 2 and 3 only, 1 and 3 only]
      solution: The North Pole is then tilted towards the Sun, which is overhead at the Tropic of Cancer. It is midwinter in Australia.
    hi:
      stem: |-
        21 जून के बारे में कौन-सा/से कथन सही है/हैं?
        1. दोपहर का सूर्य मकर रेखा पर लंबवत होता है।
        2. उत्तरी ध्रुव पर लगातार दिन रहता है।
        3. ऑस्ट्रेलिया में सबसे लंबा दिन होता है।
      options: [केवल 2, केवल 1 और 2, केवल 2 और 3, केवल 1 और 3]
      solution: तब उत्तरी ध्रुव सूर्य की ओर झुका होता है और सूर्य कर्क रेखा पर लंबवत होता है। ऑस्ट्रेलिया में उस समय शीत ऋतु होती है।
  - id: geography-078
    topicId: world-geography
    level: advanced
    en:
      stem: |-
        Assertion (A): Lands with a Mediterranean climate get most of their rain in winter.
        Reason (R): In winter these lands come under the trade winds.
      options: [A is true but R is false, Both are true and R explains A, Both are true but R does not explain A, A is false but R is true]
      solution: The wind belts shift towards the Equator in winter and bring these lands under the moist westerlies. Their summers are dry.
    hi:
      stem: |-
        अभिकथन (A): भूमध्यसागरीय जलवायु वाले प्रदेशों में अधिकांश वर्षा शीत ऋतु में होती है।
        कारण (R): शीत ऋतु में ये प्रदेश व्यापारिक पवनों के प्रभाव में आ जाते हैं।
      options: [A सही है पर R गलत है, दोनों सही हैं और R से A की व्याख्या होती है, दोनों सही हैं पर R से A की व्याख्या नहीं होती, A गलत है पर R सही है]
      solution: शीत ऋतु में पवन पेटियाँ विषुवत रेखा की ओर खिसकती हैं और ये प्रदेश नम पछुआ पवनों के प्रभाव में आते हैं। यहाँ गर्मियाँ शुष्क रहती हैं।
  - id: geography-079
    topicId: world-geography
    level: advanced
    en:
      stem: Which city is NOT correctly matched with its river?
      options: [Budapest – Rhine, Baghdad – Tigris, Paris – Seine, Washington – Potomac]
      solution: Budapest stands on the Danube, as do Vienna, Bratislava and Belgrade. The Rhine flows past Basel and Cologne.
    hi:
      stem: कौन-सा नगर अपनी नदी से सुमेलित नहीं है?
      options: [बुडापेस्ट – राइन, बगदाद – दजला, पेरिस – सीन, वॉशिंगटन – पोटोमैक]
      solution: वियना, ब्रातिस्लावा और बेलग्रेड की तरह बुडापेस्ट भी डेन्यूब पर है। राइन बासेल और कोलोन से होकर बहती है।
  - id: geography-080
    topicId: world-geography
    level: advanced
    en:
      stem: |-
        Through which of these countries does the Equator pass?
        1. Egypt
        2. Kenya
        3. Indonesia
        4. Brazil
      options: ["2, 3 and 4 only", 2 and 4 only, "1, 2 and 3 only", 1 and 3 only]
      solution: The Equator crosses Kenya, Indonesia and northern Brazil. Egypt lies far to the north, on the Tropic of Cancer.
    hi:
      stem: |-
        विषुवत रेखा इनमें से किन देशों से होकर गुज़रती है?
        1. मिस्र
        2. केन्या
        3. इंडोनेशिया
        4. ब्राज़ील
      options: ["केवल 2, 3 और 4", केवल 2 और 4, "केवल 1, 2 और 3", केवल 1 और 3]
      solution: विषुवत रेखा केन्या, इंडोनेशिया और उत्तरी ब्राज़ील से गुज़रती है। मिस्र बहुत उत्तर में कर्क रेखा पर है।
  - id: geography-081
    topicId: india-location-and-relief
    level: easy
    reserved: true
    en:
      stem: What is the capital of Nagaland?
      options: [Kohima, Imphal, Aizawl, Itanagar]
      solution: Kohima is the capital, though Dimapur is the larger town. Imphal is in Manipur and Aizawl in Mizoram.
    hi:
      stem: नागालैंड की राजधानी क्या है?
      options: [कोहिमा, इंफाल, आइज़ोल, ईटानगर]
      solution: राजधानी कोहिमा है, यद्यपि दीमापुर बड़ा नगर है। इंफाल मणिपुर में और आइज़ोल मिज़ोरम में है।
  - id: geography-082
    topicId: rivers-and-climate
    level: easy
    reserved: true
    en:
      stem: The Bhakra dam is built on which river?
      options: [Sutlej, Ravi, Jhelum, Yamuna]
      solution: The dam stands on the Sutlej in Himachal Pradesh. Its reservoir is called Gobind Sagar.
    hi:
      stem: भाखड़ा बाँध किस नदी पर बना है?
      options: [सतलुज, रावी, झेलम, यमुना]
      solution: यह बाँध हिमाचल प्रदेश में सतलुज पर है। इसका जलाशय गोबिंद सागर कहलाता है।
  - id: geography-083
    topicId: world-geography
    level: easy
    reserved: true
    en:
      stem: Which is the smallest continent?
      options: [Australia, Europe, Antarctica, South America]
      solution: Australia is the smallest and is often called the island continent. Asia is the largest.
    hi:
      stem: सबसे छोटा महाद्वीप कौन-सा है?
      options: [ऑस्ट्रेलिया, यूरोप, अंटार्कटिका, दक्षिण अमेरिका]
      solution: ऑस्ट्रेलिया सबसे छोटा है और इसे द्वीपीय महाद्वीप भी कहते हैं। एशिया सबसे बड़ा है।
  - id: geography-084
    topicId: india-location-and-relief
    level: medium
    reserved: true
    en:
      stem: What is the southern part of India's east coast called?
      options: [Coromandel coast, Malabar coast, Konkan coast, Northern Circars coast]
      solution: The Coromandel coast runs along Tamil Nadu and southern Andhra Pradesh. Konkan and Malabar are on the west coast.
    hi:
      stem: भारत के पूर्वी तट का दक्षिणी भाग क्या कहलाता है?
      options: [कोरोमंडल तट, मालाबार तट, कोंकण तट, उत्तरी सरकार तट]
      solution: कोरोमंडल तट तमिलनाडु और दक्षिणी आंध्र प्रदेश में फैला है। कोंकण और मालाबार पश्चिमी तट के भाग हैं।
  - id: geography-085
    topicId: rivers-and-climate
    level: medium
    reserved: true
    en:
      stem: Which lake is known for its floating masses of vegetation, called phumdis?
      options: [Loktak, Pulicat, Vembanad, Pangong]
      solution: Loktak is a freshwater lake in Manipur. Keibul Lamjao National Park floats on its phumdis.
    hi:
      stem: कौन-सी झील ‘फुमदी’ कहलाने वाले तैरते वनस्पति-द्वीपों के लिए प्रसिद्ध है?
      options: [लोकटक, पुलिकट, वेंबनाड, पैंगोंग]
      solution: लोकटक मणिपुर की मीठे पानी की झील है। केइबुल लामजाओ राष्ट्रीय उद्यान इसकी फुमदियों पर तैरता है।
  - id: geography-086
    topicId: resources-and-transport
    level: medium
    reserved: true
    en:
      stem: Panna in Madhya Pradesh is known for mining what?
      options: [Diamond, Sapphire, Gold, Graphite]
      solution: The Majhgawan mine near Panna yields diamonds. Gold is mined at Hutti in Karnataka.
    hi:
      stem: मध्य प्रदेश का पन्ना ज़िला किसके खनन के लिए प्रसिद्ध है?
      options: [हीरा, नीलम, सोना, ग्रेफ़ाइट]
      solution: पन्ना के पास मझगवाँ खान से हीरे निकलते हैं। सोना कर्नाटक के हट्टी में निकाला जाता है।
  - id: geography-087
    topicId: resources-and-transport
    level: medium
    reserved: true
    en:
      stem: Which city is NOT one of the four corners of the Golden Quadrilateral?
      options: [Hyderabad, Chennai, Kolkata, Mumbai]
      solution: This highway network links Delhi, Mumbai, Chennai and Kolkata. Hyderabad lies inside it, away from the route.
    hi:
      stem: कौन-सा नगर स्वर्णिम चतुर्भुज के चार कोनों में से नहीं है?
      options: [हैदराबाद, चेन्नई, कोलकाता, मुंबई]
      solution: यह राजमार्ग तंत्र दिल्ली, मुंबई, चेन्नई और कोलकाता को जोड़ता है। हैदराबाद इस मार्ग से दूर, चतुर्भुज के भीतर है।
  - id: geography-088
    topicId: world-geography
    level: medium
    reserved: true
    en:
      stem: What are tropical cyclones called in the seas near China and Japan?
      options: [Typhoons, Hurricanes, Tornadoes, Willy-willies]
      solution: Such storms are typhoons in the north-west Pacific and hurricanes in the Atlantic. A tornado is a much smaller storm over land.
    hi:
      stem: चीन और जापान के निकट के सागरों में उष्णकटिबंधीय चक्रवात क्या कहलाते हैं?
      options: [टाइफ़ून, हरिकेन, टॉरनेडो, विली-विली]
      solution: इन्हें उत्तर-पश्चिमी प्रशांत में टाइफ़ून और अटलांटिक में हरिकेन कहते हैं। टॉरनेडो स्थल पर आने वाला बहुत छोटा बवंडर है।
  - id: geography-089
    topicId: india-location-and-relief
    level: hard
    reserved: true
    en:
      stem: Dhupgarh is the highest peak of which range?
      options: [Satpura, Vindhya, Kaimur, Nallamala]
      solution: Dhupgarh rises near Pachmarhi in the Mahadeo hills of the Satpuras. It is the highest point of Madhya Pradesh.
    hi:
      stem: धूपगढ़ किस पर्वत श्रेणी की सबसे ऊँची चोटी है?
      options: [सतपुड़ा, विंध्य, कैमूर, नल्लामला]
      solution: धूपगढ़ सतपुड़ा की महादेव पहाड़ियों में पचमढ़ी के पास है। यह मध्य प्रदेश का सबसे ऊँचा स्थान है।
  - id: geography-090
    topicId: resources-and-transport
    level: hard
    reserved: true
    en:
      stem: Neyveli in Tamil Nadu is known for which type of coal?
      options: [Lignite, Anthracite, Bituminous, Peat]
      solution: Lignite is a soft brown coal with much moisture. At Neyveli it is burnt in power stations beside the mines.
    hi:
      stem: तमिलनाडु का नेवेली किस प्रकार के कोयले के लिए प्रसिद्ध है?
      options: [लिग्नाइट, एंथ्रेसाइट, बिटुमिनस, पीट]
      solution: लिग्नाइट अधिक नमी वाला मुलायम भूरा कोयला है। नेवेली में खानों के पास ही इससे बिजली बनती है।
  - id: geography-091
    topicId: world-geography
    level: hard
    reserved: true
    en:
      stem: Which of these countries is landlocked?
      options: [Laos, Cambodia, Vietnam, Myanmar]
      solution: Laos is the only country of South-East Asia without a coast. The Mekong forms much of its border with Thailand.
    hi:
      stem: इनमें से कौन-सा देश स्थलरुद्ध है?
      options: [लाओस, कंबोडिया, वियतनाम, म्यांमार]
      solution: लाओस दक्षिण-पूर्व एशिया का एकमात्र देश है जिसका समुद्र तट नहीं है। थाईलैंड से इसकी सीमा का बड़ा भाग मेकांग नदी बनाती है।
