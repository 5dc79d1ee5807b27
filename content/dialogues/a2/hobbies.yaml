- id: d-5100
  level: A2
  topic: Hobbies
  title: It was going to be a cup
  voices: { Norm: male, Yuki: female }
  sentences:
    - id: s-5100-00
      speaker: Norm
      english: How was your first pottery class?
      korean: 첫 도예 수업 어땠어?
    - id: s-5100-01
      speaker: Yuki
      english: It was much harder than it looks.
      korean: 보기보다 훨씬 어렵더라.
      notes:
        - phrase: harder than it looks
          meaning: 보기보다 어려운
          explanation: 비교급 뒤에 than it looks를 붙이면 '보기보다'가 돼요.
    - id: s-5100-02
      speaker: Yuki
      english: But I made this, and it's for you.
      korean: 그래도 이거 만들었어. 너 주려고.
    - id: s-5100-03
      speaker: Norm
      english: Thank you! What a nice little plate.
      korean: 고마워! 작고 예쁜 접시네.
    - id: s-5100-04
      speaker: Yuki
      english: It was going to be a cup.
      korean: 원래는 컵이 될 거였어.
      notes:
        - phrase: was going to be
          meaning: 원래 ~이 될 예정이었다
          explanation: 계획대로 되지 않았다는 뜻이 숨어 있어요.
    - id: s-5100-05
      speaker: Yuki
      english: Then I sneezed, and the sides fell down.
      korean: 근데 재채기를 했더니 옆면이 주저앉았어.
    - id: s-5100-06
      speaker: Norm
      english: Well, it's perfect for my keys.
      korean: 뭐, 열쇠 놓기에 딱이네.
      notes:
        - phrase: perfect for
          meaning: ~에 딱 좋은
          explanation: 흠이 없다기보다 용도에 꼭 맞는다는 뜻으로 자주 써요.
    - id: s-5100-07
      speaker: Yuki
      english: Good. Next week we're making a vase.
      korean: 다행이다. 다음 주에는 꽃병 만들어.
    - id: s-5100-08
      speaker: Norm
      english: That sounds fun. Is there room in the class?
      korean: 재밌겠다. 그 수업에 자리 있어?
    - id: s-5100-09
      speaker: Yuki
      english: I think so. I'll ask the teacher.
      korean: 있을 거야. 선생님께 여쭤볼게.

- id: d-5101
  level: A2
  topic: Hobbies
  title: Our first night in a tent
  voices: { Paula: female, Dustin: male, Jinsu: male-2 }
  sentences:
    - id: s-5101-00
      speaker: Paula
      english: This looks like a good place for the tent.
      korean: 여기가 텐트 치기 좋아 보인다.
    - id: s-5101-01
      speaker: Dustin
      english: Great. Let's put it up before it gets dark.
      korean: 좋아. 어두워지기 전에 치자.
      notes:
        - phrase: put it up
          meaning: (텐트를) 치다
          explanation: 세워 올린다는 뜻이에요. 걷을 때는 take it down이라고 해요.
    - id: s-5101-02
      speaker: Jinsu
      english: Does anyone know how to do that?
      korean: 그거 할 줄 아는 사람 있어?
    - id: s-5101-03
      speaker: Dustin
      english: I watched a video about it last night.
      korean: 내가 어젯밤에 영상을 하나 봤어.
    - id: s-5101-04
      speaker: Dustin
      english: The man did it in five minutes.
      korean: 그 사람은 5분 만에 치더라.
    - id: s-5101-05
      speaker: Paula
      english: Did you watch it to the end?
      korean: 끝까지 봤어?
    - id: s-5101-06
      speaker: Dustin
      english: No, I fell asleep in the middle.
      korean: 아니, 중간에 잠들었어.
      notes:
        - phrase: fell asleep
          meaning: 잠들었다
          explanation: 자려던 게 아닌데 잠에 빠졌을 때도 써요. fell은 fall의 과거형이에요.
    - id: s-5101-07
      speaker: Paula
      english: Okay, give me the long poles.
      korean: 됐다, 긴 폴대 이리 줘.
    - id: s-5101-08
      speaker: Paula
      english: Jinsu, can you hold this corner for me?
      korean: 진수야, 이쪽 모서리 좀 잡아 줄래?
    - id: s-5101-09
      speaker: Jinsu
      english: Sure, but why is the door on the top?
      korean: 응, 근데 왜 문이 위에 있어?
    - id: s-5101-10
      speaker: Paula
      english: Because we did it wrong. Turn it around.
      korean: 잘못 쳐서 그래. 돌려 봐.
    - id: s-5101-11
      speaker: Jinsu
      english: Hey, now it looks like a real tent!
      korean: 오, 이제 진짜 텐트 같다!
    - id: s-5101-12
      speaker: Dustin
      english: Nice work. I'll start the fire.
      korean: 수고했어. 불은 내가 피울게.
      notes:
        - phrase: start the fire
          meaning: 불을 피우다
          explanation: 모닥불에는 turn on을 쓰지 않고 start나 make를 써요.
    - id: s-5101-13
      speaker: Jinsu
      english: Please hurry. I'm starving.
      korean: 빨리 좀 해 줘. 배고파 죽겠어.
      notes:
        - phrase: I'm starving
          meaning: 배고파 죽겠어
          explanation: 굶주린다는 말로 very hungry를 과장한 일상 표현이에요.
    - id: s-5101-14
      speaker: Dustin
      english: Who brought the meat?
      korean: 고기는 누가 가져왔어?
    - id: s-5101-15
      speaker: Jinsu
      english: I bought some really good steaks yesterday.
      korean: 내가 어제 진짜 좋은 스테이크를 샀지.
    - id: s-5101-16
      speaker: Paula
      english: I can't find them in this box.
      korean: 이 상자에는 없는데.
    - id: s-5101-17
      speaker: Jinsu
      english: Oh, no. I left them in my fridge.
      korean: 아, 안 돼. 우리 집 냉장고에 두고 왔다.
      notes:
        - phrase: left them
          meaning: 그것들을 두고 왔다
          explanation: 두고 온 장소를 함께 말할 때는 forget보다 leave가 자연스러워요.
    - id: s-5101-18
      speaker: Dustin
      english: So what do we have for dinner?
      korean: 그럼 저녁으로 뭐가 있어?
    - id: s-5101-19
      speaker: Paula
      english: Three potatoes and some instant noodles.
      korean: 감자 세 개랑 라면 조금.
    - id: s-5101-20
      speaker: Jinsu
      english: I'm so sorry. I'll cook and clean up.
      korean: 진짜 미안. 요리랑 뒷정리는 내가 할게.
    - id: s-5101-21
      speaker: Dustin
      english: Don't worry. Everything tastes better outside.
      korean: 걱정 마. 밖에서 먹으면 뭐든 더 맛있어.
      notes:
        - phrase: tastes better
          meaning: 더 맛있다
          explanation: taste 뒤에는 형용사가 와요. more delicious보다 흔한 말이에요.
    - id: s-5101-22
      speaker: Jinsu
      english: Wait, did you hear that noise?
      korean: 잠깐, 방금 그 소리 들었어?
    - id: s-5101-23
      speaker: Jinsu
      english: Are there any bears around here?
      korean: 이 근처에 곰 있어?
      notes:
        - phrase: around here
          meaning: 이 근처에
          explanation: 정확한 지점이 아니라 주변 일대를 가리켜요.
    - id: s-5101-24
      speaker: Paula
      english: That was just Dustin's stomach.
      korean: 더스틴 배에서 난 소리야.
    - id: s-5101-25
      speaker: Jinsu
      english: My phone doesn't work here, either.
      korean: 여기 휴대폰도 안 터지네.
    - id: s-5101-26
      speaker: Paula
      english: Good. Put it away and look up.
      korean: 잘됐네. 그거 집어넣고 위를 봐.
      notes:
        - phrase: Put it away
          meaning: 집어넣어, 치워
          explanation: 쓰던 물건을 주머니나 제자리에 넣으라는 말이에요.
    - id: s-5101-27
      speaker: Jinsu
      english: Wow, the stars are coming out.
      korean: 와, 별이 뜨고 있어.
      notes:
        - phrase: coming out
          meaning: (별이) 나오는
          explanation: 해, 달, 별이 모습을 드러낼 때 come out을 써요.
    - id: s-5101-28
      speaker: Dustin
      english: You never see this many in the city.
      korean: 도시에선 이렇게 많이 절대 못 보지.
    - id: s-5101-29
      speaker: Jinsu
      english: Now I understand why people go camping.
      korean: 사람들이 왜 캠핑을 가는지 이제 알겠다.
    - id: s-5101-30
      speaker: Paula
      english: So should we come back next month?
      korean: 그럼 다음 달에 또 올까?
    - id: s-5101-31
      speaker: Jinsu
      english: Yes, and next time I'll make a list.
      korean: 응, 다음엔 준비물 목록을 만들게.
    - id: s-5101-32
      speaker: Dustin
      english: Good. The water's boiling, so let's make the noodles.
      korean: 좋아. 물 끓으니까 라면 끓이자.

- id: d-5102
  level: A2
  topic: Hobbies
  title: Sore fingers from the guitar
  voices: { Teacher: female, Manny: male }
  sentences:
    - id: s-5102-00
      speaker: Teacher
      english: Did you practice the guitar this week?
      korean: 이번 주에 기타 연습하셨어요?
    - id: s-5102-01
      speaker: Manny
      english: Yes, but my fingers really hurt.
      korean: 네, 근데 손가락이 너무 아파요.
    - id: s-5102-02
      speaker: Teacher
      english: How long did you play each day?
      korean: 하루에 얼마나 치셨는데요?
    - id: s-5102-03
      speaker: Manny
      english: Well, I played for four hours last night.
      korean: 음, 어젯밤에 네 시간 쳤어요.
    - id: s-5102-04
      speaker: Teacher
      english: And what about the other six days?
      korean: 나머지 엿새는요?
    - id: s-5102-05
      speaker: Manny
      english: I looked at it a lot.
      korean: 많이 쳐다봤어요.
    - id: s-5102-06
      speaker: Teacher
      english: Try just fifteen minutes a day instead.
      korean: 그러지 말고 하루에 15분씩만 해 보세요.
      notes:
        - phrase: instead
          meaning: 그 대신에
          explanation: 문장 끝에 단독으로 써요. 뒤에 명사가 오면 instead of예요.
    - id: s-5102-07
      speaker: Manny
      english: Will it ever stop hurting?
      korean: 언젠가는 안 아프게 되나요?
      notes:
        - phrase: stop hurting
          meaning: 아프지 않게 되다
          explanation: stop 뒤에 -ing가 오면 그 일이 그친다는 뜻이에요.
    - id: s-5102-08
      speaker: Teacher
      english: Yes, it gets easier after a few weeks.
      korean: 네, 몇 주 지나면 수월해져요.
      notes:
        - phrase: gets easier
          meaning: 점점 쉬워지다
          explanation: get에 비교급을 붙이면 차츰 달라지는 것을 나타내요.

- id: d-5103
  level: A2
  topic: Hobbies
  title: The fish keeps growing
  voices: { Earl: male, Trudy: female }
  sentences:
    - id: s-5103-00
      speaker: Earl
      english: The fish was as long as my arm!
      korean: 그 물고기가 내 팔만큼 길었다니까!
      notes:
        - phrase: as long as my arm
          meaning: 내 팔만큼 긴
          explanation: as와 as 사이에 형용사를 넣어 정도가 같음을 나타내요.
    - id: s-5103-01
      speaker: Trudy
      english: Yesterday it was the size of your hand.
      korean: 어제는 손바닥만 했다며.
    - id: s-5103-02
      speaker: Trudy
      english: Can I see a picture of it?
      korean: 사진 좀 보여 줄래?
    - id: s-5103-03
      speaker: Earl
      english: No, it got away too quickly.
      korean: 없어, 너무 빨리 도망가 버려서.
      notes:
        - phrase: got away
          meaning: 달아났다
          explanation: 거의 잡았다가 놓친 것에 써요.

- id: d-5104
  level: A2
  topic: Hobbies
  title: Your turn at karaoke
  voices: { Sujin: female, Brett: male }
  sentences:
    - id: s-5104-00
      speaker: Sujin
      english: You haven't sung anything yet, Brett.
      korean: 브렛, 너 아직 한 곡도 안 불렀어.
    - id: s-5104-01
      speaker: Brett
      english: I'm happy just listening to you.
      korean: 난 네 노래 듣는 것만으로 좋아.
    - id: s-5104-02
      speaker: Sujin
      english: But that's not how karaoke works.
      korean: 노래방은 그러는 데가 아니야.
      notes:
        - phrase: karaoke
          meaning: 노래방, 가라오케
          explanation: 미국에서는 '캐리오키'에 가깝게 발음해요.
    - id: s-5104-03
      speaker: Brett
      english: I'm a terrible singer. Even my dog leaves the room.
      korean: 나 노래 진짜 못해. 우리 개도 방을 나가.
    - id: s-5104-04
      speaker: Sujin
      english: It's only the two of us in here.
      korean: 여기 우리 둘밖에 없잖아.
    - id: s-5104-05
      speaker: Brett
      english: Do you come here often?
      korean: 넌 여기 자주 와?
    - id: s-5104-06
      speaker: Sujin
      english: About once a week, usually by myself.
      korean: 일주일에 한 번쯤, 보통은 혼자.
      notes:
        - phrase: by myself
          meaning: 혼자서
          explanation: 동행이 없다는 뜻으로 alone과 바꿔 쓸 수 있어요. 남의 도움 없이 했다고 할 때도 써요.
    - id: s-5104-07
      speaker: Sujin
      english: I always feel better after I sing.
      korean: 노래하고 나면 늘 기분이 풀리거든.
    - id: s-5104-08
      speaker: Brett
      english: All right. Do they have any old rock songs?
      korean: 알았어. 옛날 록 노래도 있어?
    - id: s-5104-09
      speaker: Sujin
      english: They have everything. How about this one?
      korean: 다 있어. 이 곡은 어때?
    - id: s-5104-10
      speaker: Brett
      english: That one's too high for me.
      korean: 그건 나한테 너무 높아.
    - id: s-5104-11
      speaker: Sujin
      english: I can make it lower with this button.
      korean: 이 버튼으로 낮출 수 있어.
    - id: s-5104-12
      speaker: Brett
      english: And I don't know all the words.
      korean: 가사도 다 몰라.
      notes:
        - phrase: the words
          meaning: 가사
          explanation: lyrics 대신 일상에서 쉽게 쓰는 말이에요.
    - id: s-5104-13
      speaker: Sujin
      english: They're on the screen, and I'll sing along.
      korean: 화면에 나와. 나도 같이 불러 줄게.
      notes:
        - phrase: sing along
          meaning: 따라 부르다
          explanation: 나오는 노래에 맞춰 함께 부른다는 뜻이에요.
    - id: s-5104-14
      speaker: Brett
      english: Okay, hand me the mic.
      korean: 좋아, 마이크 줘.
      notes:
        - phrase: mic
          meaning: 마이크
          explanation: microphone의 줄임말로, 철자와 달리 '마이크'로 읽어요.
    - id: s-5104-15
      speaker: Sujin
      english: We only have four minutes left.
      korean: 우리 4분밖에 안 남았어.
      notes:
        - phrase: four minutes left
          meaning: 4분 남은
          explanation: 시간이나 수량 뒤에 left를 붙이면 '남은'이 돼요.
    - id: s-5104-16
      speaker: Brett
      english: Only four? Can we pay for another hour?
      korean: 겨우 4분? 한 시간 더 결제하면 안 돼?

- id: d-5105
  level: A2
  topic: Hobbies
  title: Ten more minutes to the top
  voices: { Lara: female, Hiker: male }
  sentences:
    - id: s-5105-00
      speaker: Lara
      english: Excuse me, how much farther is it to the top?
      korean: 저기요, 정상까지 얼마나 더 가야 해요?
      notes:
        - phrase: how much farther
          meaning: 얼마나 더 멀리
          explanation: 이미 온 거리 말고 남은 거리를 물을 때 써요.
    - id: s-5105-01
      speaker: Hiker
      english: Not far. About ten more minutes.
      korean: 얼마 안 남았어요. 한 10분 더요.
    - id: s-5105-02
      speaker: Lara
      english: Someone told me that half an hour ago.
      korean: 30분 전에도 누가 그렇게 말했는데요.
    - id: s-5105-03
      speaker: Hiker
      english: Okay, it's really more like forty.
      korean: 네, 사실은 40분에 가까워요.
      notes:
        - phrase: more like
          meaning: ~에 더 가까운
          explanation: 앞에 나온 숫자나 표현을 더 정확하게 고칠 때 써요.
    - id: s-5105-04
      speaker: Lara
      english: Oh, dear. Is the view worth it?
      korean: 어휴. 경치가 그만한 보람은 있어요?
      notes:
        - phrase: worth it
          meaning: 그럴 가치가 있는
          explanation: 들인 수고나 돈이 아깝지 않다는 뜻이에요.
    - id: s-5105-05
      speaker: Hiker
      english: Yes, you can see the ocean today.
      korean: 네, 오늘은 바다까지 보여요.
    - id: s-5105-06
      speaker: Hiker
      english: Here, take this orange for the hard part.
      korean: 자, 힘든 구간에서 드시게 이 오렌지 가져가세요.
    - id: s-5105-07
      speaker: Lara
      english: That's so kind. Okay, I'll keep going.
      korean: 정말 친절하시네요. 그럼 계속 가 볼게요.
    - id: s-5105-08
      speaker: Hiker
      english: Be careful on the rocks. They're wet.
      korean: 바위 조심하세요. 젖어 있어요.

- id: d-5106
  level: A2
  topic: Hobbies
  title: Too much love for a cactus
  voices: { Wade: male, Inez: female }
  sentences:
    - id: s-5106-00
      speaker: Wade
      english: You know a lot about plants, right?
      korean: 너 식물 잘 알지?
    - id: s-5106-01
      speaker: Inez
      english: I have thirty at home. What's the problem?
      korean: 집에 서른 개 있어. 뭐가 문젠데?
    - id: s-5106-02
      speaker: Wade
      english: My cactus is turning yellow and soft.
      korean: 선인장이 누레지고 물렁해지고 있어.
      notes:
        - phrase: turning yellow
          meaning: 노랗게 변하는
          explanation: 색이 바뀔 때는 turn 뒤에 색 이름을 바로 붙여요.
    - id: s-5106-03
      speaker: Inez
      english: How often do you water it?
      korean: 물을 얼마나 자주 줘?
      notes:
        - phrase: How often
          meaning: 얼마나 자주
          explanation: 빈도를 묻는 말이라 every day나 once a week처럼 답해요.
    - id: s-5106-04
      speaker: Wade
      english: Every morning, and sometimes before bed.
      korean: 아침마다, 가끔은 자기 전에도.
    - id: s-5106-05
      speaker: Inez
      english: Wade, it comes from the desert!
      korean: 웨이드, 걔 사막 출신이야!
    - id: s-5106-06
      speaker: Wade
      english: But it always looks so thirsty.
      korean: 그래도 늘 목말라 보이잖아.
    - id: s-5106-07
      speaker: Inez
      english: Put it by a window and leave it alone.
      korean: 창가에 두고 그냥 내버려둬.
      notes:
        - phrase: leave it alone
          meaning: 그냥 내버려두다
          explanation: 건드리거나 신경 쓰지 말라는 뜻으로, 사람에게도 써요.
    - id: s-5106-08
      speaker: Wade
      english: Okay. When should I water it again?
      korean: 알았어. 물은 언제 다시 줘야 해?
    - id: s-5106-09
      speaker: Inez
      english: Wait until the soil is completely dry.
      korean: 흙이 완전히 마를 때까지 기다려.

- id: d-5107
  level: A2
  topic: Hobbies
  title: Don't tell me the ending
  voices: { Gail: female, Tobias: male }
  sentences:
    - id: s-5107-00
      speaker: Tobias
      english: Oh, I read that book! The ending was so sad.
      korean: 어, 나 그 책 읽었어! 결말 너무 슬펐는데.
    - id: s-5107-01
      speaker: Gail
      english: Stop! Don't spoil it for me.
      korean: 그만! 스포하지 마.
      notes:
        - phrase: spoil it
          meaning: 결말을 미리 말하다
          explanation: "'스포'는 spoiler를 줄인 한국식 말이고, 동사는 spoil이에요."
    - id: s-5107-02
      speaker: Tobias
      english: Sorry. Just don't get too close to the doctor.
      korean: 미안. 그 의사한테 정만 너무 주지 마.
    - id: s-5107-03
      speaker: Gail
      english: He was my favorite character!
      korean: 내가 제일 좋아하는 인물이었는데!

- id: d-5108
  level: A2
  topic: Hobbies
  title: My first race
  voices: { Deon: male, Marcy: female }
  sentences:
    - id: s-5108-00
      speaker: Deon
      english: Is that a medal? Did you win?
      korean: 그거 메달이야? 우승했어?
    - id: s-5108-01
      speaker: Marcy
      english: No, everybody gets one at the finish line.
      korean: 아니, 결승선에서 다 하나씩 줘.
      notes:
        - phrase: finish line
          meaning: 결승선
          explanation: 달리기에서는 '골인 지점'을 goal이 아니라 이렇게 말해요.
    - id: s-5108-02
      speaker: Marcy
      english: But I ran five kilometers without stopping.
      korean: 그래도 5킬로미터를 안 쉬고 뛰었어.
      notes:
        - phrase: without stopping
          meaning: 멈추지 않고
          explanation: without 뒤의 동사는 -ing 형태로 써요.
    - id: s-5108-03
      speaker: Deon
      english: That's amazing! How long did it take?
      korean: 대단하다! 얼마나 걸렸어?
    - id: s-5108-04
      speaker: Marcy
      english: Thirty-eight minutes. A man in a banana suit passed me.
      spoken: Thirty-eight minutes. a man in a banana suit passed me.
      korean: 38분. 바나나 옷 입은 남자한테 추월당했어.
    - id: s-5108-05
      speaker: Deon
      english: Who cares? In March you couldn't run to the corner.
      korean: 그게 뭐 어때? 3월엔 길모퉁이까지도 못 뛰었잖아.
    - id: s-5108-06
      speaker: Marcy
      english: I know. I'm really proud of myself.
      korean: 맞아. 나 진짜 뿌듯해.
      notes:
        - phrase: proud of myself
          meaning: 스스로 뿌듯한
          explanation: "'뿌듯하다'를 옮길 때 가장 가까운 표현이에요."
    - id: s-5108-07
      speaker: Deon
      english: Are you going to do another one?
      korean: 또 나갈 거야?
    - id: s-5108-08
      speaker: Marcy
      english: Yes, in the fall, and you're coming with me.
      korean: 응, 가을에. 너도 같이 나가는 거야.

- id: d-5109
  level: A2
  topic: Hobbies
  title: Tickets go on sale at eight
  voices: { Nari: female, Joel: male }
  sentences:
    - id: s-5109-00
      speaker: Nari
      english: The tickets go on sale in one minute.
      korean: 1분 뒤에 예매 시작이야.
      notes:
        - phrase: go on sale
          meaning: 판매가 시작되다
          explanation: 표에 쓰면 할인이 아니라 판매 개시라는 뜻이에요.
    - id: s-5109-01
      speaker: Joel
      english: Didn't you see this band last year?
      korean: 이 밴드 작년에 보지 않았어?
    - id: s-5109-02
      speaker: Nari
      english: Only three times. Get your phone ready!
      korean: 세 번밖에 안 봤어. 휴대폰 준비해!
    - id: s-5109-03
      speaker: Nari
      english: Oh, no. There are nine thousand people ahead of me.
      korean: 안 돼. 내 앞에 구천 명이 있어.
      notes:
        - phrase: ahead of me
          meaning: 내 앞에
          explanation: 줄이나 순서에서 나보다 앞서 있다는 뜻이에요.
    - id: s-5109-04
      speaker: Joel
      english: That's strange. My screen shows a lot of seats.
      korean: 이상하네. 내 화면엔 좌석이 많이 뜨는데.
    - id: s-5109-05
      speaker: Nari
      english: What? Pick any two before they sell out!
      korean: 뭐? 매진되기 전에 아무거나 두 개 골라!
      notes:
        - phrase: sell out
          meaning: 매진되다
          explanation: 이미 다 팔린 상태는 sold out이라고 해요.
    - id: s-5109-06
      speaker: Joel
      english: Done. Is the second row okay?
      korean: 됐다. 둘째 줄 괜찮아?
    - id: s-5109-07
      speaker: Nari
      english: The second row? I think I'm going to cry.
      korean: 둘째 줄? 나 눈물 날 것 같아.
    - id: s-5109-08
      speaker: Joel
      english: I guess I should learn some of their songs.
      korean: 나도 노래 몇 곡은 익혀 둬야겠네.

- id: d-5110
  level: A2
  topic: Hobbies
  title: No tennis today
  voices: { Arnold: male, Bibi: female }
  sentences:
    - id: s-5110-00
      speaker: Arnold
      english: It rained all night, so the tennis court is wet.
      korean: 밤새 비가 와서 테니스장이 젖었어.
    - id: s-5110-01
      speaker: Bibi
      english: That's too bad. I wanted to try my new racket.
      korean: 아쉽다. 새 라켓 써 보고 싶었는데.
      notes:
        - phrase: That's too bad
          meaning: 아쉽다
          explanation: 너무 나쁘다는 뜻이 아니라 안타까움을 나타내는 말이에요.
    - id: s-5110-02
      speaker: Arnold
      english: It should be dry by four.
      korean: 네 시쯤이면 마를 거야.
    - id: s-5110-03
      speaker: Bibi
      english: Then let's meet there at four thirty.
      korean: 그럼 네 시 반에 거기서 만나자.

- id: d-5111
  level: A2
  topic: Hobbies
  title: Chess in the park
  voices: { Mabel: female, Mr. Ortiz: male }
  sentences:
    - id: s-5111-00
      speaker: Mabel
      english: Excuse me, would you like to play chess?
      korean: 저기요, 체스 한 판 두실래요?
    - id: s-5111-01
      speaker: Mr. Ortiz
      english: Sure, young lady. Do you know the rules?
      korean: 좋지, 꼬마 아가씨. 규칙은 아니?
    - id: s-5111-02
      speaker: Mabel
      english: Yes, I learned them when I was four.
      korean: 네, 네 살 때 배웠어요.
    - id: s-5111-03
      speaker: Mr. Ortiz
      english: Good. I'll move my queen over here.
      korean: 좋아. 난 퀸을 이쪽으로 옮기마.
    - id: s-5111-04
      speaker: Mabel
      english: Are you sure you want to do that?
      korean: 정말 그렇게 두실 거예요?
      notes:
        - phrase: Are you sure
          meaning: 정말이에요?
          explanation: 상대에게 다시 생각할 기회를 줄 때 써요.
    - id: s-5111-05
      speaker: Mr. Ortiz
      english: Of course. It's your move.
      korean: 그럼. 네가 둘 차례다.
      notes:
        - phrase: your move
          meaning: 네가 둘 차례
          explanation: 체스나 바둑에서 한 수를 move라고 해요.
    - id: s-5111-06
      speaker: Mabel
      english: Okay. Now your king has nowhere to go.
      korean: 네. 이제 아저씨 킹은 갈 데가 없어요.
    - id: s-5111-07
      speaker: Mr. Ortiz
      english: You beat me in two minutes!
      korean: 2분 만에 나를 이겼구나!
      notes:
        - phrase: beat me
          meaning: 나를 이겼다
          explanation: 사람을 이기면 beat, 경기를 이기면 win이에요. win me라고 하지 않아요.
    - id: s-5111-08
      speaker: Mabel
      english: Do you want me to show you your mistake?
      korean: 어디서 실수하셨는지 알려 드릴까요?
    - id: s-5111-09
      speaker: Mr. Ortiz
      english: Yes, please, and slowly.
      korean: 그래, 천천히 좀 알려 다오.

- id: d-5112
  level: A2
  topic: Hobbies
  title: A first surfing lesson
  voices: { Coach: female, Tim: male }
  sentences:
    - id: s-5112-00
      speaker: Coach
      english: Before we start, are you a strong swimmer?
      korean: 시작하기 전에, 수영은 잘하세요?
      notes:
        - phrase: a strong swimmer
          meaning: 수영을 잘하는 사람
          explanation: 물에서 오래 안전하게 버틸 실력을 말할 때 strong을 써요.
    - id: s-5112-01
      speaker: Tim
      english: Yes, but I usually swim in a pool.
      korean: 네, 근데 주로 수영장에서 해요.
    - id: s-5112-02
      speaker: Coach
      english: That's fine. The waves are small today.
      korean: 괜찮아요. 오늘은 파도가 작아요.
    - id: s-5112-03
      speaker: Tim
      english: They don't look very small to me.
      korean: 제 눈엔 별로 안 작아 보이는데요.
    - id: s-5112-04
      speaker: Coach
      english: Lie on your stomach in the middle of the board.
      korean: 보드 가운데에 엎드리세요.
      notes:
        - phrase: Lie on your stomach
          meaning: 엎드리다
          explanation: 바닥에 닿는 부위를 말해요. 바로 눕는 건 lie on your back이에요.
    - id: s-5112-05
      speaker: Tim
      english: Okay. When do I stand up?
      korean: 네. 언제 일어서요?
    - id: s-5112-06
      speaker: Coach
      english: I'll push you, and then I'll shout.
      korean: 제가 밀어 드리고 나서 소리칠게요.
    - id: s-5112-07
      speaker: Coach
      english: Bend your knees and look at the beach.
      korean: 무릎을 굽히고 해변을 보세요.
    - id: s-5112-08
      speaker: Tim
      english: What happens if I fall off?
      korean: 떨어지면 어떻게 돼요?
      notes:
        - phrase: fall off
          meaning: (타고 있던 데서) 떨어지다
          explanation: 보드, 자전거, 의자처럼 올라가 있던 곳에서 떨어질 때 써요.
    - id: s-5112-09
      speaker: Coach
      english: You get wet, and we try again.
      korean: 물에 젖고, 다시 하는 거죠.
    - id: s-5112-10
      speaker: Coach
      english: Here comes a good one. Stand up now!
      korean: 좋은 파도 와요. 지금 일어서요!
      notes:
        - phrase: Here comes
          meaning: ~이 온다
          explanation: 다가오는 것을 알릴 때 주어를 동사 뒤에 놓아요.
    - id: s-5112-11
      speaker: Tim
      english: I think I drank half the ocean.
      korean: 바닷물 절반은 마신 것 같아요.
    - id: s-5112-12
      speaker: Coach
      english: But you were up for three seconds!
      korean: 그래도 3초나 서 있었어요!
    - id: s-5112-13
      speaker: Tim
      english: Really? It felt much longer than that.
      korean: 정말요? 그보다 훨씬 길게 느껴졌는데.
    - id: s-5112-14
      speaker: Coach
      english: Most people can't do that on their first try.
      korean: 첫 시도에 그렇게 하는 사람은 별로 없어요.
      notes:
        - phrase: on their first try
          meaning: 첫 시도에
          explanation: 여기서 try는 '시도'라는 명사이고, 전치사는 on이에요.
    - id: s-5112-15
      speaker: Coach
      english: Do you need to rest for a minute?
      korean: 잠깐 쉬실래요?
    - id: s-5112-16
      speaker: Tim
      english: No, I want to catch the next one.
      korean: 아니요, 다음 파도 탈래요.

- id: d-5113
  level: A2
  topic: Hobbies
  title: A dress with pockets
  voices: { Lionel: male, Ada: female }
  sentences:
    - id: s-5113-00
      speaker: Lionel
      english: That's a great dress. Where did you get it?
      korean: 원피스 멋지네요. 어디서 샀어요?
    - id: s-5113-01
      speaker: Ada
      english: I made it out of my old curtains.
      korean: 낡은 커튼으로 만들었어요.
      notes:
        - phrase: out of
          meaning: ~을 재료로
          explanation: make와 함께 써서 무엇을 다른 물건으로 바꿔 만들었는지 말해요.
    - id: s-5113-02
      speaker: Lionel
      english: You're kidding! When did you learn to sew?
      korean: 설마요! 바느질은 언제 배웠어요?
      notes:
        - phrase: sew
          meaning: 바느질하다
          explanation: 철자와 달리 so와 똑같이 '소우'로 읽어요.
    - id: s-5113-03
      speaker: Ada
      english: Last winter, because I wanted bigger pockets.
      korean: 지난겨울에요. 주머니가 더 컸으면 해서요.

- id: d-5114
  level: A2
  topic: Hobbies
  title: My first baseball game
  voices: { Astrid: female, Minsu: male }
  sentences:
    - id: s-5114-00
      speaker: Astrid
      english: Why is everybody standing up and singing?
      korean: 왜 다들 일어나서 노래해?
    - id: s-5114-01
      speaker: Minsu
      english: Every player has his own song here.
      korean: 여기는 선수마다 자기 응원가가 있어.
    - id: s-5114-02
      speaker: Astrid
      english: Which team are we cheering for again?
      korean: 우리 어느 팀 응원한다고 했지?
      notes:
        - phrase: cheering for
          meaning: ~를 응원하는
          explanation: 응원 대상 앞에는 for를 써요. cheer up은 기운 내라는 다른 뜻이에요.
    - id: s-5114-03
      speaker: Minsu
      english: The one in white. We're losing by two.
      korean: 흰옷 입은 팀. 2점 차로 지고 있어.
      notes:
        - phrase: by two
          meaning: 2점 차로
          explanation: 점수 차이는 by로 나타내요. 이길 때도 win by two예요.
    - id: s-5114-04
      speaker: Astrid
      english: That man just hit the ball over the wall.
      korean: 저 사람이 방금 공을 담장 너머로 쳤어.
    - id: s-5114-05
      speaker: Astrid
      english: Is he going to be in trouble?
      korean: 저러면 혼나는 거야?
    - id: s-5114-06
      speaker: Minsu
      english: No, that's a home run! We're winning now!
      korean: 아니, 홈런이야! 이제 우리가 이기고 있어!
    - id: s-5114-07
      speaker: Astrid
      english: A stranger just hugged me.
      korean: 방금 모르는 사람이 나를 껴안았어.
    - id: s-5114-08
      speaker: Minsu
      english: That happens here. Come on, let's sing with them!
      korean: 여기선 원래 그래. 자, 우리도 같이 노래하자!

- id: d-5115
  level: A2
  topic: Hobbies
  title: Bread like a brick
  voices: { Cyrus: male, Lynn: female }
  sentences:
    - id: s-5115-00
      speaker: Cyrus
      english: I followed the recipe, but my bread didn't rise.
      korean: 레시피대로 했는데 빵이 안 부풀었어.
      notes:
        - phrase: rise
          meaning: (반죽이) 부풀다
          explanation: 해가 뜰 때 쓰는 동사를 빵 반죽에도 써요.
    - id: s-5115-01
      speaker: Lynn
      english: How hot was the water?
      korean: 물이 얼마나 뜨거웠는데?
    - id: s-5115-02
      speaker: Cyrus
      english: It was boiling. I was in a hurry.
      korean: 펄펄 끓었지. 급했거든.
    - id: s-5115-03
      speaker: Lynn
      english: That's the problem. Use warm water next time.
      korean: 그게 문제야. 다음엔 미지근한 물을 써.

- id: d-5116
  level: A2
  topic: Hobbies
  title: A bird in the tall tree
  voices: { Hattie: female, Raj: male }
  sentences:
    - id: s-5116-00
      speaker: Hattie
      english: Don't move. There's a woodpecker in that tree.
      korean: 움직이지 마. 저 나무에 딱따구리 있어.
      notes:
        - phrase: in that tree
          meaning: 저 나무에
          explanation: 새처럼 가지와 잎 사이에 있는 것에는 on보다 in을 써요.
    - id: s-5116-01
      speaker: Raj
      english: Which tree? We're in a forest.
      korean: 어느 나무? 여기 숲이야.
    - id: s-5116-02
      speaker: Hattie
      english: The tallest one, just left of the path.
      korean: 제일 큰 나무, 길 바로 왼쪽에.
    - id: s-5116-03
      speaker: Raj
      english: I can hear it, but I can't find it.
      korean: 소리는 들리는데 못 찾겠어.
    - id: s-5116-04
      speaker: Hattie
      english: Look for something red near the top.
      korean: 꼭대기 근처에서 빨간 걸 찾아봐.
      notes:
        - phrase: Look for
          meaning: 찾아보다
          explanation: 찾는 과정은 look for, 찾아낸 결과는 find예요.
    - id: s-5116-05
      speaker: Raj
      english: Oh, I see it! It's bigger than I thought.
      korean: 아, 보인다! 생각보다 크네.
      notes:
        - phrase: than I thought
          meaning: 생각보다
          explanation: 이미 했던 생각이라 think가 아닌 과거형을 써요.
    - id: s-5116-06
      speaker: Hattie
      english: I waited two years to see that kind.
      korean: 난 저 종류 보려고 2년을 기다렸어.
    - id: s-5116-07
      speaker: Raj
      english: And I saw it on my first day.
      korean: 난 첫날에 봤고.
    - id: s-5116-08
      speaker: Hattie
      english: You're lucky, so you have to come every week.
      korean: 넌 운이 좋으니까 매주 와야 돼.

- id: d-5117
  level: A2
  topic: Hobbies
  title: The model ship and the cat
  voices: { Joan: female, Felipe: male }
  sentences:
    - id: s-5117-00
      speaker: Joan
      english: Did you finish your model ship?
      korean: 모형 배 다 만들었어?
    - id: s-5117-01
      speaker: Felipe
      english: Yes, on Sunday. It took me five months.
      korean: 응, 일요일에. 다섯 달 걸렸어.
      notes:
        - phrase: It took me
          meaning: 내가 ~만큼 걸렸다
          explanation: 걸린 시간을 말할 때 흔히 it을 주어로 써요.
    - id: s-5117-02
      speaker: Joan
      english: Wonderful! Can I come and see it?
      korean: 멋지다! 보러 가도 돼?
    - id: s-5117-03
      speaker: Felipe
      english: Well, the cat knocked it over on Monday.
      korean: 그게, 월요일에 고양이가 넘어뜨렸어.
      notes:
        - phrase: knocked it over
          meaning: 쳐서 넘어뜨렸다
          explanation: 컵이나 화분을 툭 쳐서 쓰러뜨렸을 때도 써요.
    - id: s-5117-04
      speaker: Joan
      english: Oh, no! How bad is it?
      korean: 저런! 얼마나 망가졌어?
    - id: s-5117-05
      speaker: Felipe
      english: It's in about two hundred pieces.
      korean: 한 200조각 났어.
    - id: s-5117-06
      speaker: Joan
      english: You don't sound very upset about it.
      korean: 별로 속상한 것 같지 않네.
    - id: s-5117-07
      speaker: Felipe
      english: To tell the truth, I missed working on it.
      korean: 사실은 만들던 때가 그리웠거든.
      notes:
        - phrase: working on
          meaning: ~을 만들고 있는, 작업하는
          explanation: 시간을 들여 만들거나 고치는 대상 앞에 on을 써요.
    - id: s-5117-08
      speaker: Felipe
      english: Now I have something to do this winter.
      korean: 이제 올겨울에 할 일이 생겼어.

- id: d-5118
  level: A2
  topic: Hobbies
  title: Grandma plays a racing game
  voices: { Grandma: female, Nolan: male }
  sentences:
    - id: s-5118-00
      speaker: Grandma
      english: That game looks fun. Can I give it a try?
      korean: 그 게임 재밌어 보이는구나. 나도 한번 해 볼까?
      notes:
        - phrase: give it a try
          meaning: 한번 해 보다
          explanation: 부담 없이 시도한다는 뜻이에요. '기비러 트라이'처럼 이어져요.
    - id: s-5118-01
      speaker: Nolan
      english: Sure. Press this button to go faster.
      korean: 그럼요. 이 버튼 누르면 빨라져요.
    - id: s-5118-02
      speaker: Grandma
      english: Which car is mine, the green one?
      korean: 어느 차가 내 거니, 초록색?
    - id: s-5118-03
      speaker: Nolan
      english: Yes, but you're going the wrong way.
      korean: 네, 근데 거꾸로 가고 계세요.
      notes:
        - phrase: the wrong way
          meaning: 반대 방향으로
          explanation: 앞에 to를 붙이지 않고 go 바로 뒤에 써요.
    - id: s-5118-04
      speaker: Grandma
      english: Oh, I see. Now I get it.
      korean: 아, 그렇구나. 이제 알겠다.
    - id: s-5118-05
      speaker: Nolan
      english: Hey, you just pushed me off the road!
      korean: 어, 방금 저를 길 밖으로 미셨어요!
    - id: s-5118-06
      speaker: Grandma
      english: You were in my way, dear.
      korean: 네가 길을 막고 있었잖니.
      notes:
        - phrase: in my way
          meaning: 내 길을 막는
          explanation: 방해가 된다는 뜻이에요. 가는 중이라는 on my way와 구별하세요.
    - id: s-5118-07
      speaker: Nolan
      english: How are you so good at this?
      korean: 어떻게 이렇게 잘하세요?
    - id: s-5118-08
      speaker: Grandma
      english: I drove a taxi for twenty-five years.
      korean: 내가 택시를 25년 몰았단다.

- id: d-5119
  level: A2
  topic: Hobbies
  title: Getting better at golf
  voices: { Sheila: female, Burt: male }
  sentences:
    - id: s-5119-00
      speaker: Sheila
      english: So, is your golf getting any better?
      korean: 그래서 골프는 좀 늘고 있어요?
      notes:
        - phrase: any better
          meaning: 조금이라도 나은
          explanation: 의문문에서 비교급 앞의 any는 '조금이라도'라는 뜻이에요.
    - id: s-5119-01
      speaker: Burt
      english: Yes, I only lost six balls today.
      korean: 네, 오늘은 공을 여섯 개밖에 안 잃어버렸어요.

- id: d-5120
  level: A2
  topic: Hobbies
  title: Joining the town choir
  voices: { Hector: male, Director: female }
  sentences:
    - id: s-5120-00
      speaker: Hector
      english: Hi, I'm interested in joining the choir.
      korean: 안녕하세요, 합창단에 들어가고 싶어서 왔어요.
      notes:
        - phrase: choir
          meaning: 합창단
          explanation: 철자와 달리 '콰이어'로 읽어요.
    - id: s-5120-01
      speaker: Director
      english: Wonderful! We always need more men.
      korean: 잘 오셨어요! 남자 단원은 늘 부족하거든요.
    - id: s-5120-02
      speaker: Hector
      english: There's one problem. I can't read music.
      korean: 문제가 하나 있어요. 악보를 못 봐요.
      notes:
        - phrase: read music
          meaning: 악보를 읽다
          explanation: music만으로 악보라는 뜻이 돼요.
    - id: s-5120-03
      speaker: Director
      english: Half of our members can't, either.
      korean: 우리 단원 절반도 못 봐요.
    - id: s-5120-04
      speaker: Director
      english: We'll send you your part, and you can listen at home.
      korean: 파트 녹음을 보내 드리니까 집에서 들으시면 돼요.
    - id: s-5120-05
      speaker: Hector
      english: Do I have to sing alone first?
      korean: 먼저 혼자 불러 봐야 하나요?
    - id: s-5120-06
      speaker: Director
      english: No, just stand next to George and follow him.
      korean: 아니요, 조지 씨 옆에 서서 따라 하세요.
    - id: s-5120-07
      speaker: Hector
      english: What a relief! When is the next concert?
      korean: 다행이네요! 다음 공연은 언제예요?
      notes:
        - phrase: What a relief
          meaning: 다행이다
          explanation: 걱정하던 일이 사라져 마음이 놓일 때 써요.
    - id: s-5120-08
      speaker: Director
      english: In December. We practice every Wednesday at seven.
      korean: 12월이요. 연습은 매주 수요일 일곱 시에 해요.

- id: d-5121
  level: A2
  topic: Hobbies
  title: A camera with no screen
  voices: { Zara: female, Lyle: male }
  sentences:
    - id: s-5121-00
      speaker: Zara
      english: Can I see the picture you just took?
      korean: 방금 찍은 사진 봐도 돼?
    - id: s-5121-01
      speaker: Lyle
      english: Sorry, there's no screen. It's a film camera.
      korean: 미안, 화면이 없어. 필름 카메라거든.
    - id: s-5121-02
      speaker: Zara
      english: Then how do you know it's good?
      korean: 그럼 잘 나왔는지 어떻게 알아?
    - id: s-5121-03
      speaker: Lyle
      english: I don't. I'll find out in about two weeks.
      korean: 모르지. 2주쯤 뒤에 알게 돼.
      notes:
        - phrase: in about two weeks
          meaning: 2주쯤 뒤에
          explanation: 지금부터 얼마 뒤는 after가 아니라 in으로 말해요.
    - id: s-5121-04
      speaker: Zara
      english: Take a few more, just in case.
      korean: 혹시 모르니까 몇 장 더 찍어.
      notes:
        - phrase: just in case
          meaning: 혹시 모르니까
          explanation: 만일에 대비한다는 뜻으로 문장 끝에 자주 붙여요.
    - id: s-5121-05
      speaker: Lyle
      english: I only get thirty-six, so I choose carefully.
      korean: 서른여섯 장뿐이라 신중하게 골라.
    - id: s-5121-06
      speaker: Zara
      english: Isn't your phone a lot easier?
      korean: 휴대폰이 훨씬 편하지 않아?
    - id: s-5121-07
      speaker: Lyle
      english: Yes, but waiting is half the fun.
      korean: 그렇지, 근데 기다리는 게 재미의 반이야.
    - id: s-5121-08
      speaker: Zara
      english: Well, send it to me if it comes out well.
      korean: 그럼 잘 나오면 나한테 보내 줘.
      notes:
        - phrase: comes out well
          meaning: (사진이) 잘 나오다
          explanation: 한국어와 똑같이 사진이 '나온다'고 표현해요.

- id: d-5122
  level: A2
  topic: Hobbies
  title: Saturdays with shelter dogs
  voices: { Bonnie: female, Ahmed: male }
  sentences:
    - id: s-5122-00
      speaker: Bonnie
      english: Why is there dog hair all over your coat?
      korean: 코트에 왜 온통 개털이에요?
      notes:
        - phrase: all over
          meaning: ~에 온통
          explanation: on보다 여기저기 잔뜩 묻었다는 느낌이 강해요. 이어서 '올로버'처럼 말해요.
    - id: s-5122-01
      speaker: Ahmed
      english: I walk dogs at the animal shelter on Saturdays.
      korean: 토요일마다 동물 보호소에서 개들을 산책시켜요.
      notes:
        - phrase: walk dogs
          meaning: 개를 산책시키다
          explanation: walk 뒤에 동물이 오면 '걷게 하다'라는 뜻이 돼요.
    - id: s-5122-02
      speaker: Bonnie
      english: That's nice. How did you get started?
      korean: 좋네요. 어떻게 시작하게 됐어요?
    - id: s-5122-03
      speaker: Ahmed
      english: I can't have a pet in my apartment.
      korean: 우리 아파트에선 반려동물을 못 키우거든요.
    - id: s-5122-04
      speaker: Ahmed
      english: So now I have twelve dogs once a week.
      korean: 그래서 이젠 일주일에 한 번 열두 마리를 키우는 셈이죠.
    - id: s-5122-05
      speaker: Bonnie
      english: Isn't it sad when they find new homes?
      korean: 개들이 입양 가면 슬프지 않아요?
    - id: s-5122-06
      speaker: Ahmed
      english: A little, but it's the best kind of sad.
      korean: 조금요, 그래도 그만큼 기분 좋은 슬픔도 없죠.
    - id: s-5122-07
      speaker: Bonnie
      english: Do they need any more help?
      korean: 일손이 더 필요하진 않대요?
    - id: s-5122-08
      speaker: Ahmed
      english: Always. Come with me this Saturday at ten.
      korean: 늘 필요하죠. 이번 토요일 열 시에 저랑 같이 가요.

- id: d-5123
  level: A2
  topic: Hobbies
  title: A skateboard at forty-five
  voices: { Tammy: female, Vic: male }
  sentences:
    - id: s-5123-00
      speaker: Tammy
      english: Why are you walking like that?
      korean: 왜 그렇게 걸어?
    - id: s-5123-01
      speaker: Vic
      english: I took up skateboarding last weekend.
      korean: 지난 주말에 스케이트보드를 시작했거든.
      notes:
        - phrase: took up
          meaning: (취미로) 시작했다
          explanation: 새 취미나 운동을 시작할 때 take up을 써요.
    - id: s-5123-02
      speaker: Tammy
      english: Aren't you a little old for that?
      korean: 그거 하기엔 나이가 좀 있지 않아?
    - id: s-5123-03
      speaker: Vic
      english: Maybe, but I'll be even older next year.
      korean: 그럴지도. 근데 내년엔 더 늙잖아.

- id: d-5124
  level: A2
  topic: Hobbies
  title: Folding dumplings in class
  voices: { Chef: female, Rudy: male, Alan: male-2 }
  sentences:
    - id: s-5124-00
      speaker: Chef
      english: Put one small spoonful in the center.
      korean: 가운데에 작게 한 숟가락만 올리세요.
    - id: s-5124-01
      speaker: Rudy
      english: Mine won't close. What did I do wrong?
      korean: 제 건 안 닫혀요. 뭘 잘못했죠?
      notes:
        - phrase: won't close
          meaning: 도무지 안 닫히다
          explanation: 물건이 주어일 때 won't는 아무리 해도 안 된다는 뜻이에요.
    - id: s-5124-02
      speaker: Chef
      english: You put in enough meat for three dumplings.
      korean: 만두 세 개 분량의 고기를 넣으셨어요.
    - id: s-5124-03
      speaker: Alan
      english: Look at mine, Rudy. I already made ten.
      korean: 루디, 내 것 좀 봐. 벌써 열 개 만들었어.
    - id: s-5124-04
      speaker: Rudy
      english: Why are they all different shapes?
      korean: 왜 모양이 다 달라?
    - id: s-5124-05
      speaker: Chef
      english: The shape doesn't matter very much.
      korean: 모양은 별로 중요하지 않아요.
      notes:
        - phrase: doesn't matter
          meaning: 상관없다
          explanation: 여기서 matter는 '중요하다'라는 동사예요.
    - id: s-5124-06
      speaker: Chef
      english: Just make sure there aren't any holes.
      korean: 구멍만 없는지 꼭 확인하세요.
      notes:
        - phrase: make sure
          meaning: 꼭 확인하다
          explanation: 빠뜨리면 안 되는 점을 당부할 때 써요.
    - id: s-5124-07
      speaker: Alan
      english: What happens if there's a hole?
      korean: 구멍이 있으면 어떻게 되는데요?
    - id: s-5124-08
      speaker: Chef
      english: Water gets in, so check them before we cook.
      korean: 물이 들어가요. 그러니까 익히기 전에 확인하세요.

- id: d-5125
  level: A2
  topic: Hobbies
  title: Homemade candles
  voices: { Perry: male, Solbi: female }
  sentences:
    - id: s-5125-00
      speaker: Perry
      english: Why does your kitchen smell like a forest?
      korean: 너희 부엌에서 왜 숲 냄새가 나?
    - id: s-5125-01
      speaker: Solbi
      english: I'm really into making candles these days.
      korean: 요즘 향초 만들기에 푹 빠졌거든.
      notes:
        - phrase: really into
          meaning: ~에 푹 빠진
          explanation: 요즘 열중하는 취미를 말할 때 like보다 생생해요.
    - id: s-5125-02
      speaker: Perry
      english: There are at least fifty here.
      korean: 여기 적어도 쉰 개는 있네.
    - id: s-5125-03
      speaker: Solbi
      english: I know. Pick one and take it home.
      korean: 그러게. 하나 골라서 집에 가져가.

- id: d-5126
  level: A2
  topic: Hobbies
  title: Nobody likes my birdhouse
  voices: { Cecil: male, Maxine: female }
  sentences:
    - id: s-5126-00
      speaker: Cecil
      english: I built that birdhouse a month ago.
      korean: 저 새집 한 달 전에 만든 거야.
    - id: s-5126-01
      speaker: Cecil
      english: But not one bird has moved in.
      korean: 근데 새가 한 마리도 안 들어왔어.
      notes:
        - phrase: moved in
          meaning: 이사 들어왔다
          explanation: 새 거처에 들어오는 건 move in, 나가는 건 move out이에요.
    - id: s-5126-02
      speaker: Maxine
      english: It's beautiful. Did you cut the wood yourself?
      korean: 예쁘다. 나무도 직접 잘랐어?
    - id: s-5126-03
      speaker: Cecil
      english: Yes, and I even painted little windows on it.
      korean: 응, 작은 창문까지 그려 넣었어.
      notes:
        - phrase: even
          meaning: ~까지, 심지어
          explanation: 예상보다 한 걸음 더 나간 일 앞에 붙여요.
    - id: s-5126-04
      speaker: Maxine
      english: Maybe it's too close to the ground.
      korean: 땅에서 너무 가까운 거 아닐까?
    - id: s-5126-05
      speaker: Cecil
      english: Do you think that makes a difference?
      korean: 그게 차이가 있을까?
      notes:
        - phrase: makes a difference
          meaning: 차이를 만들다
          explanation: 결과가 달라지는지 말할 때 써요. 차이가 크면 a big difference라고 해요.
    - id: s-5126-06
      speaker: Maxine
      english: Well, your neighbor's cat is sitting on the roof.
      korean: 음, 옆집 고양이가 그 지붕에 앉아 있잖아.
    - id: s-5126-07
      speaker: Cecil
      english: That explains it. I'll go get the ladder.
      korean: 그래서였구나. 사다리 가져올게.

- id: d-5127
  level: A2
  topic: Hobbies
  title: One line a day
  voices: { Ivy: female, Graham: male }
  sentences:
    - id: s-5127-00
      speaker: Graham
      english: What do you write in that notebook every night?
      korean: 밤마다 그 공책에 뭘 써?
    - id: s-5127-01
      speaker: Ivy
      english: I keep a diary, just one line a day.
      korean: 일기 써. 하루에 딱 한 줄.
      notes:
        - phrase: keep a diary
          meaning: 일기를 쓰다
          explanation: 꾸준히 쓰는 습관은 write보다 keep으로 말해요.
    - id: s-5127-02
      speaker: Graham
      english: What did you write a year ago today?
      korean: 1년 전 오늘은 뭐라고 썼어?
    - id: s-5127-03
      speaker: Ivy
      english: I met a man who talks too much.
      korean: 말이 너무 많은 남자를 만났다.
    - id: s-5127-04
      speaker: Graham
      english: Hey, that was our first date!
      korean: 야, 그날 우리 첫 데이트였잖아!

- id: d-5128
  level: A2
  topic: Hobbies
  title: The morning badminton club
  voices: { Member: male, Celeste: female }
  sentences:
    - id: s-5128-00
      speaker: Celeste
      english: Is this the badminton club? I saw your poster.
      korean: 여기가 배드민턴 동호회인가요? 포스터 보고 왔어요.
      notes:
        - phrase: club
          meaning: 동호회, 동아리
          explanation: 취미 모임은 circle이 아니라 club이라고 해요.
    - id: s-5128-01
      speaker: Member
      english: Yes, come in. Have you played before?
      korean: 네, 들어오세요. 전에 쳐 보셨어요?
    - id: s-5128-02
      speaker: Celeste
      english: I played in high school, but I'm out of practice.
      korean: 고등학교 때 쳤는데 안 친 지 오래돼서요.
      notes:
        - phrase: out of practice
          meaning: 한동안 안 해서 서툰
          explanation: 예전엔 했지만 쉬어서 감이 떨어졌다는 뜻이에요.
    - id: s-5128-03
      speaker: Member
      english: It'll come back to you quickly.
      korean: 금방 감이 돌아올 거예요.
    - id: s-5128-04
      speaker: Member
      english: You can borrow one of our rackets today.
      korean: 오늘은 저희 라켓을 빌려 쓰세요.
    - id: s-5128-05
      speaker: Celeste
      english: Thanks. Could I start with someone easy?
      korean: 고맙습니다. 좀 쉬운 상대랑 시작해도 될까요?
    - id: s-5128-06
      speaker: Celeste
      english: Maybe that older lady by the net?
      korean: 네트 옆에 계신 저 어르신은 어때요?
      notes:
        - phrase: older lady
          meaning: 나이 지긋한 여성
          explanation: old보다 older가 더 예의 바르게 들려요.
    - id: s-5128-07
      speaker: Member
      english: She's the city champion. You'd better start with me.
      korean: 저분이 시 대회 우승자예요. 저랑 시작하시는 게 나아요.

- id: d-5129
  level: A2
  topic: Hobbies
  title: The missing comic book
  voices: { Dell: male, Fiona: female }
  sentences:
    - id: s-5129-00
      speaker: Dell
      english: I finally found number seventeen!
      korean: 드디어 17권을 찾았어!
      notes:
        - phrase: finally
          meaning: 드디어
          explanation: 오래 기다리거나 애쓴 끝에 이뤄진 일에 써요.
    - id: s-5129-01
      speaker: Fiona
      english: The comic book? Where was it?
      korean: 그 만화책? 어디 있었어?
      notes:
        - phrase: comic book
          meaning: 만화책
          explanation: 책으로 된 만화는 comic book, 텔레비전 만화는 cartoon이에요.
    - id: s-5129-02
      speaker: Dell
      english: At a yard sale, under some old magazines.
      korean: 어느 집 마당 벼룩시장에서, 헌 잡지 밑에.
    - id: s-5129-03
      speaker: Fiona
      english: How long did you look for it?
      korean: 그거 얼마나 찾아다녔지?
    - id: s-5129-04
      speaker: Dell
      english: Eight years. Now I have the whole set.
      korean: 8년. 이제 전권을 다 모았어.
      notes:
        - phrase: the whole set
          meaning: 전권, 한 벌 전부
          explanation: 수집품이 빠짐없이 갖춰졌을 때 써요.
    - id: s-5129-05
      speaker: Fiona
      english: So what happens in the story?
      korean: 그래서 내용은 어떻게 돼?
    - id: s-5129-06
      speaker: Dell
      english: I don't know. I'm afraid to open it.
      korean: 몰라. 겁나서 못 펴겠어.
    - id: s-5129-07
      speaker: Fiona
      english: Dell, books are for reading.
      korean: 델, 책은 읽으라고 있는 거야.
    - id: s-5129-08
      speaker: Dell
      english: You're right. But wash your hands first.
      korean: 맞아. 근데 너 손부터 씻어.

- id: d-5130
  level: A2
  topic: Hobbies
  title: The wrong ski lift
  voices: { Gideon: male, Roxy: female }
  sentences:
    - id: s-5130-00
      speaker: Gideon
      english: Are you sure this is the easy hill?
      korean: 여기 초급 코스 맞아?
    - id: s-5130-01
      speaker: Roxy
      english: I think we took the wrong lift.
      korean: 리프트를 잘못 탄 것 같아.
      notes:
        - phrase: took the wrong lift
          meaning: 리프트를 잘못 탔다
          explanation: "'잘못'을 부사로 옮기지 않고 명사 앞에 the wrong을 붙여요."
    - id: s-5130-02
      speaker: Gideon
      english: This is only my second day on skis!
      korean: 나 스키 탄 지 겨우 이틀째야!
    - id: s-5130-03
      speaker: Roxy
      english: Stay behind me and make big, slow turns.
      korean: 내 뒤에 붙어서 크게 천천히 돌아.

- id: d-5131
  level: A2
  topic: Hobbies
  title: A dance video for fun
  voices: { Tasha: female, Eugene: male }
  sentences:
    - id: s-5131-00
      speaker: Tasha
      english: Could you film me for a minute?
      korean: 나 잠깐 영상 좀 찍어 줄래?
      notes:
        - phrase: film me
          meaning: 나를 영상으로 찍다
          explanation: film은 동사로 '촬영하다'예요. 휴대폰으로 찍을 때도 써요.
    - id: s-5131-01
      speaker: Eugene
      english: Sure. Is this the dance from your class?
      korean: 그래. 수업에서 배운 그 춤이야?
    - id: s-5131-02
      speaker: Tasha
      english: Yes, I finally learned all the moves.
      korean: 응, 드디어 동작을 다 익혔어.
      notes:
        - phrase: moves
          meaning: 춤 동작
          explanation: 춤의 동작 하나하나는 motion이 아니라 move라고 해요.
    - id: s-5131-03
      speaker: Eugene
      english: Are you going to put it online?
      korean: 인터넷에 올릴 거야?
    - id: s-5131-04
      speaker: Tasha
      english: No, I just want to check my mistakes.
      korean: 아니, 틀린 데만 확인하려고.
    - id: s-5131-05
      speaker: Eugene
      english: Move back a little. I can't see your feet.
      korean: 조금 뒤로 가. 발이 안 보여.
    - id: s-5131-06
      speaker: Tasha
      english: That was my best one ever! How did it look?
      korean: 지금까지 중에 제일 잘 췄다! 어때 보였어?
      notes:
        - phrase: best one ever
          meaning: 지금까지 중 최고
          explanation: 최상급 뒤의 ever는 '역대'라는 느낌을 더해요.
    - id: s-5131-07
      speaker: Eugene
      english: Great, but I forgot to press the button.
      korean: 멋졌어. 근데 버튼 누르는 걸 깜빡했어.
    - id: s-5131-08
      speaker: Tasha
      english: Okay. Let me catch my breath first.
      korean: 알았어. 숨 좀 돌리고.

- id: d-5132
  level: A2
  topic: Hobbies
  title: Trivia night needs you
  voices: { Quinn: female, Baxter: male, Leon: male-2 }
  sentences:
    - id: s-5132-00
      speaker: Quinn
      english: Next question. What's the largest animal in the world?
      korean: 다음 문제. 세상에서 가장 큰 동물은?
    - id: s-5132-01
      speaker: Baxter
      english: It's the elephant. Write that down.
      korean: 코끼리지. 그거 적어.
      notes:
        - phrase: Write that down
          meaning: 그거 적어
          explanation: down을 붙이면 잊지 않게 적어 둔다는 느낌이 나요.
    - id: s-5132-02
      speaker: Leon
      english: No, I'm pretty sure it's the blue whale.
      korean: 아니야, 대왕고래가 거의 확실해.
      notes:
        - phrase: pretty sure
          meaning: 거의 확실한
          explanation: 자신은 있지만 백 퍼센트는 아닐 때 써요.
    - id: s-5132-03
      speaker: Baxter
      english: But a whale is a fish, not an animal.
      korean: 고래는 물고기지 동물이 아니잖아.
    - id: s-5132-04
      speaker: Quinn
      english: Baxter, that's wrong in two different ways.
      korean: 백스터, 그 말은 두 군데나 틀렸어.
    - id: s-5132-05
      speaker: Leon
      english: We came in last place last week, remember?
      korean: 우리 지난주에 꼴찌 한 거 기억나지?
      notes:
        - phrase: came in last place
          meaning: 꼴찌를 했다
          explanation: 등수는 come in으로 말해요. 일 등은 came in first예요.
    - id: s-5132-06
      speaker: Baxter
      english: Fine, but I get all the sports questions.
      korean: 알았어, 대신 스포츠 문제는 다 내 거야.
    - id: s-5132-07
      speaker: Quinn
      english: Good, because the next ten are about football.
      korean: 잘됐네. 다음 열 문제가 미식축구거든.

- id: d-5133
  level: A2
  topic: Hobbies
  title: Shells for a picture frame
  voices: { Mona: female, Isaiah: male }
  sentences:
    - id: s-5133-00
      speaker: Isaiah
      english: What are you going to do with all those shells?
      korean: 그 조개껍데기 다 뭐 하려고?
      notes:
        - phrase: do with
          meaning: ~을 가지고 하다
          explanation: 물건을 어디에 쓸지 물을 때는 How가 아니라 What과 함께 써요.
    - id: s-5133-01
      speaker: Mona
      english: I make a picture frame after every beach trip.
      korean: 바다에 다녀올 때마다 액자를 하나씩 만들어.
    - id: s-5133-02
      speaker: Isaiah
      english: Here's a purple one, but it's a little broken.
      korean: 여기 보라색 있다. 근데 좀 깨졌어.
    - id: s-5133-03
      speaker: Mona
      english: I'll take it. The broken ones fit in the corners.
      korean: 그거 줘. 깨진 건 모서리에 딱 맞거든.
